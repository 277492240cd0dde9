import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { parse } from "../domain/validate.js";
import { editMenuAs } from "../menus/editMenu.js";
import { isEditor } from "../server/access.js";

/** Lets an editor give a restaurant this status, once `check(menu)` has passed, and returns it. */
export const setStatus = async (context, caller, data, status, check) => {
	const { restaurantId } = parse(restaurantIdSchema, data);
	const access = { restaurantId, may: isEditor, rebuild: true };
	const { restaurant } = await editMenuAs(context, caller, access, (menu) => {
		check?.(menu);
		return { ...menu, restaurant: { ...menu.restaurant, status } };
	});
	return restaurant;
};
