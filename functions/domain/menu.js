import { uniteAllergens } from "./allergens.js";
import { withDefaults } from "./records.js";
import { notFound } from "./Refusal.js";
import { withSpanish } from "./translation.js";

// A menu is `{restaurant, sections, dishes}`, as staff edit it. These functions return a new one.

const byPosition = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

export const dishesIn = (menu, sectionId) =>
	menu.dishes.filter((dish) => dish.sectionId === sectionId);

/** Sections by position, and dishes by section and position. */
export const inMenuOrder = (menu) => {
	const sections = [...menu.sections].sort(byPosition);
	return {
		...menu,
		sections,
		dishes: sections.flatMap(({ id }) => dishesIn(menu, id).sort(byPosition)),
	};
};

export const findById = (items, id) => items.find((item) => item.id === id);

const required = (item, reason) => {
	if (!item) throw notFound(reason);
	return item;
};

export const requireDish = (menu, id) => required(findById(menu.dishes, id), "dish-not-found");

const requireSection = (menu, id) => required(findById(menu.sections, id), "section-not-found");

const positionAfter = (items) => Math.max(-1, ...items.map(({ position }) => position)) + 1;

const put = (items, item) =>
	findById(items, item.id)
		? items.map((other) => (other.id === item.id ? item : other))
		: [...items, item];

export const withDish = (menu, dish) => ({ ...menu, dishes: put(menu.dishes, dish) });

/** Adds a section at the end, or renames it. `title` is Spanish. */
export const withSectionTitle = (menu, id, title) => {
	const section = findById(menu.sections, id) ?? {
		id,
		restaurantId: menu.restaurant.id,
		title: {},
		position: positionAfter(menu.sections),
	};
	return { ...menu, sections: put(menu.sections, withSpanish("section", section, { title })) };
};

/**
 * Adds or edits a dish. `fields` are a dish's own, with its texts and ingredients as plain Spanish;
 * what they leave out is kept. A dish new to its section goes last.
 */
export const withDishFields = (menu, id, fields) => {
	const { name, description, localNote, ingredients, ...plain } = fields;
	const before = findById(menu.dishes, id) ?? withDefaults("dishes", { id });
	const dish = {
		...withSpanish("dish", before, { name, description, localNote, ingredients }),
		...plain,
	};
	if (dish.sectionId !== before.sectionId) {
		dish.position = positionAfter(dishesIn(menu, requireSection(menu, dish.sectionId).id));
	}
	dish.allergens = uniteAllergens(dish.allergens);
	dish.traces = uniteAllergens(dish.traces).filter((code) => !dish.allergens.includes(code));
	if (dish.allergens.length > 0) dish.noListedAllergens = false;
	if (dish.priceUnit !== "person") dish.minPersons = null;
	return withDish(menu, dish);
};

const placedAt = (items, item, index) => {
	const others = items.filter(({ id }) => id !== item.id);
	others.splice(index, 0, item);
	return others.map((each, position) => ({ ...each, position }));
};

export const withSectionAt = (menu, id, index) => ({
	...menu,
	sections: placedAt(menu.sections, requireSection(menu, id), index),
});

export const withDishAt = (menu, id, sectionId, index) => {
	const dish = requireDish(menu, id);
	const revision = dish.revision + (dish.sectionId === sectionId ? 0 : 1);
	const placed = placedAt(
		dishesIn(menu, requireSection(menu, sectionId).id),
		{ ...dish, sectionId, revision },
		index,
	);
	return { ...menu, dishes: placed.reduce(put, menu.dishes) };
};

export const withoutDish = (menu, id) => ({
	...menu,
	dishes: menu.dishes.filter((dish) => dish.id !== id),
});

export const withoutSection = (menu, id) => ({
	...menu,
	sections: menu.sections.filter((section) => section.id !== id),
	dishes: menu.dishes.filter(({ sectionId }) => sectionId !== id),
});

export const photoUrlsOf = ({ restaurant, dishes }) =>
	new Set([...restaurant.photoUrls, ...dishes.map(({ photoUrl }) => photoUrl)].filter(Boolean));
