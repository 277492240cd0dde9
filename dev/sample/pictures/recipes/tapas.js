import { heap, one, row, sauce, specks, wheel } from "../arrange.js";
import * as food from "../pieces.js";
import { place } from "../svg.js";
import { board, bowl, cazuela, plate, slate } from "../vessels.js";
import { aioli, greens, lemonOnTheSide, paprika, parsley, salt, times } from "./staples.js";

const chorizo = food.coin("#7f1f14", "#c23d20");
const roastedStrips = ["#cf2f1c", "#8a6a34", "#e8a22a", "#cf2f1c", "#e9cf9a", "#b9241a"].map(
	food.strip,
);

export const TAPAS = {
	"pa-amb-tomaquet": [plate, row(times(3, food.toast("#e2583a")), 146, 1.12), salt],
	bruschetta: [slate, row(times(3, food.toast("#d93a26")), 170, 1.25), heap(greens, 6, 190, 0.45)],
	"sobrasada-toast": [
		slate,
		row(times(2, food.toast("#bd4016")), 220, 1.5),
		specks("#f7b92e", 14, 160, 6, 40),
	],
	escalivada: [plate, sauce("#efd574", 215), row(roastedStrips, 52), parsley],
	"espinacs-a-la-catalana": [
		plate,
		heap(food.leaf("#27632b"), 18, 180),
		heap(greens, 12, 140),
		specks("#4a1f24", 18, 170, 19),
		specks("#f6dfa6", 26, 170, 11, 13),
	],
	romesco: [
		bowl,
		sauce("#dc6a2a"),
		one(food.dollop("#e67e36"), 0, 0, 3),
		paprika,
		specks("#f6dfa6", 14, 110, 15, 16),
		one(greens, 30, -20, 0.7, 40),
	],
	"cheese-and-olives": [
		slate,
		row(times(4, food.wedge("#d9a646", "#fbeab0")), 100, 1.3, -28),
		one(food.coin("#fffdf6", "#dfd4bf"), 180, 160, 2),
		(chance) => place(heap(food.olive, 7, 52, 0.46)(chance), 178, 156),
	],
	"patatas-bravas": [
		plate,
		heap(food.potato, 19, 180, 1.1),
		heap(food.dollop("#d5391b"), 5, 115, 0.9),
		heap(aioli, 3, 70, 0.8),
		parsley,
	],
	"papas-arrugadas": [
		cazuela,
		heap(food.ball("#b98c52", "#dfbd85"), 10, 180, 1.2),
		heap(food.dollop("#dd4a1a"), 5, 150, 0.7),
		salt,
	],
	croquetas: [
		slate,
		wheel(food.stick("#b56a1e", "#dd9b3c", 80, 100), 6, 158),
		specks("#f6cf7e", 200, 230, 4, 1),
		one(aioli),
	],
	"jamon-leg": [plate, wheel(food.ham, 13, 160), wheel(food.ham, 6, 66, 0.8, 14)],
	"tortilla-cut": [
		plate,
		wheel(food.wedge("#f6dc7c", "#eab040"), 6, 132, 1.05),
		specks("#c47a2288", 50, 190, 11),
		one(greens, 0, 0, 0.6, 30),
	],
	"padron-peppers": [cazuela, sauce("#d9a93a"), heap(food.pepper, 19, 185, 1.2), salt],
	"ensaladilla-rusa": [
		plate,
		one(aioli, 0, 0, 3.9),
		heap(food.cube("#e0701c", "#f4913a"), 13, 160, 0.3),
		specks("#6aa636", 30, 160, 19, 1),
		heap(food.olive, 3, 44, 0.5),
	],
	chorizo: [cazuela, sauce("#e08a28"), heap(chorizo, 16, 185, 1.15), parsley],
	pintxos: [
		board,
		row(times(3, food.toast("#f3d596")), 150, 1.15),
		row(times(3, food.skewer(food.olive, chorizo, food.pepper, chorizo)), 150),
	],
	gazpacho: [
		bowl,
		sauce("#e0502c"),
		specks("#f2c53d", 14, 190, 14, 2),
		heap(food.cube("#4c9436", "#d5e8a8"), 8, 80, 0.42),
		heap(food.potato, 4, 70, 0.42),
	],
	hummus: [
		bowl,
		one(food.dollop("#e8cb92"), 0, 0, 4.4),
		sauce("#dcae2e", 96),
		heap(food.ball("#c8964a", "#ecc57e"), 11, 72, 0.36),
		paprika,
		parsley,
	],
	guacamole: [
		bowl,
		wheel(food.wedge("#dfa034", "#f8d36e"), 11, 205, 0.65),
		one(food.dollop("#9bbf48"), 0, 0, 3.4),
		specks("#d93a26", 20, 130, 17),
		parsley,
	],
	nachos: [
		slate,
		heap(food.wedge("#dfa034", "#f8d36e"), 20, 195, 0.7),
		heap(food.dollop("#f7a823"), 4, 100),
		specks("#d93a26", 26, 170, 18),
		heap(food.coin("#3f8a2c", "#b7d276"), 7, 170, 0.45),
	],
	samosas: [
		plate,
		row(times(3, food.wedge("#b9701f", "#e3a549")), 125, 1.15, 160),
		one(food.coin("#fffdf6", "#5d9c3a"), 90, 175, 1.7),
	],
	"foie-gras": [
		plate,
		one(food.toast("#e3b565"), -100, -10, 1.1, 14),
		one(food.cube("#efcf6a", "#d5a583"), 66, -40, 2.2, 14),
		one(food.dollop("#d98f28"), 70, 130),
		salt,
	],
	"steak-tartare": [
		plate,
		one(food.ball("#8f2428", "#b23a3a"), 0, 0, 3.2),
		specks("#d4625a", 110, 145, 14),
		specks("#6b8f35", 26, 145, 10),
		one(food.ball("#f09a12", "#fbb724")),
	],
	yakitori: [
		slate,
		row(
			times(
				3,
				food.skewer(
					...[0, 1, 0, 0].map((leek) =>
						leek ? food.cube("#6f9a3a", "#cfe0a0") : food.cube("#8f4718", "#cd8235"),
					),
				),
			),
			150,
			1.1,
		),
		salt,
	],
	karaage: [
		plate,
		heap(greens, 9, 170, 1.2),
		heap(food.dollop("#cd8235"), 9, 135, 1.2),
		specks("#f3c866", 120, 160, 6, 2),
		lemonOnTheSide,
	],
	tteokbokki: [
		bowl,
		sauce("#c42d16"),
		heap(food.stick("#e2582a", "#f59a62", 80, 44), 19, 180),
		parsley,
		salt,
	],
};
