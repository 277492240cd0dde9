import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { place } from "./svg.js";

const SMALL = 160;
const LARGE = 400;
const sprites = new Map();
let iconSet;

// The set is 100 MB of JSON, so it is read only once something is drawn.
const loadIcons = () => {
	const file = new URL(import.meta.resolve("@iconify-json/fluent-emoji/icons.json"));
	iconSet ??= readFile(file, "utf8").then((text) => JSON.parse(text).icons);
	return iconSet;
};

const rasterise = async (id, name, pixels) => {
	const icon = (await loadIcons())[name];
	if (!icon) throw new Error(`Fluent Emoji has no icon named "${name}"`);
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32" width="${pixels}" height="${pixels}">${icon.body}</svg>`;
	const png = await sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
	return `<image id="${id}" x="-50" y="-50" width="100" height="100" href="data:image/png;base64,${png.toString("base64")}"/>`;
};

/** False for the icons that show a live cartoon animal, which do not belong on a table. */
export const isFood = (name) => !["fish", "squid", "octopus", "crab"].includes(name);

/** An icon centred on x, y. It is only a reference, which `emojiDefinitions` resolves. */
export const emoji = (name, x, y, size, angle = 0) =>
	place(`<use href="#emoji_${name}_${size > SMALL ? LARGE : SMALL}"/>`, x, y, size / 100, angle);

/** The icons that a drawing refers to. Their filters are slow, so each is rasterised once. */
export const emojiDefinitions = async (drawing) => {
	const used = new Set();
	for (const [, id, name, pixels] of drawing.matchAll(/#(emoji_([^_]+)_(\d+))/g)) {
		if (!sprites.has(id)) sprites.set(id, rasterise(id, name, pixels));
		used.add(sprites.get(id));
	}
	return (await Promise.all(used)).join("");
};

export const hasEmoji = async (name) => Object.hasOwn(await loadIcons(), name);
