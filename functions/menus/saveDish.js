import { findById, requireDish, withDish, withDishFields } from "../domain/menu.js";
import { saveDishSchema } from "../domain/menuSchemas.js";
import { notAllowed, Refusal } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { isEditor, isStaff } from "../server/access.js";
import { editMenuAs } from "./editMenu.js";
import { revised } from "./revised.js";

export default async function saveDish(context, caller, data) {
	const { restaurantId, dishId, revision, ...fields } = parse(saveDishSchema, data);
	const saved = await editMenuAs(context, caller, { restaurantId, may: isStaff }, (menu, user) => {
		if (("isLocalSpeciality" in fields || "localNote" in fields) && !isEditor(user))
			throw notAllowed();
		const stored = revision === null ? findById(menu.dishes, dishId) : requireDish(menu, dishId);
		const dish = requireDish(withDishFields(menu, dishId, fields), dishId);
		const refusal = () => new Refusal("edited-elsewhere", { revision: stored.revision }, "aborted");
		return withDish(menu, revised(stored, dish, { field: "revision", seen: revision, refusal }));
	});
	return { id: dishId, revision: requireDish(saved, dishId).revision };
}
