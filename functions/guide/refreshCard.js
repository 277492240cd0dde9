import { isDeepStrictEqual } from "node:util";
import { cardOf, unpackCards } from "../domain/guideIndex.js";
import { toRecord } from "../domain/records.js";
import { packShard, shardIdOf, writeShard } from "./shards.js";

const publicCards = (snapshot) => {
	const restaurant = toRecord(snapshot);
	return restaurant?.status === "published" ? [cardOf(restaurant)] : [];
};

/** Brings a restaurant's card up to date with its stored state. */
export const refreshCard = ({ db }, restaurantId) =>
	db.runTransaction(async (transaction) => {
		const shardId = shardIdOf(restaurantId);
		const [restaurant, shard] = await transaction.getAll(
			db.doc(`restaurants/${restaurantId}`),
			db.doc(`guideIndex/${shardId}`),
		);
		const stored = shard.get("json") ?? packShard([]);
		const others = unpackCards(stored).filter(({ id }) => id !== restaurantId);
		const json = packShard([...others, ...publicCards(restaurant)]);
		if (json !== stored) writeShard(transaction, db, shardId, json);
	});

/** Events repeat and arrive in any order, so one only says which restaurant to look at. */
export default async function onRestaurantWritten(context, { data, params }) {
	if (!isDeepStrictEqual(publicCards(data.before), publicCards(data.after)))
		await refreshCard(context, params.restaurantId);
}
