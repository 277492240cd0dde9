import { TARGET_LANGUAGES } from "../../functions/domain/codes.js";
import { withDefaults } from "../../functions/domain/records.js";
import { unitsOf, withSpanish, withTranslation } from "../../functions/domain/translation.js";
import { DISHES, INGREDIENTS, SECTIONS } from "./content.js";

const PRICE_FACTORS = { 1: 0.8, 2: 1, 3: 1.3, 4: 1.8 };

const dishOf = ({ id, priceLevel }, slug, position, photoUrl) => {
	const { course, art, ingredients, priceCents, portion, ...fields } = DISHES[slug];
	const priced = (cents) => Math.round((cents * PRICE_FACTORS[priceLevel]) / 10) * 10;
	return withDefaults("dishes", {
		...fields,
		id: `${id}_${slug}`,
		sectionId: `${id}_${course}`,
		position,
		photoUrl,
		priceCents: priced(priceCents),
		portion: portion ? { ...portion, priceCents: priced(portion.priceCents) } : null,
		ingredients: ingredients.map((es) => ({ es, ...INGREDIENTS[es] })),
		noListedAllergens: fields.allergens.length === 0,
		isLocalSpeciality: Boolean(fields.localNote),
		translationStatus: Object.fromEntries(TARGET_LANGUAGES.map((language) => [language, "done"])),
	});
};

const untranslatedInto = (language) => (dish) => {
	const without = ({ [language]: _text, ...others }) => others;
	return {
		...dish,
		name: without(dish.name),
		description: without(dish.description),
		translationStatus: { ...dish.translationStatus, [language]: "missing" },
	};
};

// Its Spanish gained a sentence, which only the English has caught up with.
const reworded = (dish) => {
	const edited = withSpanish("dish", dish, {
		description: `${dish.description.es} Receta de la casa.`,
	});
	const entries = unitsOf("dish", edited, "en").map((unit) =>
		unit.field === "description" ? { ...unit, target: `${unit.target} A house recipe.` } : unit,
	);
	return withTranslation("dish", edited, "en", entries);
};

const withoutPhoto = (dish) => ({ ...dish, photoUrl: "" });

/** Work left for staff, by a dish's place in its menu. */
const UNFINISHED = {
	published: { 8: reworded, 10: untranslatedInto("ru"), 11: untranslatedInto("fr") },
	draft: { 2: withoutPhoto, 5: untranslatedInto("en") },
};

/** A sample restaurant's sections and dishes. `photoUrls` are in the order of its dishes. */
export const sampleMenu = (sample, photoUrls, { unfinished }) => {
	const dishes = sample.dishes.map((slug, position) => {
		const dish = dishOf(sample, slug, position, photoUrls[position]);
		return (unfinished && UNFINISHED[sample.status][position]?.(dish)) || dish;
	});
	const sections = Object.entries(SECTIONS)
		.map(([course, title], position) => ({
			id: `${sample.id}_${course}`,
			restaurantId: sample.id,
			title,
			position,
		}))
		.filter(({ id }) => dishes.some(({ sectionId }) => sectionId === id));
	return { sections, dishes };
};
