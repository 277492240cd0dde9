import { isDeepStrictEqual } from "node:util";
import { uniteAllergens } from "../../domain/allergens.js";
import { findById } from "../../domain/menu.js";

/** A dish as a sheet sees it: every field that a row can set, with its texts in Spanish. */
const sheetFieldsOf = (menu, dish) => ({
	section: findById(menu.sections, dish.sectionId).title.es ?? "",
	originalName: dish.originalName,
	name: dish.name.es ?? "",
	description: dish.description.es ?? "",
	priceCents: dish.priceCents,
	priceUnit: dish.priceUnit,
	minPersons: dish.minPersons,
	portion: dish.portion,
	ingredients: [...new Set(dish.ingredients.map(({ es }) => es))],
	allergens: uniteAllergens(dish.allergens),
	noListedAllergens: dish.noListedAllergens,
	traces: uniteAllergens(dish.traces),
});

/**
 * What an import makes of a dish. `before` holds the stored value of each field in `changes`. An
 * allergen that becomes a trace counts as removed; a trace that becomes an allergen does not.
 */
export const previewDish = (menu, stored, dish) => {
	const now = sheetFieldsOf(menu, dish);
	const was = stored ? sheetFieldsOf(menu, stored) : now;
	const changes = Object.keys(now).filter((field) => !isDeepStrictEqual(now[field], was[field]));
	const gone = (codes, ...lists) => codes.filter((code) => !lists.flat().includes(code));
	return {
		...now,
		status: stored ? (changes.length > 0 ? "changed" : "unchanged") : "added",
		changes,
		before: Object.fromEntries(changes.map((field) => [field, was[field]])),
		removedAllergens: gone(was.allergens, now.allergens),
		removedTraces: gone(was.traces, now.allergens, now.traces),
	};
};
