import { distance } from "fastest-levenshtein";
import { foundBy, wordsOf } from "./text.js";

// Shorter words are one letter away from too many others.
const SHORTEST_WITH_TYPO = 4;

const swapsOf = (word) =>
	[...word.slice(1)].map(
		(letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
	);

/** Tests whether a word, or its beginning, is one wrong, missing, extra or swapped letter away. */
const oneTypoFrom = (typed) => {
	const swaps = swapsOf(typed);
	const { length } = typed;
	const cuts = length > SHORTEST_WITH_TYPO ? [Infinity, length, length + 1] : [Infinity];
	// One typo leaves one of the first two letters in place, or moved by one.
	const couldBe = (word) =>
		word.length >= length - 1 &&
		(word[0] === typed[0] || word[1] === typed[1] || word[0] === typed[1] || word[1] === typed[0]);
	return (word) =>
		couldBe(word) &&
		(cuts.some((cut) => distance(word.slice(0, cut), typed) <= 1) ||
			swaps.some((swap) => word.startsWith(swap)));
};

const nearlyFoundBy = (typed) => {
	const isClose = typed.length >= SHORTEST_WITH_TYPO && oneTypoFrom(typed);
	const isFound = foundBy(typed);
	return (word) => isFound(word) || (isClose && isClose(word));
};

/**
 * Makes `search(text)`, which lists, in their own order, the items that have a word starting with
 * each word of the text. Case, accents and `fillers` such as "restaurant" do not count. Where that
 * finds nothing, each word may have one typo.
 */
export const createTextIndex = (items, textsOf, fillers = []) => {
	const holders = new Map();
	const wordsByText = new Map();
	items.forEach((item, position) => {
		for (const text of textsOf(item)) {
			// "L'Olivé" is typed as "lolive" too.
			if (!wordsByText.has(text))
				wordsByText.set(text, new Set(wordsOf(`${text} ${text.replace(/['’´`.-]/g, "")}`)));
			for (const word of wordsByText.get(text)) {
				if (!holders.has(word)) holders.set(word, []);
				holders.get(word).push(position);
			}
		}
	});

	const passingAll = (tests) => {
		const passed = new Uint16Array(items.length);
		tests.forEach((matches, round) => {
			for (const [word, positions] of holders) {
				if (!matches(word)) continue;
				for (const position of positions) if (passed[position] === round) passed[position] += 1;
			}
		});
		return items.filter((_, position) => passed[position] === tests.length);
	};

	return (text) => {
		const typed = wordsOf(text);
		const meant = typed.filter((word) => !fillers.includes(word));
		// Alone, a filler may be the start of a name.
		const exact = passingAll((meant.length > 0 ? meant : typed).map(foundBy));
		return exact.length > 0 ? exact : passingAll(meant.map(nearlyFoundBy));
	};
};
