// What lies beside a plate, seen from above.
import { circle, hoop, layers, line, rect, SHADOW, shape, SHINE } from "../svg.js";

const STEEL = "#aeb6ba";

export const cutlery = (stripe) =>
	layers(
		rect(-54, -182, 120, 380, SHADOW, 8),
		rect(-60, -190, 120, 380, "#fbf6ea", 6),
		rect(-60, 150, 120, 12, stripe),
		rect(-60, 168, 120, 4, stripe),
		line("M-40 -150v50q0 22 16 22t16 -22v-50M-29 -150v64M-19 -150v64", STEEL, 6),
		line("M-24 -80V130M26 0V130", STEEL, 14),
		shape("M19 10V-156Q54 -120 44 -4z", STEEL),
	);

export const glassFromAbove = (drink) =>
	layers(
		circle(10, 14, 68, SHADOW),
		circle(0, 0, 68, "#ffffff77"),
		hoop(67, "#ffffffcc", 4),
		circle(0, 0, 52, drink),
		line("M-36 -12q6 -22 28 -26", SHINE, 7),
	);
