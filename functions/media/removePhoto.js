import { photoUrlsOf } from "../domain/menu.js";
import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { Refusal } from "../domain/Refusal.js";
import { parse, textRule } from "../domain/validate.js";
import { withMenu } from "../menus/readMenu.js";
import { isStaff, requireAccess } from "../server/access.js";
import { commitOptimistically, saveIfUnchanged } from "../server/optimistic.js";
import { deletePhoto, ownPhotos } from "./photoBytes.js";

const schema = restaurantIdSchema.shape({ url: textRule.required() });

/** Removes an upload that was never attached. An attached photo goes with the edit that drops it. */
export default async function removePhoto(context, caller, data) {
	const { restaurantId, url } = parse(schema, data);
	await requireAccess(context, caller, restaurantId, isStaff);
	const decide = async ({ menu, snapshot, reading }) => {
		if (photoUrlsOf(menu).has(url)) throw new Refusal("photo-in-use");
		const removed = (await ownPhotos(reading, context, restaurantId, [url])).has(url);
		// A new revision makes an edit that is attaching it just now look again.
		const write = (transaction) => {
			saveIfUnchanged(transaction, snapshot, { menuRevision: menu.restaurant.menuRevision + 1 });
			deletePhoto(transaction, context, url);
		};
		return { result: { removed }, write: removed && write };
	};
	return commitOptimistically(context.db, () => withMenu(context, restaurantId, decide));
}
