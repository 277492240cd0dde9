import { LANGUAGES, TARGET_LANGUAGES } from "../../functions/domain/codes.js";
import { withDefaults } from "../../functions/domain/records.js";
import { unitsOf } from "../../functions/domain/translation.js";
import { editMenu } from "../../functions/menus/editMenu.js";
import { uniqueId } from "./fixtures.js";

/** A one-pixel picture that needs no server. */
export const INLINE_PHOTO =
	"data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 1 1'%3E%3Cpath d='M0 0h1v1H0z' fill='tan'/%3E%3C/svg%3E";

/** A LocalizedText whose translations are "<Spanish> (<language>)", except those given. */
export const localized = (es, translations) => ({
	...Object.fromEntries(LANGUAGES.map((language) => [language, `${es} (${language})`])),
	es,
	...translations,
});

export const statuses = (status, except) => ({
	...Object.fromEntries(TARGET_LANGUAGES.map((language) => [language, status])),
	...except,
});

/** A complete dish, done in every language. */
export const aDish = ({ originalName = `Plat ${uniqueId()}`, ...fields } = {}) =>
	withDefaults("dishes", {
		id: `dish-${uniqueId()}`,
		originalName,
		name: localized(originalName),
		description: localized("Hecho en casa."),
		priceCents: 950,
		ingredients: [localized("aceite de oliva")],
		noListedAllergens: !fields.allergens?.length,
		photoUrl: INLINE_PHOTO,
		position: 0,
		translationStatus: statuses("done"),
		...fields,
	});

/** An unstored menu of one section, holding `aDish(fields)` for each of `dishes`. */
export const aMenu = (dishes, title = localized("Entrantes")) => ({
	restaurant: withDefaults("restaurants", { id: "restaurant" }),
	sections: [{ id: "section", title, position: 0 }],
	dishes: dishes.map((fields, position) => aDish({ ...fields, sectionId: "section", position })),
});

/** Translations of all of an item's Spanish, as "<Spanish> [<language>]". */
export const entriesFor = (kind, item, language) =>
	unitsOf(kind, item, language).map(({ field, source }) => ({
		field,
		source,
		target: `${source} [${language}]`,
	}));

/** Adds a section holding `aDish(fields)` for each of `dishes`, and returns the whole menu. */
export const addSection = (
	context,
	restaurantId,
	dishes,
	title = localized("Entrantes", { en: "Starters" }),
) => {
	const sectionId = `section-${uniqueId()}`;
	return editMenu({ ...context, trustsPhoto: () => true }, restaurantId, (menu) => ({
		...menu,
		sections: [
			...menu.sections,
			{ id: sectionId, restaurantId, title, position: menu.sections.length },
		],
		dishes: [
			...menu.dishes,
			...dishes.map((fields, position) => aDish({ ...fields, sectionId, position })),
		],
	}));
};

/** The dishes that visitors read in a language, or null where no menu is published. */
export const publishedDishes = async ({ db }, restaurantId, language) => {
	const json = (await db.doc(`publishedMenus/${restaurantId}_${language}`).get()).get("json");
	return json ? JSON.parse(json).sections.flatMap(({ dishes }) => dishes) : null;
};
