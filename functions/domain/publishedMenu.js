import { sortedMasksOf } from "./allergens.js";
import { TARGET_LANGUAGES } from "./codes.js";
import { isShown } from "./completeness.js";
import { dishesIn } from "./menu.js";
import { textIn } from "./text.js";
import { statusOf, unitsOf, untranslatedItems } from "./translation.js";

export const publishedMenuId = (restaurantId, language) => `${restaurantId}_${language}`;

/** Whether a reader sees a stale translation: their own language's, or English standing in. */
export const readsStale = (kind, item, language) =>
	statusOf(kind, item, language) === "stale" ||
	unitsOf(kind, item, language).some(({ field, target }) => {
		const shown = target ? language : "en";
		// A half-translated language stays "missing", though the texts that it has can be outdated.
		return statusOf(kind, item, shown) === "stale" || field in (item.translatedFrom?.[shown] ?? {});
	});

/** What a dish shows in every language alike. */
export const dishFacts = (dish) => ({
	id: dish.id,
	originalName: dish.originalName,
	priceCents: dish.priceCents,
	priceUnit: dish.priceUnit,
	minPersons: dish.minPersons,
	// Firestore returns a map's keys in any order, and the same menu must give the same JSON.
	portion: dish.portion && { kind: dish.portion.kind, priceCents: dish.portion.priceCents },
	soldOutOn: dish.soldOutOn,
	photoUrl: dish.photoUrl,
	allergens: dish.allergens,
	traces: dish.traces,
	isLocalSpeciality: dish.isLocalSpeciality,
});

const dishIn = (dish, language) => ({
	...dishFacts(dish),
	name: textIn(dish.name, language) || dish.originalName,
	description: textIn(dish.description, language),
	ingredients: dish.ingredients.map((ingredient) => textIn(ingredient, language)),
	localNote: dish.isLocalSpeciality ? textIn(dish.localNote, language) : "",
	stale: readsStale("dish", dish, language),
});

/** An ordered menu's sections as a visitor reads them, with every fallback resolved. */
export const menuIn = (menu, language, shows = isShown) =>
	menu.sections
		.map((section) => ({
			id: section.id,
			title: textIn(section.title, language),
			stale: readsStale("section", section, language),
			dishes: dishesIn(menu, section.id)
				.filter(shows)
				.map((dish) => dishIn(dish, language)),
		}))
		.filter(({ dishes }) => dishes.length > 0);

/** The figures that lists need of a menu, kept on its restaurant. */
export const summaryOf = (menu) => {
	const shown = menu.dishes.filter(isShown);
	return {
		allergenMasks: sortedMasksOf(shown),
		photoUrl: shown[0]?.photoUrl ?? "",
		dishCount: menu.dishes.length,
		sectionCount: menu.sections.length,
		hiddenCount: menu.dishes.length - shown.length,
		untranslated: Object.fromEntries(
			TARGET_LANGUAGES.map((language) => [language, untranslatedItems(menu, language).length]),
		),
	};
};
