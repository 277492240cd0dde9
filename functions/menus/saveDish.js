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

		// A save sent twice finds its own work, which is no conflict.
		if (isDeepStrictEqual(dish, stored)) return menu;
		if (stored && stored.revision !== revision)
			throw new Refusal("edited-elsewhere", { revision: stored.revision }, "aborted");
		return withDish(menu, { ...dish, revision: dish.revision + 1 });
	});
	return { id: dishId, revision: requireDish(saved, dishId).revision };
}
