// Tableware seen from above, centred on the origin, with room for food within a radius of 240.
import { circle, hoop, layers, line, rect, repeat, SHADOW, SHINE } from "./svg.js";

const shadow = circle(12, 18, 312, "#2a140818") + circle(7, 11, 305, SHADOW);
const glint = line("M-262 -112A285 285 0 0 1 -112 -262", SHINE, 7);
const GLAZES = ["#0b5f66", "#2b5590", "#c2491d", "#6f8f55"];

export const plate = (chance) => {
	const glaze = chance.pick(GLAZES);
	const rim = chance.pick([
		hoop(294, glaze, 12),
		hoop(288, glaze, 4) + hoop(276, glaze, 2),
		hoop(297, glaze, 6) + hoop(270, glaze, 14, "0 35.34"),
		hoop(274, glaze, 52) + hoop(274, "#ffffffbb", 9, "16 27.04"),
	]);
	return layers(
		shadow,
		circle(0, 0, 300, "#fffdf8"),
		rim,
		circle(0, 0, 246, "#e9e2d4"),
		circle(3, 5, 240, "#faf6ec"),
	);
};

export const bowl = (chance) =>
	layers(
		shadow,
		circle(0, 0, 300, chance.pick([...GLAZES, "#26292e"])),
		circle(0, 0, 272, "#dfd4bf"),
		circle(3, 6, 264, "#f7f0e1"),
		glint,
	);

export const cazuela = () =>
	layers(
		shadow,
		rect(-338, -52, 676, 104, "#9c4720", 36),
		circle(0, 0, 300, "#bd602e"),
		circle(0, 0, 268, "#6f2f14"),
		circle(3, 6, 260, "#94421c"),
		glint,
	);

export const pan = () =>
	layers(
		shadow,
		line(
			"M-288 -66h-30q-26 0 -26 30v72q0 30 26 30h30M288 -66h30q26 0 26 30v72q0 30 -26 30h-30",
			"#b5301c",
			16,
		),
		circle(0, 0, 300, "#55565a"),
		circle(0, 0, 291, "#26262a"),
		circle(0, 0, 266, "#5e3514"),
		glint,
	);

export const slate = () =>
	layers(
		rect(-306, -256, 632, 540, SHADOW, 26),
		rect(-316, -270, 632, 540, "#4a5257", 20),
		rect(-310, -264, 624, 532, "#2e3438", 18),
		repeat(9, (i) => line(`M-284 ${i * 58 - 226}q150 -22 290 -6t270 -10`, "#ffffff09", 4)),
	);

export const board = () =>
	layers(
		shadow,
		circle(0, 0, 300, "#b57f45"),
		circle(-2, -3, 292, "#deb076"),
		hoop(264, "#b57f4588", 8),
		repeat(6, (i) => hoop(36 + i * 38, "#b57f4533", 3, "190 40")),
	);
