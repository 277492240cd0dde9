import { circle, HEIGHT, layers, line, place, rect, repeat, shape, WIDTH } from "./svg.js";

export const ground = (fill) => rect(0, 0, WIDTH, HEIGHT, fill);

const tiled = (tile) => repeat(35, (i) => place(tile, (i % 7) * 160, Math.floor(i / 7) * 160 + 40));

const wood = (colour) => (chance) =>
	layers(
		ground(colour),
		repeat(6, (i) => [
			rect(0, i * 124, WIDTH, 124, chance.pick(["#ffffff14", "#00000010", "#ffffff06"])),
			rect(0, i * 124 - 2, WIDTH, 3, "#00000038"),
		]),
		repeat(44, (i) =>
			line(
				`M${chance.between(-200, 800)} ${i * 17}q110 ${chance.between(-9, 9)} 220 0t200 0`,
				"#00000014",
				2,
			),
		),
	);

const linen = (colour, stripe) => () =>
	layers(
		ground(colour),
		repeat(120, (i) => rect(i * 8, 0, 2, HEIGHT, "#ffffff10")),
		repeat(90, (i) => rect(0, i * 8, WIDTH, 2, "#00000008")),
		[70, 842].map((x) => [
			rect(x, 0, 4, HEIGHT, stripe),
			rect(x + 14, 0, 20, HEIGHT, stripe),
			rect(x + 44, 0, 4, HEIGHT, stripe),
		]),
	);

const gingham = (colour) => () =>
	layers(
		ground("#fbf4e6"),
		repeat(10, (i) => [
			rect(i * 96 + 24, 0, 48, HEIGHT, colour),
			rect(0, i * 96, WIDTH, 48, colour),
		]),
	);

const hydraulicTiles = (colour, petal, corner) => () =>
	ground(colour) +
	tiled(
		layers(
			repeat(4, (i) =>
				place(
					shape("M0 -10Q-30 -38 0 -66Q30 -38 0 -10", petal) +
						shape("M80 80H42Q50 50 80 42z", corner),
					0,
					0,
					1,
					i * 90,
				),
			),
			circle(0, 0, 8, corner),
			line("M-80 80V-80H80", "#00000018", 2),
		),
	);

// The four-petalled paving stone of Barcelona's streets.
const panot = (colour) => () =>
	ground(colour) +
	tiled(
		line(
			"M-80 80V-80H80M-26 -26a28 28 0 1 1 52 0a28 28 0 1 1 0 52a28 28 0 1 1 -52 0a28 28 0 1 1 0 -52M-22 0a1 1 0 0 0 44 0a1 1 0 0 0 -44 0",
			"#00000024",
			5,
		),
	);

const terrazzo = (colour) => (chance) =>
	ground(colour) +
	repeat(170, () => {
		const chip = shape(
			"M-9 -5L3 -10L11 2L-2 9z",
			chance.pick(["#c2491d66", "#0b5f6655", "#ffffffaa"]),
		);
		return place(
			chip,
			chance.between(0, WIDTH),
			chance.between(0, HEIGHT),
			chance.between(0.4, 1.6),
			chance.between(0, 360),
		);
	});

const BACKDROPS = [
	wood("#b9814c"),
	wood("#68412a"),
	wood("#4f8c8f"),
	linen("#e8dcc4", "#c2491d88"),
	linen("#17585e", "#ffffff44"),
	linen("#d9a441", "#ffffff77"),
	linen("#7d2f33", "#ffffff33"),
	gingham("#c2491d66"),
	gingham("#2f6a9a55"),
	hydraulicTiles("#efe3cb", "#5f9a98", "#cf7a52"),
	hydraulicTiles("#27496d", "#8fb2cc", "#dcb55e"),
	panot("#c4714a"),
	panot("#9db0a2"),
	terrazzo("#ecd3bd"),
];

/** A table top that fills the picture. */
export const backdrop = (chance) => chance.pick(BACKDROPS)(chance);
