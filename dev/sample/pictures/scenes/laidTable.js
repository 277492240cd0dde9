import { backdrop } from "../backdrops.js";
import { serving } from "../serving.js";
import { layers, place } from "../svg.js";
import { cutlery, glassFromAbove } from "./tableware.js";

// A venue knows only its icons, so those that are not food as served stand for a typical dish.
const TYPICAL_DISH = {
	bacon: "jamon-leg",
	"baguette-bread": "pa-amb-tomaquet",
	"bell-pepper": "padron-peppers",
	butter: "foie-gras",
	"cheese-wedge": "cheese-and-olives",
	"cut-of-meat": "entrecote",
	avocado: "guacamole",
	eggplant: "escalivada",
	falafel: "croquetas",
	fish: "grilled-sardines",
	flatbread: "hummus",
	"french-fries": "patatas-bravas",
	"leafy-green": "espinacs-a-la-catalana",
	lobster: "lobster-rice",
	octopus: "grilled-octopus",
	oden: "yakitori",
	oyster: "steamed-mussels",
	pie: "tortilla-cut",
	potato: "papas-arrugadas",
	"shallow-pan-of-food": "paella-seafood",
	shrimp: "gambas-al-ajillo",
	squid: "calamares-a-la-romana",
	tomato: "gazpacho",
};

export const laidTable = (chance, palette, icons) => {
	const [first, second, third] = icons
		.slice(0, 3)
		.map((name) => serving(chance, TYPICAL_DISH[name], [name]));
	return layers(
		backdrop(chance),
		place(cutlery(palette.accent), 130, 560, 0.8, -14),
		place(cutlery(palette.accent), 870, 150, 0.8, 166),
		place(second, 150, 160, 0.6, -10),
		place(third, 815, 565, 0.6, 8),
		place(first, 480, 360, 0.72),
		place(glassFromAbove("#7a1630"), 690, 110),
		place(glassFromAbove("#eccf6e"), 300, 630),
	);
};
