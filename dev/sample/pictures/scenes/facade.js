import { ground } from "../backdrops.js";
import { emoji } from "../emoji.js";
import { arch, circle, layers, line, place, rect, repeat, SHADOW, shape, WIDTH } from "../svg.js";
import { bottle, foliage, lamp, LAMPLIGHT, orangeTree, tiledFloor } from "./furniture.js";

const balcony = (chance, { paint }) =>
	layers(
		rect(-44, 0, 88, 130, "#35474f"),
		[-80, 44].map((x) => [
			rect(x, 0, 36, 130, paint),
			repeat(10, (i) => rect(x + 5, i * 13, 26, 3, "#ffffff30")),
		]),
		line(`M-92 70H92${repeat(13, (i) => `M${i * 15 - 90} 70v60`)}`, "#23262a", 4),
		rect(-102, 128, 204, 14, "#e9dcc4", 3),
		place(foliage(chance, 100, 12, chance.pick(["#e0405a", "#f6c445", "#e873b0"])), 0, 76, 0.7),
	);

const awning = (colour, stripe) =>
	rect(170, 290, 620, 84, SHADOW) +
	repeat(13, (i) =>
		shape(
			`M${168 + i * 48} 268h48L${194 + i * 52} 340a26 22 0 0 1 -52 0z`,
			i % 2 ? stripe : colour,
		),
	);

const shopWindow = ({ accent }, icons) =>
	layers(
		rect(0, 340, 370, 230, LAMPLIGHT, 6),
		[95, 275].map((x) => place(lamp(70, accent), x, 340, 0.6)),
		rect(0, 548, 370, 22, "#a8693a"),
		emoji(icons[1], 85, 500, 105),
		emoji(icons[2], 285, 500, 105),
		place(bottle("#2f5a34"), 168, 548),
		place(bottle("#6e2428"), 202, 548),
		[0, 192].map((x) => rect(x, 586, 178, 40, "#ffffff1c", 4)),
	);

const door = layers(
	rect(0, 340, 160, 300, "#00000038"),
	arch(20, 372, 120, 170, LAMPLIGHT),
	line("M80 374V540M22 450H138", "#00000066", 5),
	rect(20, 566, 120, 56, "#ffffff1c", 4),
	circle(148, 530, 7, "#e9b858"),
);

export const facade = (chance, palette, icons) => {
	const [windowX, doorX] = chance.pick([
		[200, 600],
		[390, 200],
	]);
	return layers(
		ground(palette.wall),
		repeat(14, (i) => rect(0, i * 48, WIDTH, 2, "#00000012")),
		[180, 780].map((x) => place(balcony(chance, palette), x, 0)),
		tiledFloor(640, "#8a8478"),
		rect(170, 190, 620, 450, palette.paint),
		rect(154, 178, 652, 18, palette.paint, 5),
		line("M210 232H370M590 232H750", "#e9c878", 4),
		place(shopWindow(palette, icons), windowX, 0),
		place(door, doorX, 0),
		awning(palette.accent, chance.pick(["#fff6e4", "#f6dca8"])),
		circle(480, 164, 94, palette.paint),
		circle(480, 164, 82, "#fff6e4"),
		emoji(icons[0], 480, 164, 118),
		[88, 872].map((x) => place(orangeTree, x, 668, 1.1)),
	);
};
