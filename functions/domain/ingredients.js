const BRACKETS = String.raw`\((?:[^()]|\([^()]*\))*\)|\[[^[\]]*\]`;
const QUOTED = String.raw` ?"((?:[^"]|"")+)" ?(?=[,;\n]|$)`;
const INGREDIENT = new RegExp(String.raw`${QUOTED}|(?:${BRACKETS}|\d,(?=\d)|[^,;\n])+`, "g");

/** Commas, semicolons and lines part ingredients, except inside brackets, quotes or a number. */
export const splitIngredients = (text) =>
	[...text.matchAll(INGREDIENT)]
		.map(([plain, quoted]) => quoted?.replaceAll('""', '"') ?? plain.trim().replace(/\.$/, ""))
		.map((ingredient) => ingredient.replace(/\s+/g, " ").trim())
		.filter(Boolean);

const needsQuotes = (ingredient) =>
	/[,;\n"()[\]]|\.$|^[-–—]/.test(ingredient.replace(new RegExp(BRACKETS, "g"), "_"));

/** The text that `splitIngredients` reads back as these ingredients. */
export const joinIngredients = (ingredients) =>
	ingredients
		.map((each) => (needsQuotes(each) ? `"${each.replaceAll('"', '""')}"` : each))
		.join(", ");
