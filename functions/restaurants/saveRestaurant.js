import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { notAllowed } from "../domain/Refusal.js";
import { profileSchema, restaurantSchema } from "../domain/restaurantSchemas.js";
import { withSpanish } from "../domain/translation.js";
import { parse } from "../domain/validate.js";
import { editMenuAs } from "../menus/editMenu.js";
import { isEditor, isStaff } from "../server/access.js";

// For any other field, null is how a callable sends `undefined`, and must not erase anything.
const NULLABLE = ["phone", "placeRef"];

/** Saves the fields that were sent and keeps the rest. A field beyond the caller's role refuses all. */
export default async function saveRestaurant(context, caller, data) {
	const { restaurantId } = parse(restaurantIdSchema, data);
	const sent = Object.keys(data).filter(
		(name) => name !== "restaurantId" && (data[name] !== null || NULLABLE.includes(name)),
	);
	const fits = (schema) => sent.every((name) => Object.hasOwn(schema.fields, name));
	if (!fits(restaurantSchema)) throw notAllowed();
	const { description, ...fields } = parse(restaurantSchema.pick(sent), data);
	if (fields.phone === "") fields.phone = null;
	const may = fits(profileSchema) ? isStaff : isEditor;
	await editMenuAs(context, caller, { restaurantId, may }, (menu) => ({
		...menu,
		restaurant: { ...withSpanish("restaurant", menu.restaurant, { description }), ...fields },
	}));
	return { id: restaurantId };
}
