import { finishErasures } from "../bookings/eraseContacts.js";
import { rebuildLedgers } from "../bookings/rebuildLedgers.js";
import { SHARD_IDS } from "../domain/guideIndex.js";
import { rememberIngredients } from "../editorial/glossary.js";
import { editMenu } from "../menus/editMenu.js";
import { pagesOf } from "../server/pages.js";
import { refreshShard } from "./refreshCard.js";
import { cardsIn, shardIdOf, shardRef } from "./shards.js";

const OF_A_RESTAURANT = ["publishedMenus", "dishCards", "menuOutlines", "ledgers"];

/** The restaurants that have a card in a shard. One that cannot be read is thrown away. */
const idsIn = async (ref) => {
	const shard = await ref.get();
	try {
		return cardsIn(shard).map(({ id }) => id);
	} catch {
		await ref.delete();
		return [];
	}
};

/** Goes a shard at a time and locks no restaurant, so it fits a commit and holds up no edit. */
export const rebuildIndex = async ({ db }) => {
	const published = await db
		.collection("restaurants")
		.where("status", "==", "published")
		.select()
		.get();
	const due = new Map(SHARD_IDS.map((shardId) => [shardId, []]));
	for (const { id } of published.docs) due.get(shardIdOf(id)).push(id);
	for (const [shardId, ids] of due) {
		const listed = await idsIn(shardRef(db, shardId));
		await refreshShard(db, shardId, [...new Set([...ids, ...listed])]);
	}
};

const removeOrphans = async ({ db }, knownIds) => {
	for (const collection of OF_A_RESTAURANT) {
		for await (const page of pagesOf(db.collection(collection).select("restaurantId"))) {
			for (const doc of page.filter((each) => !knownIds.has(each.get("restaurantId")))) {
				// Its restaurant may have been added since the rebuild began.
				const restaurant = await db.doc(`restaurants/${doc.get("restaurantId")}`).get();
				if (!restaurant.exists) await doc.ref.delete();
			}
		}
	}
};

/**
 * Makes every derived document anew from the seven collections, and finishes the erasure of old
 * bookings. Safe while the app is in use.
 */
export const rebuildDerived = async (context) => {
	const ids = new Set();
	for await (const page of pagesOf(context.db.collection("restaurants").select())) {
		for (const { id } of page) {
			const { restaurant, dishes } = await editMenu(context, id, (menu) => menu, { rebuild: true });
			await rememberIngredients(
				context,
				dishes.flatMap(({ ingredients }) => ingredients),
			);
			await rebuildLedgers(context, restaurant);
			ids.add(id);
		}
	}
	await removeOrphans(context, ids);
	await rebuildIndex(context);
	await finishErasures(context);
	return { restaurants: ids.size };
};
