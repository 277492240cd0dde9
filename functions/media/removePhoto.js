import { photoUrlsOf } from "../domain/menu.js";
import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { Refusal } from "../domain/Refusal.js";
import { parse, textRule } from "../domain/validate.js";
import { readMenuIn } from "../menus/readMenu.js";
import { isStaff, requireAccess } from "../server/access.js";
import { deletePhoto, ownPhotos } from "./photoBytes.js";

const schema = restaurantIdSchema.shape({ url: textRule.required() });

/** Removes an upload that was never attached. An attached photo goes with the edit that drops it. */
export default async function removePhoto(context, caller, data) {
	const { restaurantId, url } = parse(schema, data);
	await requireAccess(context, caller, restaurantId, isStaff);
	return context.db.runTransaction(async (transaction) => {
		const menu = await readMenuIn(transaction, context.db, restaurantId);
		if (photoUrlsOf(menu).has(url)) throw new Refusal("photo-in-use");
		const removed = (await ownPhotos(transaction, context, restaurantId, [url])).has(url);
		if (removed) deletePhoto(transaction, context, url);
		return { removed };
	});
}
