import { isDeepStrictEqual } from "node:util";
import { cardOf, MANIFEST_ID, SHARD_IDS } from "../domain/guideIndex.js";
import { toRecord } from "../domain/records.js";
import { commitOptimistically } from "../server/optimistic.js";
import { cardsIn, holds, packShard, shardIdOf, shardRef, writeShard } from "./shards.js";

const publicCards = (snapshot) => {
	const restaurant = toRecord(snapshot);
	return restaurant?.status === "published" ? [cardOf(restaurant)] : [];
};

const rewriteIfBehind = (db, shardId, restaurantIds) =>
	commitOptimistically(db, async () => {
		const [manifest, shard, ...restaurants] = await db.getAll(
			shardRef(db, MANIFEST_ID),
			shardRef(db, shardId),
			...restaurantIds.map((id) => db.doc(`restaurants/${id}`)),
		);
		const others = cardsIn(shard).filter(({ id }) => !restaurantIds.includes(id));
		const json = packShard([...others, ...restaurants.flatMap(publicCards)]);
		if (holds(manifest, shard, json)) return { result: false };

		// The first card brings all the shards, so that an index is the same however it came about.
		const unlisted = await Promise.all(
			SHARD_IDS.filter((id) => id !== shardId && !manifest.get("versions")?.[id]).map((id) =>
				shardRef(db, id).get(),
			),
		);
		const write = (transaction) => {
			writeShard(transaction, shard, json);
			for (const each of unlisted) writeShard(transaction, each, each.get("json") ?? packShard([]));
		};
		return { result: true, write };
	});

/** Brings the cards of these restaurants, all of one shard, up to date with their stored state. */
export const refreshShard = async (db, shardId, restaurantIds) => {
	// A restaurant is not locked and may have changed during the write, so look once more.
	if (await rewriteIfBehind(db, shardId, restaurantIds))
		await refreshShard(db, shardId, restaurantIds);
};

export const refreshCard = ({ db }, restaurantId) =>
	refreshShard(db, shardIdOf(restaurantId), [restaurantId]);

/** Events repeat and arrive in any order, so one only says which restaurant to look at. */
export default async function onRestaurantWritten(context, { data, params }) {
	if (!isDeepStrictEqual(publicCards(data.before), publicCards(data.after)))
		await refreshCard(context, params.restaurantId);
}
