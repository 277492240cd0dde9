import { LANGUAGES } from "./codes.js";
import { dishFacts, readsStale } from "./publishedMenu.js";
import { foundBy, isHangul, wordsOf } from "./text.js";

export const DISH_PAGE_SIZE = 24;

const SHORTEST_KEY = 3;
const LONGEST_KEY = 12;

const beginningsOf = (word, shortest) => {
	const first = Math.min(shortest, word.length);
	const count = Math.min(word.length, LONGEST_KEY) - first + 1;
	return Array.from({ length: count }, (_, index) => word.slice(0, first + index));
};

// A Korean search may start at any syllable.
const keysOf = (word) =>
	isHangul(word)
		? [...word].flatMap((_, start) => beginningsOf(word.slice(start), 1))
		: beginningsOf(word, SHORTEST_KEY);

const nameWordsOf = ({ originalName, name }) =>
	wordsOf([originalName, ...Object.values(name)].join(" "));

/** The document that dish search queries: `words` holds every key that finds the dish. */
export const dishCardOf = (dish) => ({
	...dishFacts(dish),
	restaurantId: dish.restaurantId,
	name: dish.name,
	staleIn: LANGUAGES.filter((language) => readsStale("dish", dish, language)),
	words: [...new Set(nameWordsOf(dish).flatMap(keysOf))].sort(),
});

/** The one key to query by: the text's longest word. Null while it is too short to mean a dish. */
export const dishKeyOf = (text) => {
	const [longest] = wordsOf(text)
		.filter((word) => word.length >= SHORTEST_KEY || isHangul(word))
		.sort((a, b) => b.length - a.length);
	return longest?.slice(0, LONGEST_KEY) ?? null;
};

/** Whether a card found by that key answers the rest of the text too. */
export const dishMatches = (card, text) => {
	const words = nameWordsOf(card);
	return wordsOf(text).every((typed) => words.some(foundBy(typed)));
};
