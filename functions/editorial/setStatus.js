import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { parse } from "../domain/validate.js";
import { editMenuAs } from "../menus/editMenu.js";
import { isEditor } from "../server/access.js";

/** A handler that lets an editor give a restaurant this status, once `check(menu)` has passed. */
export const setStatus = (status, check) => async (context, caller, data) => {
	const { restaurantId } = parse(restaurantIdSchema, data);
	await editMenuAs(context, caller, { restaurantId, may: isEditor, rebuild: true }, (menu) => {
		check?.(menu);
		return { ...menu, restaurant: { ...menu.restaurant, status } };
	});
	return { id: restaurantId, status };
};
