import { PRICE_LEVELS } from "./codes.js";
import { metresBetween } from "./geo.js";
import { runningShift, serviceMoments } from "./hours.js";
import { MOST_DISJUNCTIONS } from "./limits.js";
import { normalise } from "./text.js";
import { createTextIndex } from "./textIndex.js";

export const NO_FILTERS = {
	text: "",
	minPrice: PRICE_LEVELS[0],
	maxPrice: PRICE_LEVELS.at(-1),
	cuisines: [],
	mood: null,
	collection: null,
	near: false,
	openNow: false,
};

export const NEAR = { metres: 1500, widerMetres: 3000, enough: 5 };

/** Cards made ready for finding: in name order, by id, and searchable by `textsOf(card)`. */
export const createCatalogue = (unsorted, textsOf, fillers) => {
	const cards = unsorted
		.map((card) => [`${normalise(card.name)}\n${card.id}`, card])
		.sort(([a], [b]) => (a < b ? -1 : 1))
		.map(([, card]) => card);
	let search;
	const prepareSearch = () => (search ??= createTextIndex(cards, textsOf, fillers));
	return {
		cards,
		byId: new Map(cards.map((card) => [card.id, card])),
		prepareSearch,
		search: (text) => (text ? prepareSearch()(text) : cards),
	};
};

/**
 * The `where` clauses for as much of the filters as one query can hold. Firestore allows a single
 * array filter; `findRestaurants` applies the rest to what comes back.
 */
export const whereClausesOf = ({ minPrice, maxPrice, cuisines, mood, collection }) => {
	const levels = PRICE_LEVELS.filter((level) => minPrice <= level && level <= maxPrice);
	const byPrice =
		levels.length < PRICE_LEVELS.length && levels.length * cuisines.length <= MOST_DISJUNCTIONS;
	const byList =
		(cuisines.length > 0 && ["cuisines", "array-contains-any", cuisines]) ||
		(mood && ["moods", "array-contains", mood]) ||
		(collection && ["collections", "array-contains", collection]);
	return [["status", "==", "published"], byPrice && ["priceLevel", "in", levels], byList].filter(
		Boolean,
	);
};

const matchedCuisines = (card, cuisines) =>
	cuisines.reduce((count, code) => count + card.cuisines.includes(code), 0);

/** The cards that pass every filter but `near`, in name order. */
export const filterCards = (
	catalogue,
	{ text, minPrice, maxPrice, cuisines, mood, collection, openNow },
	now,
) => {
	const moments = openNow && serviceMoments(now);
	return catalogue
		.search(text)
		.filter(
			(card) =>
				minPrice <= card.priceLevel &&
				card.priceLevel <= maxPrice &&
				(cuisines.length === 0 || matchedCuisines(card, cuisines) > 0) &&
				(!mood || card.moods.includes(mood)) &&
				(!collection || card.collections.includes(collection)) &&
				(!openNow || runningShift(card, moments)),
		);
};

const nearby = (results) => {
	const within = (radius) => ({
		radius,
		results: results.filter(({ metres }) => metres !== null && metres <= radius),
	});
	const close = within(NEAR.metres);
	return close.results.length >= NEAR.enough ? close : within(NEAR.widerMetres);
};

// Every result passes every filter, so only its matched cuisines set it apart. The sort is stable,
// which leaves ties in name order.
const ORDERS = {
	relevance: (a, b) => b.score - a.score || a.metres - b.metres,
	distance: (a, b) => a.metres - b.metres,
};

/** `{results: [{card, metres}], radius}`. `metres` is null without an `origin`. */
export const findRestaurants = (
	catalogue,
	filters,
	{ origin = null, now, sort = "relevance" } = {},
) => {
	const results = filterCards(catalogue, filters, now).map((card) => ({
		card,
		score: matchedCuisines(card, filters.cuisines),
		metres: origin && metresBetween(origin, card),
	}));
	const found = filters.near ? nearby(results) : { results, radius: null };
	found.results.sort(ORDERS[sort]);
	return found;
};
