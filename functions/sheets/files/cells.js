import { normalise } from "../../domain/text.js";

export const MOST_COLUMNS = 1024;

/** A cell's text without the invisible differences that typing and saving bring. */
export const tidy = (text) =>
	text
		.normalize("NFC")
		.replace(/\r\n?/g, "\n")
		.replace(/[\u00ad\u200b\u200e\u200f\ufeff\p{Cs}]|[^\P{Cc}\s]/gu, "")
		.replace(/[^\S\n]+/g, " ")
		.replace(/ ?\n ?/g, "\n")
		.trim();

export const oneLine = (text) => tidy(text).replace(/\n+/g, " ");

/** What two spellings of one name have in common. */
export const keyOf = (text = "") =>
	normalise(
		oneLine(text)
			.replace(/[’‘´`]/g, "'")
			.normalize("NFKC"),
	).replace(/(?<=\p{L})[.:]$/u, "");

/** People put a dash where they have nothing to say. */
export const isBlank = (cell = "") => /^[-–—]*$/.test(cell);

export const filledIn = (cells) => cells.filter((cell) => !isBlank(cell));

/** Whether a text bears the marks of a trip through the wrong encoding, such as "JamÃ³n". */
export const isGarbled = (text) => /\ufffd|Ã[\u0080-\u00bf]/.test(text);

/** Turns `{meaning: "one wording, another"}` into a map from each wording to its meaning. */
export const vocabulary = (wordings, keyFor = keyOf) =>
	new Map(
		Object.entries(wordings).flatMap(([meaning, list]) =>
			list.split(",").map((wording) => [keyFor(wording), meaning]),
		),
	);

/** Enough of a cell for a message to point at it. */
export const excerpt = (text) => (text.length > 60 ? `${text.slice(0, 60)}…` : text).toWellFormed();
