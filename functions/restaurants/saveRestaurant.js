import { seenRestaurantSchema } from "../domain/menuSchemas.js";
import { notAllowed, Refusal } from "../domain/Refusal.js";
import { profileSchema, restaurantSchema } from "../domain/restaurantSchemas.js";
import { withSpanish } from "../domain/translation.js";
import { parse } from "../domain/validate.js";
import { editMenuAs } from "../menus/editMenu.js";
import { revised } from "../menus/revised.js";
import { isEditor, isStaff } from "../server/access.js";

// For any other field, null is how a callable sends `undefined`, and must not erase anything.
const NULLABLE = ["phone", "placeRef"];

const refusal = () => new Refusal("restaurant-changed", {}, "aborted");

const unlessStale = (stored, next, seen) =>
	seen === null ? next : revised(stored, next, { field: "menuRevision", seen, refusal });

/** Saves the fields that were sent and keeps the rest. A field beyond the caller's role refuses all. */
export default async function saveRestaurant(context, caller, data) {
	const { restaurantId, revision } = parse(seenRestaurantSchema, data);
	const sent = Object.keys(data).filter(
		(name) =>
			!Object.hasOwn(seenRestaurantSchema.fields, name) &&
			(data[name] !== null || NULLABLE.includes(name)),
	);
	const fits = (schema) => sent.every((name) => Object.hasOwn(schema.fields, name));
	if (!fits(restaurantSchema)) throw notAllowed();
	const { description, ...fields } = parse(restaurantSchema.pick(sent), data);
	if (fields.phone === "") fields.phone = null;
	const may = fits(profileSchema) ? isStaff : isEditor;
	await editMenuAs(context, caller, { restaurantId, may }, (menu) => {
		const next = { ...withSpanish("restaurant", menu.restaurant, { description }), ...fields };
		return { ...menu, restaurant: unlessStale(menu.restaurant, next, revision) };
	});
	return { id: restaurantId };
}
