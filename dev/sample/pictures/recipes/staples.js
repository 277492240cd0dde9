import { grains, one, specks } from "../arrange.js";
import { emoji } from "../emoji.js";
import { dollop, leaf, lemon } from "../pieces.js";

export const times = (count, piece) => Array(count).fill(piece);

export const parsley = specks("#3f7d2a", 34, 190);
export const paprika = specks("#c2361a", 90, 180, 5, 1);
export const salt = specks("#ffffffdd", 50, 180, 5, 2);
export const lemonOnTheSide = one(lemon, 160, 160, 1.2, -40);
export const whiteRice = grains(["#e9dfc8", "#fffdf6"]);
export const aioli = dollop("#fdf3cf");
export const greens = leaf("#4c9436");
export const prawn = emoji("shrimp", 0, 0, 130);
