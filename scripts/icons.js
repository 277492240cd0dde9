import { copyFileSync, readFileSync } from "node:fs";
import sharp from "sharp";
import { colors } from "../src/utils/styles/theme.js";

const LOGO = "assets/logo.svg";
const tile = readFileSync(LOGO, "utf8");
const mark = tile.replace(/<rect.*/, "");
const silhouette = mark.replace(/#\w{6}/g, "#FFFFFF");

// A launcher shows the middle 72 of an adaptive icon's 108 units.
const ADAPTIVE_MARGIN = 16;

/** `margin` is in the logo's units, of which it has 64 a side. */
const draw = (svg, pixels, margin = 0) => {
	const side = 64 + 2 * margin;
	const frame = `width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}"`;
	return sharp(Buffer.from(svg.replace(/viewBox=".*?"/, frame)));
};

const ICONS = {
	// The App Store refuses an alpha channel, and Google Play wants one.
	icon: draw(mark, 1024).flatten({ background: colors.primary }),
	"play-store-icon": draw(tile.replace(/ rx="\d+"/, ""), 512),
	"adaptive-icon": draw(mark, 1024, ADAPTIVE_MARGIN),
	"monochrome-icon": draw(silhouette, 1024, ADAPTIVE_MARGIN),
	"notification-icon": draw(silhouette, 96, -7),
	splash: draw(tile, 512),
	favicon: draw(tile, 64),
};

for (const [name, image] of Object.entries(ICONS))
	await image.png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
copyFileSync(LOGO, "functions/web/public/logo.svg");
