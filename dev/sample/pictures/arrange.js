// Ways to lay food on a vessel. Each returns a function that draws from a `chance`.
import { circle, layers, line, place, repeat } from "./svg.js";

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const polar = (radius, angle) =>
	[radius * Math.cos(angle), radius * Math.sin(angle)].map(Math.round);
const anyAngle = (chance) => chance.between(0, 2 * Math.PI);

export const one =
	(piece, x = 0, y = 0, scale = 1, angle = 0) =>
	() =>
		place(piece, x, y, scale, angle);

export const heap =
	(piece, count, radius, scale = 1) =>
	(chance) => {
		const start = anyAngle(chance);
		return repeat(count, (i) => {
			const [x, y] = polar(radius * Math.sqrt(1 - (i + 0.7) / count), start + i * GOLDEN_ANGLE);
			return place(piece, x, y, scale * chance.between(0.9, 1.1), chance.between(-70, 70));
		});
	};

export const wheel =
	(piece, count, radius, scale = 1, start = 0) =>
	() =>
		repeat(count, (i) =>
			place(place(piece, 0, -radius, scale), 0, 0, 1, start + (i * 360) / count),
		);

export const row =
	(pieces, gap, scale = 1, angle = 24) =>
	() =>
		place(
			layers(
				pieces.map((piece, i) =>
					place(piece, (i - (pieces.length - 1) / 2) * gap, (i % 2) * 16 - 8, scale),
				),
			),
			0,
			0,
			1,
			angle,
		);

export const specks =
	(colour, count, radius, width = 7, length = 6) =>
	(chance) =>
		line(
			repeat(
				count,
				() =>
					`M${polar(radius * Math.sqrt(chance.between(0, 1)), anyAngle(chance))}l${polar(length, anyAngle(chance))}`,
			),
			colour,
			width,
		);

export const sauce =
	(colour, radius = 244) =>
	() =>
		circle(0, 0, radius, colour) + circle(-10, -12, radius * 0.82, "#ffffff16");

export const grains =
	([base, ...tones], width = 8, length = 11) =>
	(chance) =>
		layers(
			circle(0, 0, 254, base),
			tones.map((tone) => specks(tone, 240, 252 - length, width, length)(chance)),
		);
