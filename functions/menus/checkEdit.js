import { LANGUAGES } from "../domain/codes.js";
import { GAP_REASONS, hidingGapsOf, isShown } from "../domain/completeness.js";
import { LIMITS } from "../domain/limits.js";
import { menuIn } from "../domain/publishedMenu.js";
import { Refusal } from "../domain/Refusal.js";

// Hidden dishes count, while allergens and "sold out" do not, so neither is refused for size. All
// fourteen on every dish add 55 KB, which still fits a document.
const bytesOf = (menu) => {
	const dishes = menu.dishes.map((dish) => ({
		...dish,
		allergens: [],
		traces: [],
		soldOutOn: null,
	}));
	return Math.max(
		...LANGUAGES.map((language) =>
			Buffer.byteLength(JSON.stringify(menuIn({ ...menu, dishes }, language, () => true))),
		),
	);
};

const checkLimits = (before, after) => {
	const outgrows = (measure, limit) => {
		const size = measure(after);
		return size > limit && size > measure(before);
	};
	if (outgrows(({ dishes }) => dishes.length, LIMITS.dishes)) throw new Refusal("too-many-dishes");
	if (outgrows(({ sections }) => sections.length, LIMITS.sections))
		throw new Refusal("too-many-sections");
	if (outgrows(bytesOf, LIMITS.menuBytes)) throw new Refusal("menu-too-large");
};

export const incompleteDish = (dish, gap) =>
	new Refusal(GAP_REASONS[gap], { dishName: dish.originalName, dishId: dish.id, gap });

/** Refuses an edit that passes a limit, or that would take a dish away from visitors unnoticed. */
export const checkEdit = (before, after) => {
	checkLimits(before, after);
	if (before.restaurant.status !== "published") return;
	const shown = new Set(before.dishes.filter(isShown).map(({ id }) => id));
	const lost = after.dishes.find((dish) => shown.has(dish.id) && !isShown(dish));
	if (lost) throw incompleteDish(lost, hidingGapsOf(lost)[0]);
};
