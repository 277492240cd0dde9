import { GAP_REASONS, hidingGapsOf, isShown } from "../domain/completeness.js";
import { LIMITS } from "../domain/limits.js";
import { Refusal } from "../domain/Refusal.js";
import { isTooLarge } from "./menuSize.js";
import { isPublished } from "./writeMenu.js";

const checkLimits = (before, after) => {
	const outgrows = (part) => after[part].length > Math.max(LIMITS[part], before[part].length);
	if (outgrows("dishes")) throw new Refusal("too-many-dishes");
	if (outgrows("sections")) throw new Refusal("too-many-sections");
	if (isTooLarge(before, after)) throw new Refusal("menu-too-large");
};

export const incompleteDish = (dish, gap) =>
	new Refusal(GAP_REASONS[gap], { dishName: dish.originalName, dishId: dish.id, gap });

/** Refuses an edit that passes a limit, or that would take a dish away from visitors unnoticed. */
export const checkEdit = (before, after) => {
	checkLimits(before, after);
	if (!isPublished(before)) return;
	const shown = new Set(before.dishes.filter(isShown).map(({ id }) => id));
	const lost = after.dishes.find((dish) => shown.has(dish.id) && !isShown(dish));
	if (lost) throw incompleteDish(lost, hidingGapsOf(lost)[0]);
	if (shown.size > 0 && !after.dishes.some(isShown)) throw new Refusal("last-dish");
};
