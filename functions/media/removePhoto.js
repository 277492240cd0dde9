import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { Refusal } from "../domain/Refusal.js";
import { parse, textRule } from "../domain/validate.js";
import { isStaff, requireAccess } from "../server/access.js";
import { removeUnused } from "./unusedPhotos.js";

const schema = restaurantIdSchema.shape({ url: textRule.required() });

/** Removes an upload that was never attached. An attached photo goes with the edit that drops it. */
export default async function removePhoto(context, caller, data) {
	const { restaurantId, url } = parse(schema, data);
	await requireAccess(context, caller, restaurantId, isStaff);
	const { inUse, removed } = await removeUnused(context, restaurantId, [url]);
	if (inUse) throw new Refusal("photo-in-use");
	return { removed };
}
