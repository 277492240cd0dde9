import { oneLine } from "../files/cells.js";

const BRACKETS = String.raw`\((?:[^()]|\([^()]*\))*\)|\[[^[\]]*\]`;
const QUOTED = String.raw` ?"((?:[^"]|"")+)" ?(?=[,;\n]|$)`;
const INGREDIENT = new RegExp(String.raw`${QUOTED}|(?:${BRACKETS}|\d,(?=\d)|[^,;\n])+`, "g");

/** Commas, semicolons and lines part ingredients, except inside brackets, quotes or a number. */
export const splitIngredients = (cell) =>
	[...cell.matchAll(INGREDIENT)]
		.map(([plain, quoted]) => oneLine(quoted?.replaceAll('""', '"') ?? plain.replace(/\.$/, "")))
		.filter(Boolean);

const needsQuotes = (ingredient) =>
	/[,;\n"()[\]]|\.$|^[-–—]/.test(ingredient.replace(new RegExp(BRACKETS, "g"), "_"));

/** The cell that `splitIngredients` reads back as these ingredients. */
export const joinIngredients = (ingredients) =>
	ingredients
		.map((each) => (needsQuotes(each) ? `"${each.replaceAll('"', '""')}"` : each))
		.join(", ");
