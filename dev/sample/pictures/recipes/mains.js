import { grains, heap, one, row, sauce, specks, wheel } from "../arrange.js";
import { emoji } from "../emoji.js";
import * as food from "../pieces.js";
import { hoop, repeat } from "../svg.js";
import { board, bowl, cazuela, pan, plate, slate } from "../vessels.js";
import { greens, paprika, parsley, salt, times, whiteRice } from "./staples.js";

const steak = row(times(5, food.slice("#5b2d18", "#c8605a")), 62, 1.2);
const beef = food.stick("#5b2d18", "#8a4a26", 70, 36);
const carrot = food.stick("#e0701c", "#f4913a", 80, 13);
const tofu = food.cube("#ecd2a0", "#fff6e0");
const noodles = heap(
	repeat(4, (i) => hoop(18 + i * 15, "#d9a646", 15) + hoop(18 + i * 15, "#f8dc8a", 10)),
	13,
	140,
);
const cream = specks("#fff3dcbb", 7, 170, 8, 44);

export const MAINS = {
	canelons: [
		cazuela,
		sauce("#f8e8bc"),
		row(times(3, food.stick("#e2b45c", "#fae6ac", 250, 104)), 112),
		specks("#c9761f99", 60, 185, 20),
		specks("#96491588", 40, 175, 9),
		parsley,
	],
	albondigas: [
		cazuela,
		sauce("#c9702a"),
		heap(food.ball("#6f3618", "#9c5528"), 9, 180, 1.2),
		heap(tofu, 7, 200, 0.45),
		parsley,
	],
	entrecote: [
		board,
		wheel(food.chip, 20, 185, 0.8),
		steak,
		one(food.dollop("#d5dc86"), 0, 0, 0.8),
		parsley,
	],
	"steak-frites": [plate, heap(food.chip, 40, 185), steak, parsley, salt],
	"huevos-rotos": [
		pan,
		heap(food.chip, 48, 205),
		wheel(food.ham, 5, 165, 0.8),
		one(food.friedEgg, -66, -40),
		one(food.friedEgg, 70, 50),
	],
	ravioli: [
		plate,
		sauce("#e2683a", 220),
		heap(food.cube("#e6b650", "#f8dc8a"), 8, 160, 1.4),
		heap(greens, 4, 130, 0.5),
		salt,
	],
	"mushroom-risotto": [
		bowl,
		grains(["#d2b57c", "#e6d09c", "#f8ecc8"]),
		heap(emoji("brown-mushroom", 0, 0, 100), 8, 180),
		parsley,
	],
	"pizza-margherita": [
		board,
		sauce("#e0a24e", 276),
		sauce("#d53f20", 232),
		heap(food.dollop("#fff6dc"), 8, 180, 0.9),
		heap(greens, 6, 160, 0.6),
	],
	bibimbap: [
		bowl,
		whiteRice,
		wheel(greens, 3, 170, 1.3),
		wheel(food.dollop("#6f3618"), 3, 170, 1.2, 40),
		wheel(food.dollop("#ee7f28"), 3, 170, 1.1, 80),
		one(food.friedEgg),
		salt,
	],
	"bulgogi-rice": [bowl, whiteRice, heap(beef, 26, 150), heap(carrot, 8, 130), parsley, salt],
	japchae: [
		bowl,
		grains(["#6f4020", "#9c6634", "#c08c50"], 6, 60),
		heap(carrot, 14, 190),
		heap(greens, 8, 180, 0.6),
		salt,
	],
	"kimchi-fried-rice": [
		bowl,
		grains(["#b23a16", "#d9602a", "#f08e4a"]),
		parsley,
		one(food.friedEgg, 0, 0, 1.4),
	],
	"spicy-tofu-stew": [
		bowl,
		sauce("#cf3f18"),
		paprika,
		heap(tofu, 8, 160),
		heap(food.coin("#4c9436", "#d5e8a8"), 12, 190, 0.32),
	],
	"butter-chicken": [
		pan,
		sauce("#e57f2a", 262),
		heap(food.dollop("#cf5f1e"), 9, 180),
		cream,
		parsley,
	],
	"lamb-curry": [
		bowl,
		sauce("#a8481a"),
		heap(food.cube("#5b2d18", "#8a4a26"), 10, 175),
		specks("#f6d78a", 12, 100, 6, 50),
		parsley,
	],
	"paneer-masala": [cazuela, sauce("#ea7420"), heap(tofu, 11, 175, 0.85), cream, parsley],
	"adana-kebab": [
		plate,
		sauce("#efd6a0", 230),
		row(times(2, food.skewer(...times(5, food.cube("#8f3f18", "#c46a32")))), 110),
		paprika,
		one(food.pepper, -165, -50, 1.4, 24),
		one(emoji("tomato", 0, 0, 120), 165, 70),
		parsley,
	],
	quesadilla: [
		slate,
		row(times(3, food.wedge("#f2b632", "#efd6a0")), 140, 1.5, -20),
		specks("#a8621f66", 30, 110, 12),
		one(food.coin("#fffdf6", "#d93a26"), 200, 170, 1.7),
	],
	"spaghetti-carbonara": [
		plate,
		noodles,
		heap(food.cube("#9c3f28", "#d07a54"), 12, 140, 0.38),
		specks("#3a2a20", 60, 170, 4, 1),
	],
	ramen: [
		bowl,
		sauce("#d9ac68"),
		noodles,
		one(food.cube("#1f3326", "#2c4632"), -130, -140, 1.7, 40),
		one(food.coin("#96552c", "#e9bfa0"), -100, 80, 2),
		one(food.coin("#fffdf6", "#fffdf6"), 130, 50, 1.5),
		one(food.ball("#f09a12", "#fbb724"), 130, 50, 0.7),
		heap(food.coin("#4c9436", "#d5e8a8"), 14, 80, 0.32),
	],
};
