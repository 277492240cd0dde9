import sharp from "sharp";
import { emojiDefinitions } from "./emoji.js";
import { HEIGHT, WIDTH } from "./svg.js";

export const render = async (drawing) => {
	const definitions = await emojiDefinitions(drawing);
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" stroke-linecap="round" stroke-linejoin="round"><defs>${definitions}</defs>${drawing}</svg>`;
	return sharp(Buffer.from(svg)).removeAlpha().jpeg({ quality: 86 }).toBuffer();
};
