import { randomUUID } from "node:crypto";
import { LIMITS } from "../../domain/limits.js";
import { findById, withDish, withDishFields, withSectionTitle } from "../../domain/menu.js";
import { withDefaults } from "../../domain/records.js";
import { checkEdit } from "../../menus/checkEdit.js";
import { keyOf, oneLine } from "../files/cells.js";
import { problemsFrom } from "../problems.js";
import { noteProblems } from "./allergenNotes.js";
import { matchDishes } from "./matchDishes.js";
import { previewDish } from "./previewDish.js";
import { allergenFieldsAfter } from "./rowAllergens.js";
import { doubtsAbout } from "./rowDoubts.js";

const DEFAULT_SECTION = "Carta";

/** The row's section, added if it is new. A sheet's name moves no stored dish. */
const placed = (menu, { fields, heading, stored }) => {
	if (stored && !fields.section) return { menu, sectionId: stored.sectionId };
	const title = heading ?? DEFAULT_SECTION;
	const key = keyOf(title);
	const namesakes = menu.sections.filter((section) => keyOf(section.title.es) === key);
	const section = findById(namesakes, stored?.sectionId) ?? namesakes[0];
	if (section) return { menu, sectionId: section.id };
	const sectionId = randomUUID();
	return { menu: withSectionTitle(menu, sectionId, title), sectionId };
};

/** A stored text that a cell only spaces differently stays, so its translations stay done. */
const asStored = (text, ...stored) =>
	stored.find((each) => each && oneLine(each) === oneLine(text)) ?? text;

/** Only a row with the dish's id renames it: a chart in capitals merely refers to it. */
const namesAfter = (stored, { id, originalName, name }) => {
	if (!stored) return { originalName, name: name ?? originalName };
	const isSpanish = (text) => keyOf(text) === keyOf(stored.name.es);
	if (id !== stored.id)
		return { originalName: stored.originalName, name: isSpanish(name) ? undefined : name };
	const isRenamed = keyOf(originalName) !== keyOf(stored.originalName);
	const isSpanishName = isRenamed && !name && isSpanish(originalName);
	const nameFollows = isRenamed && stored.name.es === stored.originalName;
	return {
		originalName: isSpanishName ? stored.originalName : asStored(originalName, stored.originalName),
		name: name ? asStored(name, stored.name.es) : nameFollows ? originalName : undefined,
	};
};

const textsAfter = (stored, { description, ingredients }) => {
	const known = stored.ingredients.map(({ es }) => es);
	const inAnyCase = (text) => known.find((es) => es.toLowerCase() === text.toLowerCase()) ?? text;
	return {
		description: description && asStored(description, stored.description.es),
		ingredients: ingredients?.map((text) =>
			known.includes(text) ? text : inAnyCase(asStored(text, ...known)),
		),
	};
};

/** What would refuse this row: a limit that it passes, or a dish that visitors would lose. */
const refusalsOf = (before, after, { stored, fields }, dish) => {
	const passes = (list) => after[list].length > Math.max(LIMITS[list], before[list].length);
	const alone = (only) => ({ restaurant: before.restaurant, sections: [], dishes: [only] });
	if (dish.priceCents === undefined) return [{ reason: "price-missing" }];
	if (fields.minPersons > 1 && !dish.minPersons) return [{ reason: "minimum-needs-person" }];
	if (passes("dishes")) return [{ reason: "too-many-dishes" }];
	if (passes("sections")) return [{ reason: "too-many-sections" }];
	return stored ? problemsFrom(() => checkEdit(alone(stored), alone(dish))) : [];
};

const planRow = (before, row) => {
	const { id: _id, section: _section, ...fields } = row.fields;
	const base = row.stored ?? withDefaults("dishes", { id: randomUUID() });
	const { menu, sectionId } = placed(before, row);
	const after = withDishFields(menu, base.id, {
		...fields,
		...namesAfter(row.stored, row.fields),
		...textsAfter(base, fields),
		...allergenFieldsAfter(base, row.said),
		sectionId,
	});
	const dish = findById(after.dishes, base.id);
	const preview = previewDish(after, row.stored, dish);
	return {
		menu: withDish(after, { ...dish, revision: dish.revision + 1 }),
		dishId: dish.id,
		preview,
		problems: [
			...doubtsAbout(row, preview),
			...noteProblems(row.said.notes, dish),
			...refusalsOf(before, after, row, dish),
		],
	};
};

/** The rows that would mean another dish, or a new one, if the file were sent a second time. */
const unstableRows = (menu, rows, dishIds) =>
	matchDishes(menu, rows).filter(({ stored }, index) => stored?.id !== dishIds[index]);

const problemAt = ({ at, fields }, problem) => ({
	...at,
	dishName: fields.originalName ?? "",
	...problem,
});

/** The menu after a file's rows, and the preview of it. A row with a problem changes nothing. */
export const planMenu = (before, { rows, ...ignored }) => {
	let menu = before;
	const dishes = [];
	const dishIds = [];
	const problems = [];
	for (const row of matchDishes(before, rows)) {
		const planned = row.problems.length > 0 ? row : planRow(menu, row);
		problems.push(...planned.problems.map((problem) => problemAt(row, problem)));
		if (planned.problems.length > 0) continue;
		dishes.push({ ...row.at, ...planned.preview });
		dishIds.push(planned.dishId);
		if (planned.preview.status !== "unchanged") menu = planned.menu;
	}
	if (problems.length === 0 && menu !== before)
		for (const row of unstableRows(menu, rows, dishIds))
			problems.push(problemAt(row, { reason: "dish-ambiguous" }));
	return { menu, preview: { dishes, problems, ...ignored } };
};
