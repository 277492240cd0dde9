// Single pieces of food seen from above, centred on the origin.
import {
	circle,
	ellipse,
	hoop,
	layers,
	line,
	place,
	rect,
	repeat,
	SHADOW,
	shape,
	SHINE,
} from "./svg.js";

const solid = (path, fill) => place(shape(path, SHADOW), 4, 7) + shape(path, fill);
const rope = (path, colour, width) =>
	place(line(path, SHADOW, width), 3, 6) + line(path, colour, width);

export const cube = (side, top) =>
	layers(
		rect(-36, -32, 80, 78, SHADOW, 18),
		rect(-40, -39, 80, 78, side, 16),
		rect(-35, -35, 62, 58, top, 13),
	);
export const ball = (side, top) =>
	layers(
		circle(4, 7, 52, SHADOW),
		circle(0, 0, 52, side),
		circle(-5, -6, 42, top),
		line("M-30 -14q6 -16 22 -20", SHINE, 7),
	);
export const coin = (rim, centre) =>
	layers(
		circle(3, 6, 46, SHADOW),
		circle(0, 0, 46, rim),
		ellipse(-1, -2, 37, 35, centre),
		hoop(19, "#ffffff44", 7, "1 22"),
	);
export const stick = (side, top, length, width) =>
	rope(`M0 ${-length / 2}v${length}`, side, width) +
	line(`M${-width / 10} ${-length / 2}v${length - 4}`, top, width * 0.62);
export const strip = (colour) =>
	rope("M0 -160q-22 80 0 160t0 160", colour, 46) + line("M-10 -140q-14 60 0 124", SHINE, 6);
export const dollop = (colour) =>
	solid("M-52 0q-4 -42 38 -46q30 -14 52 14q28 24 6 56q-20 32 -56 20q-38 -6 -40 -44", colour) +
	line("M-24 8q-2 -32 28 -28q24 10 8 30q-12 8 -18 -4", "#00000016", 5);
export const wedge = (side, top) =>
	solid("M0 120L-88 -72Q0 -124 88 -72z", side) +
	shape("M-4 88L-80 -70Q-4 -114 68 -76z", top) +
	ellipse(-8, -42, 30, 20, "#8a400f26");
export const leaf = (colour) =>
	solid("M0 -66C56 -40 50 36 0 62C-50 36 -56 -40 0 -66", colour) +
	line("M0 -44V56M0 0l20 -18M0 22l-22 -20", "#ffffff38", 4);
export const shell = (outside, flesh) =>
	layers(
		solid("M0 66C-50 26 -50 -62 0 -66C46 -62 44 16 0 66", outside),
		ellipse(-1, -10, 26, 44, "#ffffff44"),
		ellipse(-1, -12, 19, 33, flesh),
		line("M0 -32q-8 20 0 40", SHADOW, 3),
	);
export const toast = (topping) =>
	layers(
		ellipse(4, 8, 68, 150, SHADOW),
		ellipse(0, 0, 68, 150, "#b06a28"),
		ellipse(0, 0, 58, 139, "#f3d596"),
		line("M-8 -100L18 -70L-24 -44L26 -8L-26 24L20 58L-8 98", topping, 46),
		repeat(11, (i) => ellipse(((i * 29) % 60) - 30, i * 18 - 92, 3, 6, "#ffd76a")),
	);
export const slice = (crust, centre) =>
	layers(
		rect(-24, -82, 56, 180, SHADOW, 22),
		rect(-28, -90, 56, 180, crust, 20),
		rect(-15, -76, 36, 152, centre, 15),
		line("M-4 -40l14 -10M-4 0l14 -10M-4 40l14 -10", SHINE, 3),
	);
export const skewer = (...bites) =>
	rope("M0 -200V220", "#e4c48c", 9) +
	layers(bites.map((bite, i) => place(bite, 0, i * 72 - 130, 0.95, i * 14 - 20)));
export const fish = (back) =>
	layers(
		solid(
			"M0 -190C52 -130 42 50 8 140L38 192L0 174L-38 192L-8 140C-42 50 -52 -130 0 -190",
			"#dfe3e0",
		),
		shape("M0 -190C52 -130 42 50 8 140Q10 -20 0 -190", back),
		repeat(4, (i) => line(`M-22 ${i * 42 - 60}l44 -18`, "#6b401f99", 8)),
		line("M-26 -112q26 16 52 0", SHADOW, 4),
		circle(-6, -146, 6, "#33393d"),
	);

export const tentacle = (() => {
	const along = (t, outward = 0) => {
		const radius = 170 - 135 * t + outward;
		return [radius * Math.cos(t * 9 + 1), radius * Math.sin(t * 9 + 1)];
	};
	const body = (fill, width) =>
		repeat(90, (i) => circle(...along(i / 90), width * (1 - i / 112), fill));
	const suckers = repeat(32, (i) =>
		place(
			circle(0, 0, 15, "#f6d2b4") + circle(0, 0, 7, "#a8492f"),
			...along(i / 32, 32 - i * 0.8),
			1 - i / 50,
		),
	);
	return layers(body("#8f2f24", 42), place(body("#bf5238", 27), -4, -5), suckers);
})();

export const ham = layers(
	solid("M-34 -84Q4 -104 38 -80Q24 -30 42 10Q44 60 14 90Q-24 96 -36 60Q-22 10 -42 -24z", "#a92f35"),
	line("M34 -78Q22 -30 39 10Q41 58 14 86", "#f8e0cc", 11),
	line("M-16 -70q14 36 0 66t4 64M6 -50q-6 30 6 60", "#eeb0a0aa", 3),
);
export const squidRing =
	place(hoop(44, SHADOW, 28), 4, 7) +
	hoop(44, "#d8962f", 28) +
	place(hoop(44, "#f3c866", 16), -2, -3) +
	hoop(46, "#fbe5a4", 5, "1 19");
export const pepper = layers(
	line("M0 -52q-2 -24 14 -32", "#7d9a3a", 8),
	solid("M-26 -46Q0 -66 27 -44Q34 30 -6 74Q-32 30 -26 -46", "#3f8a2c"),
	ellipse(6, 0, 10, 22, "#3c3a16aa"),
	line("M-14 -36q-4 30 2 56", SHINE, 6),
);
export const lemon = layers(
	solid("M-62 -14a62 58 0 0 0 124 0z", "#f5c518"),
	shape("M-54 -14a54 49 0 0 0 108 0z", "#fff8d6"),
	shape("M-48 -14a48 43 0 0 0 96 0z", "#fbe268"),
	line("M0 -12v40M0 -12l-32 28M0 -12l32 28", "#fff8d6", 3),
);
export const friedEgg =
	place(dollop("#fffdf6"), 0, 0, 1.7) + place(ball("#f09a12", "#fbb724"), 0, -2, 0.85);
export const chip = stick("#dfa034", "#f8d36e", 120, 26);
export const churro =
	stick("#b9701f", "#e3a549", 300, 44) + line("M-9 -152v304M8 -152v304", "#a85f1a99", 4);
export const potato = cube("#d98f28", "#f5c75c");
export const olive = ball("#5d7523", "#869f35");
export const berry = ball("#a3173a", "#d92f55");
