import { createHash } from "node:crypto";
import { MANIFEST_ID, packCards, SHARD_COUNT, SHARD_IDS } from "../domain/guideIndex.js";

const digestOf = (text) => createHash("sha256").update(text).digest();

export const shardIdOf = (restaurantId) => SHARD_IDS[digestOf(restaurantId)[0] % SHARD_COUNT];

export const packShard = (cards) => packCards(cards.toSorted((a, b) => (a.id < b.id ? -1 : 1)));

/** Stores a shard, and in the manifest the version by which phones tell that it changed. */
export const writeShard = (transaction, db, shardId, json) => {
	const version = digestOf(json).toString("base64url", 0, 9);
	transaction.set(db.doc(`guideIndex/${shardId}`), { json, version });
	transaction.set(
		db.doc(`guideIndex/${MANIFEST_ID}`),
		{ versions: { [shardId]: version } },
		{ merge: true },
	);
};
