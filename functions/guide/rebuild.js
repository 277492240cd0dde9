import { cardOf, SHARD_IDS } from "../domain/guideIndex.js";
import { toRecord } from "../domain/records.js";
import { countCovers } from "../bookings/ledger.js";
import { rememberIngredients } from "../editorial/glossary.js";
import { editMenu } from "../menus/editMenu.js";
import { commitOptimistically, unchanged } from "../server/optimistic.js";
import { pagesOf } from "../server/pages.js";
import { packShard, shardIdOf, shardRef, writeShard } from "./shards.js";

export const rebuildIndex = ({ db }) =>
	db.runTransaction(async (transaction) => {
		const { docs } = await transaction.get(
			db.collection("restaurants").where("status", "==", "published"),
		);
		const shards = new Map(SHARD_IDS.map((shardId) => [shardId, []]));
		for (const doc of docs) shards.get(shardIdOf(doc.id)).push(cardOf(toRecord(doc)));
		for (const shard of await transaction.getAll(...SHARD_IDS.map((id) => shardRef(db, id))))
			writeShard(transaction, shard, packShard(shards.get(shard.id)));
	});

const recountLedger = (db, ref, restaurant) =>
	commitOptimistically(db, async () => {
		const ledger = await ref.get();
		const taken = await countCovers(db, restaurant, ledger.get("date"));
		return { write: (transaction) => transaction.update(ref, { taken }, unchanged(ledger)) };
	});

/** Makes every derived document anew from the seven collections. Safe while the app is in use. */
export const rebuildDerived = async (context) => {
	const { db } = context;
	const restaurants = new Map();
	for await (const page of pagesOf(db.collection("restaurants").select())) {
		for (const { id } of page) {
			const { restaurant, dishes } = await editMenu(context, id, (menu) => menu, { rebuild: true });
			await rememberIngredients(
				context,
				dishes.flatMap(({ ingredients }) => ingredients),
			);
			restaurants.set(id, restaurant);
		}
	}
	for (const collection of ["publishedMenus", "dishCards", "menuOutlines", "ledgers"]) {
		for await (const page of pagesOf(db.collection(collection).select("restaurantId"))) {
			for (const doc of page) {
				const restaurantRef = db.doc(`restaurants/${doc.get("restaurantId")}`);
				const restaurant = restaurants.get(restaurantRef.id) ?? toRecord(await restaurantRef.get());
				if (!restaurant) await doc.ref.delete();
				else if (collection === "ledgers") await recountLedger(db, doc.ref, restaurant);
			}
		}
	}
	await rebuildIndex(context);
	return { restaurants: restaurants.size };
};
