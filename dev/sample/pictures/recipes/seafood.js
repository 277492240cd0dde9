import { grains, heap, one, row, sauce, specks, wheel } from "../arrange.js";
import { emoji } from "../emoji.js";
import * as food from "../pieces.js";
import { place } from "../svg.js";
import { board, bowl, cazuela, pan, plate, slate } from "../vessels.js";
import {
	aioli,
	greens,
	lemonOnTheSide,
	paprika,
	parsley,
	prawn,
	salt,
	times,
	whiteRice,
} from "./staples.js";

const saffronRice = grains(["#d8921c", "#eeb432", "#fbd566"]);
const redRice = grains(["#b9561a", "#dc8430", "#f0ab4e"]);
const mussel = food.shell("#22263a", "#f08e36");
const clam = food.shell("#b39c7c", "#f6dfb4");
const cuttlefish = food.cube("#e8cfae", "#fff6e4");
const rice = food.stick("#e9dfc8", "#fffdf6", 100, 84);
const nigiri =
	place(rice + food.slice("#e9763c", "#f79564"), 0, -102) +
	place(rice + food.slice("#a81f38", "#d23c52"), 0, 102);
const redPepper = food.stick("#c22a18", "#e2452a", 100, 20);

export const SEAFOOD = {
	"paella-seafood": [
		pan,
		saffronRice,
		wheel(prawn, 5, 165),
		wheel(mussel, 5, 180, 0.95, 36),
		wheel(food.lemon, 3, 48, 0.8),
		parsley,
	],
	"paella-mixta": [
		pan,
		saffronRice,
		specks("#5d9c3a", 36, 230, 16, 1),
		wheel(redPepper, 6, 150, 1, 30),
		wheel(emoji("poultry-leg", 0, 0, 135), 3, 160),
		wheel(mussel, 3, 175, 1, 60),
		one(prawn),
	],
	"paella-vegetable": [
		pan,
		saffronRice,
		specks("#5d9c3a", 50, 230, 16, 1),
		wheel(redPepper, 7, 165),
		wheel(food.leaf("#6f8f3a"), 7, 165, 0.8, 26),
		one(food.lemon),
	],
	fideua: [
		pan,
		grains(["#9c5a1c", "#d6953a", "#f0c062"], 6, 32),
		heap(cuttlefish, 10, 210, 0.5),
		wheel(prawn, 4, 160, 1, 20),
		one(aioli, 0, 0, 1.2),
	],
	"arros-negre": [
		pan,
		grains(["#17151a", "#302c33", "#4b454c"]),
		heap(cuttlefish, 13, 205, 0.6),
		parsley,
		wheel(food.lemon, 3, 205),
		one(aioli, 0, 0, 1.2),
	],
	"arros-a-banda": [
		pan,
		redRice,
		heap(cuttlefish, 12, 210, 0.45),
		one(aioli, 0, 0, 1.5),
		lemonOnTheSide,
	],
	"lobster-rice": [
		pan,
		redRice,
		parsley,
		one(emoji("lobster", 0, 0, 370), 0, 0, 1, 28),
		lemonOnTheSide,
	],
	"grilled-octopus": [
		plate,
		sauce("#f3dc94", 222),
		one(food.tentacle, 10, -14),
		parsley,
		lemonOnTheSide,
	],
	"pulpo-a-la-gallega": [
		board,
		wheel(food.coin("#e6bd55", "#f8e08e"), 9, 180, 1.35),
		heap(food.coin("#a23f48", "#fdeee0"), 19, 190, 0.92),
		paprika,
		paprika,
		salt,
	],
	"grilled-sardines": [
		plate,
		row(times(4, food.fish("#55707f")), 88, 1.1),
		parsley,
		lemonOnTheSide,
	],
	boquerones: [
		plate,
		sauce("#efd574", 228),
		wheel(food.stick("#8fa0a8", "#faf3e6", 140, 42), 11, 132),
		parsley,
		one(food.olive, 0, 0, 0.7),
	],
	"steamed-mussels": [bowl, sauce("#e6cd90"), heap(mussel, 19, 190, 1.15), parsley, lemonOnTheSide],
	"steamed-clams": [cazuela, sauce("#ecd88e"), heap(clam, 20, 195), parsley, lemonOnTheSide],
	"miso-soup-clams": [
		bowl,
		sauce("#cf9f54"),
		heap(clam, 5, 140, 1.1),
		heap(food.coin("#4c9436", "#d5e8a8"), 14, 200, 0.3),
	],
	"gambas-al-ajillo": [
		cazuela,
		sauce("#eab53c"),
		wheel(prawn, 6, 155, 1.15),
		one(prawn),
		specks("#fff3cf", 22, 210, 15, 10),
		parsley,
	],
	"calamares-a-la-romana": [plate, heap(food.squidRing, 12, 170, 1.2), parsley, lemonOnTheSide],
	chipirones: [
		slate,
		heap(food.stick("#d8962f", "#f3d488", 50, 40), 26, 200),
		heap(food.squidRing, 9, 170, 0.55),
		parsley,
		lemonOnTheSide,
	],
	oysters: [
		slate,
		specks("#d9eef5aa", 240, 245, 20, 4),
		wheel(food.shell("#9a9a90", "#efe3c8"), 6, 150, 1.5),
		one(food.lemon),
	],
	"seared-scallops": [
		slate,
		sauce("#e9cd7a", 215),
		wheel(food.coin("#fbefd8", "#cf8a38"), 5, 130, 1.5),
		one(greens, 0, 0, 0.7, 30),
		parsley,
	],
	"tuna-tataki": [slate, row(times(6, food.slice("#cdb090", "#c22c44")), 78, 1.4), salt, parsley],
	"seared-salmon": [
		plate,
		sauce("#f4c93e", 215),
		heap(greens, 8, 120),
		row(times(3, food.slice("#cf6a2c", "#f79564")), 70, 1.5),
		salt,
	],
	"seafood-platter": [
		plate,
		wheel(prawn, 5, 172),
		wheel(food.coin("#fbefd8", "#cf8a38"), 5, 180, 1, 36),
		row(times(3, food.slice("#d9a04e", "#fdf0d8")), 58),
		parsley,
		lemonOnTheSide,
	],
	"sushi-sashimi-platter": [slate, row([nigiri, nigiri, nigiri, nigiri], 135, 1.15, 0)],
	"poke-bowl": [
		bowl,
		whiteRice,
		wheel(food.stick("#5d9c3a", "#c5de7a", 60, 42), 14, 190),
		heap(food.cube("#b0243c", "#dc4a5c"), 12, 110, 0.75),
		salt,
	],
};
