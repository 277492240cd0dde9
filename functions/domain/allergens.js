import { ALLERGENS } from "./codes.js";

/** The allergens of any of the lists, once each, in the order of the EU's list. */
export const uniteAllergens = (...lists) =>
	ALLERGENS.filter((code) => lists.some((list) => list.includes(code)));

export const maskOf = (allergens) =>
	ALLERGENS.reduce((mask, code, bit) => (allergens.includes(code) ? mask | (1 << bit) : mask), 0);

/** What the filter looks at: what a dish contains and what it may contain. */
const dishMask = ({ allergens, traces = [] }) => maskOf(allergens) | maskOf(traces);

export const isHiddenBy = (dish, chosen) => (dishMask(dish) & maskOf(chosen)) !== 0;

/** How many of a menu's dishes, given as masks, the chosen allergens leave. */
export const countWithout = (dishMasks, chosen) => {
	const avoided = maskOf(chosen);
	return dishMasks.filter((mask) => (mask & avoided) === 0).length;
};

export const sortedMasksOf = (dishes) => dishes.map(dishMask).sort((a, b) => a - b);
