import { useMemo } from "react";
import { isHiddenBy } from "../../functions/domain/allergens.js";
import { createTextIndex } from "../../functions/domain/textIndex.js";
import { dishesOf } from "./useMenu";

const textsOf = (dish) => [dish.name, dish.originalName, ...dish.ingredients];

/**
 * All of a menu's `dishes`, and its `sections` with those that the search `text` (null when closed)
 * finds and the `allergens` leave.
 */
const useShownSections = (menu, text, allergens) => {
	const dishes = useMemo(() => (menu ? dishesOf(menu) : []), [menu]);
	const searching = text !== null;
	const search = useMemo(() => searching && createTextIndex(dishes, textsOf), [dishes, searching]);
	return useMemo(() => {
		const found = search ? search(text) : dishes;
		const shown = new Set(found.filter((dish) => !isHiddenBy(dish, allergens)));
		const all = menu?.sections.map((section) => ({
			...section,
			dishes: section.dishes.filter((dish) => shown.has(dish)),
		}));
		return {
			dishes,
			sections: all?.filter((section) => section.dishes.length > 0),
			hiddenCount: found.length - shown.size,
		};
	}, [menu, dishes, search, text, allergens]);
};

export default useShownSections;
