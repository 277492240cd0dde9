import { isDeepStrictEqual } from "node:util";
import { cardOf, unpackCards } from "../domain/guideIndex.js";
import { toRecord } from "../domain/records.js";
import { commitOptimistically } from "../server/optimistic.js";
import { packShard, shardIdOf, shardRef, writeShard } from "./shards.js";

const publicCards = (snapshot) => {
	const restaurant = toRecord(snapshot);
	return restaurant?.status === "published" ? [cardOf(restaurant)] : [];
};

const rewriteIfBehind = (db, restaurantId) =>
	commitOptimistically(db, async () => {
		const [restaurant, shard] = await db.getAll(
			db.doc(`restaurants/${restaurantId}`),
			shardRef(db, shardIdOf(restaurantId)),
		);
		const stored = shard.get("json") ?? packShard([]);
		const others = unpackCards(stored).filter(({ id }) => id !== restaurantId);
		const json = packShard([...others, ...publicCards(restaurant)]);
		if (json === stored) return { result: false };
		return { result: true, write: (transaction) => writeShard(transaction, shard, json) };
	});

/** Brings a restaurant's card up to date with its stored state. */
export const refreshCard = async (context, restaurantId) => {
	// The restaurant is not locked and may have changed during the write, so look once more.
	if (await rewriteIfBehind(context.db, restaurantId)) await refreshCard(context, restaurantId);
};

/** Events repeat and arrive in any order, so one only says which restaurant to look at. */
export default async function onRestaurantWritten(context, { data, params }) {
	if (!isDeepStrictEqual(publicCards(data.before), publicCards(data.after)))
		await refreshCard(context, params.restaurantId);
}
