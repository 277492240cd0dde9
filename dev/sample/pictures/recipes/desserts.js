import { heap, one, row, sauce, specks, wheel } from "../arrange.js";
import { emoji } from "../emoji.js";
import * as food from "../pieces.js";
import { bowl, cazuela, plate, slate } from "../vessels.js";
import { greens, times } from "./staples.js";

const burntSugar = [
	sauce("#f6d470"),
	sauce("#e5a332", 222),
	specks("#b9611844", 46, 180, 46),
	specks("#7f3a1055", 40, 190, 14),
];
const vanillaScoop = food.ball("#ecd8a6", "#fff6dc");
const icingSugar = specks("#ffffffcc", 130, 200, 4, 1);

export const DESSERTS = {
	"crema-catalana": [
		cazuela,
		...burntSugar,
		one(food.stick("#6f3618", "#9c5528", 170, 24), 70, 70, 1, 50),
	],
	"creme-brulee": [
		bowl,
		...burntSugar,
		one(greens, 56, -50, 0.7, 50),
		heap(food.berry, 3, 44, 0.66),
	],
	churros: [
		plate,
		row(times(5, food.churro), 54),
		icingSugar,
		one(food.coin("#fffdf6", "#4a2412"), 160, 140, 2.3),
	],
	"basque-cheesecake": [
		plate,
		one(food.wedge("#f8e2a4", "#a85a1e"), 0, 0, 1.9, 50),
		one(emoji("blueberries", 0, 0, 120), 110, 140),
	],
	"tarta-de-santiago": [
		plate,
		sauce("#c98a3a", 232),
		wheel(food.wedge("#e2b262", "#fdf6e6"), 7, 120),
		icingSugar,
	],
	"chocolate-coulant": [
		plate,
		one(food.berry, 90, 150, 0.6),
		one(food.ball("#42200f", "#67361c"), -54, -14, 2.5),
		icingSugar,
		one(vanillaScoop, 130, -70, 1.4),
		one(food.berry, 150, 90, 0.6),
	],
	tiramisu: [
		plate,
		one(food.cube("#b07a42", "#b07a42"), 14, 18, 3.6, 12),
		one(food.cube("#fbeecb", "#6b3c20"), 0, 0, 3.4, 12),
		specks("#4a2412", 150, 200, 4, 1),
		one(greens, 0, -20, 0.6, 40),
	],
	"raspberry-sorbet": [
		bowl,
		heap(food.ball("#cf2a54", "#ee5578"), 3, 135, 2.2),
		heap(food.berry, 4, 210, 0.5),
		one(greens, 0, -20, 0.7, 40),
	],
	baklava: [
		slate,
		wheel(food.cube("#b9701f", "#eab552"), 6, 165, 1.6),
		one(food.cube("#b9701f", "#eab552"), 0, 0, 1.6, 45),
		specks("#8fb23e", 130, 215, 8, 3),
	],
	"gulab-jamun": [
		bowl,
		sauce("#e9b044"),
		heap(food.ball("#6f2a12", "#a34c1e"), 5, 150, 1.5),
		specks("#8fb23e", 30, 170),
	],
	"acai-bowl": [
		bowl,
		sauce("#5b2150"),
		wheel(food.coin("#f0dc9a", "#fdf3cf"), 11, 188, 0.85),
		heap(food.berry, 9, 100, 0.6),
		specks("#fff6e4", 30, 130, 7, 14),
	],
	"cafe-con-leche": [
		plate,
		one(food.stick("#e2dacb", "#fffdf8", 80, 56), 215, 60, 1, 105),
		one(food.coin("#fffdf8", "#bd8148"), 0, 0, 4.4),
		one(food.leaf("#fdf3df"), -4, -8, 1.8, 30),
	],
	mojito: [
		slate,
		one(food.coin("#e4f3ef", "#c3e08e"), 0, 0, 4.8),
		heap(food.cube("#ffffff77", "#ffffffaa"), 6, 115),
		heap(greens, 4, 105, 0.8),
		one(emoji("lime", 0, 0, 160), 140, -140, 1.2),
		one(food.stick("#0b5f66", "#2d8a90", 240, 20), -130, -110, 1, -48),
	],
};
