import { isDeepStrictEqual } from "node:util";
import { findById, requireDish, withDish, withDishFields } from "../domain/menu.js";
import { saveDishSchema } from "../domain/menuSchemas.js";
import { notAllowed, Refusal } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { isEditor, isStaff } from "../server/access.js";
import { editMenuAs } from "./editMenu.js";

export default async function saveDish(context, caller, data) {
	const { restaurantId, dishId, revision, ...fields } = parse(saveDishSchema, data);
	const saved = await editMenuAs(context, caller, { restaurantId, may: isStaff }, (menu, user) => {
		if (("isLocalSpeciality" in fields || "localNote" in fields) && !isEditor(user))
			throw notAllowed();
		const stored = revision === null ? findById(menu.dishes, dishId) : requireDish(menu, dishId);
		const dish = requireDish(withDishFields(menu, dishId, fields), dishId);

		if (stored && stored.revision !== revision) {
			// A save sent twice finds its own work, which is no conflict.
			if (isDeepStrictEqual(dish, stored)) return menu;
			throw new Refusal("edited-elsewhere", { revision: stored.revision }, "aborted");
		}
		// Even a save that changes nothing takes a revision, so no stalled one can land on top of it.
		return withDish(menu, { ...dish, revision: dish.revision + 1 });
	});
	return { id: dishId, revision: requireDish(saved, dishId).revision };
}
