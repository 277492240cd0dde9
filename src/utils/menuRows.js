import { gapsOf, hidingGapsOf } from "../../functions/domain/completeness.js";
import { dishesIn } from "../../functions/domain/menu.js";

/** What keeps a dish from visitors: off a published menu, or its restaurant from being published. */
export const blockingGapsOf = (dish, isPublished) => (isPublished ? hidingGapsOf : gapsOf)(dish);

/** One list's rows: each `{section, count}`, followed by a `{dish}` for each of its dishes. */
export const rowsOf = (menu, { keepEmpty }) =>
	menu.sections.flatMap((section) => {
		const dishes = dishesIn(menu, section.id);
		if (dishes.length === 0 && !keepEmpty) return [];
		return [
			{ key: `section/${section.id}`, section, count: dishes.length },
			...dishes.map((dish) => ({ key: dish.id, dish })),
		];
	});
