import { TARGET_LANGUAGES } from "./codes.js";
import { gapsOf } from "./completeness.js";
import { dishesIn } from "./menu.js";
import { statusOf } from "./translation.js";

// A menu's outline says which dishes need work, in menu order, so that only those are read. No
// query can: a dish without a status is "missing", and Firestore finds no absent field.
// Every edit sends it again, so a status is stored as its first letter.
const STATUSES = { m: "missing", s: "stale", d: "done" };

const rowOf = (dish) => [
	dish.id,
	TARGET_LANGUAGES.map((language) => statusOf("dish", dish, language)[0]).join(""),
	gapsOf(dish).length,
];

/** An ordered menu's document in `menuOutlines`. */
export const outlineOf = (menu) => ({
	restaurantId: menu.restaurant.id,
	json: JSON.stringify(menu.sections.map(({ id }) => [id, dishesIn(menu, id).map(rowOf)])),
});

/** An outline's dishes, each `{id, sectionId, position, translationStatus, isComplete}`. */
export const dishesOfOutline = ({ json }) =>
	JSON.parse(json).flatMap(([sectionId, rows]) =>
		rows.map(([id, letters, gaps], position) => ({
			id,
			sectionId,
			position,
			translationStatus: Object.fromEntries(
				TARGET_LANGUAGES.map((language, index) => [language, STATUSES[letters[index]]]),
			),
			isComplete: gaps === 0,
		})),
	);
