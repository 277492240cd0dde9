import { emoji } from "../emoji.js";
import { circle, layers, line, place, rect, repeat, shape, WIDTH } from "../svg.js";
import { bottle, foliage, LAMPLIGHT, orangeTree, table, tiledFloor } from "./furniture.js";

const view = (chance, { sky, haze, skyline, sea }) => {
	const spiresX = chance.pick([200, 640]);
	return layers(
		`<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset="1" stop-color="${haze}"/></linearGradient>`,
		rect(0, 0, WIDTH, 420, "url(#sky)"),
		circle(920 - spiresX, 290, 44, "#fff3cf"),
		repeat(20, (i) => rect(i * 48, chance.between(345, 392), 49, 80, skyline)),
		[130, 170, 170, 130].map((height, i) =>
			shape(
				`M${spiresX + i * 30} 400q2 ${-height * 0.7} 14 ${-height}q12 ${height * 0.3} 14 ${height}z`,
				skyline,
			),
		),
		rect(0, 410, WIDTH, 150, sea),
		repeat(16, (i) => line(`M${chance.between(0, 920)} ${422 + i * 8}h50`, "#ffffff38", 3)),
	);
};

const parasol = (chance, { accent }) =>
	line("M480 60V500", "#5a3420", 9) +
	repeat(7, (i) =>
		shape(
			`M480 62Q${270 + i * 60} 90 ${179 + i * 86} 190a43 20 0 0 0 86 0Q${330 + i * 60} 90 480 62`,
			i % 2 ? "#fff6e4" : accent,
		),
	);

const pergola = (chance) => {
	const blossom = chance.pick(["#e0508f", "#b48ae0", "#fff3dc"]);
	return layers(
		line("M0 90Q480 290 960 90", "#2b2622", 3),
		repeat(11, (i) => {
			const t = (i + 0.5) / 11;
			return place(
				circle(0, 0, 24, "#ffdf9440") + circle(0, 0, 10, LAMPLIGHT),
				t * WIDTH,
				101 + 400 * t * (1 - t),
			);
		}),
		repeat(6, (i) => place(foliage(chance, 80, 30, blossom), i * 180 + 30, 30, 1.3)),
	);
};

const menuBoard = (icon) =>
	layers(
		line("M-62 0L-48 -200H48L62 0", "#8a5a32", 10),
		shape("M-46 -196H46L56 -44H-56z", "#26302f"),
		emoji(icon, 0, -122, 84),
	);

export const terrace = (chance, palette, icons) =>
	layers(
		view(chance, palette),
		line(`M0 470H960${repeat(33, (i) => `M${i * 30} 470v90`)}`, "#f6ecd8", 7),
		tiledFloor(556, palette.accent),
		chance.pick([parasol, pergola])(chance, palette),
		place(orangeTree, 96, 650, 1.3),
		place(menuBoard(icons[0]), 850, 670, 1.1),
		place(
			table(
				palette,
				place(bottle("#2f5a34"), 34, 0) +
					emoji("tulip", -30, -52, 56) +
					rect(-40, -30, 20, 30, palette.paint, 7),
			),
			480,
			690,
			1.25,
		),
	);
