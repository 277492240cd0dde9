import { statusOf } from "./translation.js";

export const hasAllergenDeclaration = (dish) => dish.allergens.length > 0 || dish.noListedAllergens;

const CHECKS = {
	photo: (dish) => Boolean(dish.photoUrl),
	ingredients: (dish) => dish.ingredients.length > 0,
	allergens: hasAllergenDeclaration,
	english: (dish) => statusOf("dish", dish, "en") === "done",
};

export const GAPS = Object.keys(CHECKS);

/** What a dish lacks before its restaurant can be published. */
export const gapsOf = (dish) => GAPS.filter((gap) => !CHECKS[gap](dish));

/** What keeps a dish off a published menu. Stale English does not. */
export const hidingGapsOf = (dish) =>
	gapsOf(dish).filter((gap) => gap !== "english" || statusOf("dish", dish, "en") !== "stale");

export const isShown = (dish) => hidingGapsOf(dish).length === 0;

export const GAP_REASONS = {
	photo: "dish-needs-photo",
	ingredients: "dish-needs-ingredients",
	allergens: "dish-needs-allergens",
	english: "dish-needs-english",
};
