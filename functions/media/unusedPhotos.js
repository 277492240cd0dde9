import * as logger from "firebase-functions/logger";
import { photoUrlsOf } from "../domain/menu.js";
import { withMenu } from "../menus/readMenu.js";
import { commitOptimistically, saveIfUnchanged } from "../server/optimistic.js";
import { deletePhoto, ownPhotos } from "./photoBytes.js";

// Firestore counts a deleted document towards the 10 MiB of a commit, and a photo can be 1.1 MB.
const PHOTOS_A_COMMIT = 8;
export const PHOTOS_BESIDE_AN_EDIT = 2;

/** Deletes those of a restaurant's photos that it does not use. Returns `{inUse, removed}`. */
export const removeUnused = (context, restaurantId, urls) => {
	const decide = async ({ menu, snapshot, reading }) => {
		const used = photoUrlsOf(menu);
		const unused = urls.filter((url) => !used.has(url));
		const own = await ownPhotos(reading, context, restaurantId, unused);
		// A new revision makes an edit that is attaching one of them just now look again.
		const write = (transaction) => {
			saveIfUnchanged(transaction, snapshot, { menuRevision: menu.restaurant.menuRevision + 1 });
			for (const url of own) deletePhoto(transaction, context, url);
		};
		const result = { inUse: unused.length < urls.length, removed: own.size > 0 };
		return { result, write: result.removed && write };
	};
	return commitOptimistically(context.db, () => withMenu(context, restaurantId, decide));
};

/** Deletes the photos that an edit dropped and had no room for. The edit stands if this fails. */
export const removeDropped = async (context, restaurantId, urls) => {
	try {
		for (let first = 0; first < urls.length; first += PHOTOS_A_COMMIT)
			await removeUnused(context, restaurantId, urls.slice(first, first + PHOTOS_A_COMMIT));
	} catch (error) {
		logger.error("Dropped photos were not deleted", error, { urls });
	}
};
