import { keyOf } from "../files/cells.js";

const PRICE_AND_ALLERGENS = [
	"priceCents",
	"priceUnit",
	"portion",
	"allergens",
	"traces",
	"noListedAllergens",
];

/** The problem of a row whose `changes` to a stored dish may not be what its writer meant. */
export const doubtsAbout = ({ stored, fields, hasBlankIngredients }, { originalName, changes }) => {
	if (!stored) return [];
	const changed = (field) => changes.includes(field);

	// A dish typed over an exported row would inherit the old one's allergens, photo and translations.
	const isRenamed = keyOf(originalName) !== keyOf(stored.originalName);
	const hasOtherIngredients =
		changed("ingredients") || (hasBlankIngredients && stored.ingredients.length > 0);
	if (isRenamed && hasOtherIngredients) return [{ reason: "dish-replaced" }];

	if (fields.id !== stored.id && changed("section") && PRICE_AND_ALLERGENS.some(changed))
		return [{ reason: "dish-ambiguous" }];

	const showsUnit = fields.priceUnit || fields.minPersons > 1;
	if (changed("priceCents") && stored.priceUnit !== "dish" && !showsUnit)
		return [{ reason: "price-unit-missing" }];
	return [];
};
