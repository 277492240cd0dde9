import { heap, one, sauce, specks, wheel } from "./arrange.js";
import { emoji } from "./emoji.js";
import { leaf } from "./pieces.js";
import { RECIPES } from "./recipes/index.js";
import { ellipse, layers } from "./svg.js";
import { bowl, plate, slate } from "./vessels.js";

const SERVED_BY_THE_HANDFUL = new Set(["dumpling", "pea-pod", "sushi"]);
const SERVED_IN_GLASS = new Set(["wine-glass", "tropical-drink", "teacup-without-handle"]);
const GARNISH_SPOTS = [
	[170, 140],
	[-180, 135],
	[190, -125],
];

const salad = (toppings) => [
	bowl,
	sauce("#2f6a2a", 225),
	heap(leaf("#4c9436"), 16, 200, 1.1),
	heap(leaf("#8fc24e"), 13, 170),
	...toppings.map((name, i) =>
		wheel(emoji(name, 0, 0, 115), 3, i === 1 ? 80 : 165, 1, i * 30 + (i % 2) * 30),
	),
];

const improvise = (chance, [main, ...garnishes]) => {
	if (main === "green-salad") return salad(garnishes.length ? garnishes : ["tomato", "cucumber"]);
	if (SERVED_BY_THE_HANDFUL.has(main)) {
		const piece = emoji(main, 0, 0, 160);
		return [
			chance.pick([plate, slate]),
			wheel(piece, 6, 165),
			one(piece),
			specks("#f6dfa6", 40, 210, 5),
		];
	}
	return [
		SERVED_IN_GLASS.has(main) ? slate : plate,
		one(ellipse(0, 150, 150, 28, "#2a140818")),
		one(emoji(main, 0, -16, 390)),
		...garnishes.slice(0, 3).map((name, i) => one(emoji(name, ...GARNISH_SPOTS[i], 125))),
	];
};

/** A dish on its vessel, centred on the origin: from its recipe, or else from its icons. */
export const serving = (chance, slug, art) =>
	layers((RECIPES[slug] ?? improvise(chance, art)).map((step) => step(chance)));
