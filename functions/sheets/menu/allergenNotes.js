import { ALLERGENS } from "../../domain/codes.js";
import { wordsOf } from "../../domain/text.js";
import { cellProblem } from "../problems.js";
import { spelledOut, termsOf } from "./allergenWords.js";

const LOOKALIKES = /\b(nuez moscada|(leche|llet) de coco|coconut milk|trigo sarraceno)\b/g;
const SHELLFISH = /\b(marisc\w*|shellfish|seafood)\b/g;

// Only a plain denial: "no apto para alérgicos a la soja" says that there is soy.
const DENIED =
	/\b(sin|sense|ni|without|no( lleva| contiene| conte)?|(libre|lliure) de|free from) #\w+|#\w+ free\b/g;

const mentionsIn = (clause) =>
	termsOf(wordsOf(clause).join(" ").replace(LOOKALIKES, "").split(" "))
		.map(({ meaning, word }) => (ALLERGENS.includes(meaning) ? `#${meaning}` : word))
		.join(" ")
		.replace(SHELLFISH, "#shellfish")
		.replace(DENIED, "")
		.match(/(?<=#)\w+/g) ?? [];

/** A problem for each cell of an unread column that mentions an allergen which the dish would lack. */
export const noteProblems = (notes, { allergens, traces }) => {
	const declared = new Set([...allergens, ...traces]);
	if (declared.has("crustaceans") || declared.has("molluscs")) declared.add("shellfish");
	const isUndeclared = (clause) => mentionsIn(clause).some((code) => !declared.has(code));
	return notes
		.filter(({ cell }) =>
			spelledOut(cell)
				.split(/[,;:.()\n]/)
				.some(isUndeclared),
		)
		.map((note) => cellProblem("allergen-in-note", note));
};
