import { ground } from "../backdrops.js";
import { emoji } from "../emoji.js";
import { arch, circle, layers, line, place, rect, repeat, WIDTH } from "../svg.js";
import { bottle, lamp, LAMPLIGHT, table, tiledFloor } from "./furniture.js";

const WOOD = "#6b4226";

const archedWindow = ({ sky, skyline, paint }) =>
	layers(
		arch(-105, 100, 210, 300, "#f6ecd8"),
		arch(-92, 113, 184, 275, sky),
		repeat(4, (i) => rect(i * 46 - 92, 290 + ((i * 37) % 60), 46, 98 - ((i * 37) % 60), skyline)),
		line("M0 116V386M-90 210H90M-90 300H90", paint, 6),
	);

const wineShelves = (chance) =>
	layers(
		arch(-105, 100, 210, 300, WOOD),
		arch(-93, 112, 186, 278, "#e9b868"),
		repeat(3, (shelf) => [
			repeat(5, (i) =>
				place(
					bottle(chance.pick(["#2f5a34", "#6e2428", "#a8621f"])),
					i * 32 - 64,
					218 + shelf * 84,
					0.75,
				),
			),
			rect(-95, 218 + shelf * 84, 190, 8, WOOD),
		]),
	);

const painting = (icon) =>
	layers(
		rect(-92, 180, 184, 184, "#c9983e", 4),
		rect(-81, 191, 162, 162, "#fff6e4"),
		emoji(icon, 0, 272, 126),
	);

const candle = layers(
	circle(0, -62, 30, "#ffdf9450"),
	rect(-7, -50, 14, 50, "#fff3dc", 3),
	circle(0, -60, 8, LAMPLIGHT),
);

export const diningRoom = (chance, palette, icons) => {
	const sides = chance.shuffle([
		archedWindow(palette),
		archedWindow(palette),
		wineShelves(chance),
		wineShelves(chance),
	]);
	return layers(
		ground(palette.wall),
		rect(0, 0, WIDTH, 26, WOOD),
		repeat(9, (i) => rect(i * 120 - 18, 0, 36, 48, WOOD, 4)),
		rect(0, 420, WIDTH, 130, "#a8734a"),
		repeat(10, (i) => rect(i * 96 + 10, 442, 76, 90, "#00000018", 4)),
		rect(0, 416, WIDTH, 10, WOOD),
		tiledFloor(550, palette.paint),
		place(sides[0], 170, 0),
		place(sides[1], 790, 0),
		place(painting(icons[0]), 480, -24),
		[330, 630].map((x) => place(lamp(100, palette.accent), x, 26)),
		[90, 870].map((x) => place(table(palette, candle), x, 590, 0.7)),
		place(table(palette, place(bottle("#2f5a34"), -26, 0) + place(candle, 28, 0)), 480, 690, 1.25),
	);
};
