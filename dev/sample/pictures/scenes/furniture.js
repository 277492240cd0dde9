// Furniture seen from the side. The origin is where it meets the floor, or hangs from.
import { createChance } from "../chance.js";
import { circle, ellipse, layers, line, place, rect, repeat, SHADOW, shape } from "../svg.js";

export const LAMPLIGHT = "#ffdf94";

export const bottle = (colour) =>
	shape("M-13 0V-48q0 -10 8 -16V-88h10V-64q8 6 8 16V0z", colour) +
	rect(-13, -38, 26, 22, "#f8eed6");

const glass = layers(
	shape("M-13 -58h26q8 32 -13 34q-21 -2 -13 -34", "#e6f1f1dd"),
	shape("M-14 -43h28q0 17 -14 18q-14 -1 -14 -18", "#8f1d38"),
	line("M0 -24V-1M-10 -1h20", "#e6f1f1", 3),
);

const chair = (side, { paint, accent }) =>
	line(
		`M${side * 196} 0L${side * 184} -96L${side * 200} -214M${side * 116} 0L${side * 124} -96M${side * 122} -48H${side * 188}`,
		paint,
		10,
	) + line(`M${side * 118} -100H${side * 184}M${side * 186} -150L${side * 194} -208`, accent, 19);

/** A table for two with `centrepiece` standing on its cloth. */
export const table = (palette, centrepiece) =>
	layers(
		ellipse(0, 2, 220, 15, SHADOW),
		chair(-1, palette),
		chair(1, palette),
		line("M0 -90V-8M-44 0Q0 -22 44 0", "#2b2622", 11),
		shape("M-120 -164H120L130 -76Q0 -58 -130 -76z", "#fffaf0"),
		line("M-126 -90Q0 -72 126 -90", palette.accent, 6),
		line("M-76 -150l-5 52M76 -150l5 52", "#0000000e", 5),
		place(glass, -92, -164),
		place(glass, 92, -164),
		place(centrepiece, 0, -164),
	);

export const lamp = (drop, colour) =>
	layers(
		circle(0, drop + 40, 88, "#ffdf9420"),
		circle(0, drop + 40, 56, "#ffdf9438"),
		line(`M0 0V${drop}`, "#2b2622", 3),
		circle(0, drop + 42, 15, "#fff3c8"),
		shape(`M-46 ${drop + 40}a46 42 0 0 1 92 0z`, colour),
	);

export const foliage = (chance, width, height, blossom) => {
	const spot = () => [chance.between(-width, width), chance.between(-height, height)];
	return layers(
		repeat(22, () =>
			circle(...spot(), chance.between(15, 27), chance.pick(["#2f6a3c", "#3f8246", "#5c9a50"])),
		),
		repeat(11, () => circle(...spot(), 7, blossom)),
	);
};

export const orangeTree = layers(
	ellipse(0, 0, 50, 8, SHADOW),
	line("M0 -60V-170", "#5a3420", 9),
	place(foliage(createChance("orange tree"), 42, 46, "#f59a23"), 0, -200),
	shape("M-38 -68h76L28 0h-56z", "#b9582a"),
	rect(-43, -76, 86, 16, "#cf6f3c", 4),
);

export const tiledFloor = (top, colour) =>
	rect(0, top, 960, 720 - top, "#ead9ba") +
	repeat(55, (i) =>
		shape(
			`M${(i % 11) * 96} ${top + Math.floor(i / 11) * 48}l48 24l-48 24l-48 -24z`,
			`${colour}66`,
		),
	);
