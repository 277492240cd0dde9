import { createHash } from "node:crypto";
import {
	MANIFEST_ID,
	packCards,
	SHARD_COUNT,
	SHARD_IDS,
	unpackCards,
} from "../domain/guideIndex.js";
import { saveIfUnchanged } from "../server/optimistic.js";

const digestOf = (text) => createHash("sha256").update(text).digest();

export const shardIdOf = (restaurantId) => SHARD_IDS[digestOf(restaurantId)[0] % SHARD_COUNT];

export const shardRef = (db, shardId) => db.doc(`guideIndex/${shardId}`);

export const packShard = (cards) => packCards(cards.toSorted((a, b) => (a.id < b.id ? -1 : 1)));

export const cardsIn = (shard) => unpackCards(shard.get("json") ?? packShard([]));

const versionOf = (json) => digestOf(json).toString("base64url", 0, 9);

/** Whether a shard holds this JSON, and the manifest says so. */
export const holds = (manifest, shard, json) =>
	shard.get("json") === json &&
	[shard.get("version"), manifest.get("versions")?.[shard.id]].every(
		(version) => version === versionOf(json),
	);

/** Replaces a shard as it was read, and in the manifest the version by which phones notice. */
export const writeShard = (transaction, shard, json) => {
	const version = versionOf(json);
	saveIfUnchanged(transaction, shard, { json, version });
	transaction.set(
		shard.ref.parent.doc(MANIFEST_ID),
		{ versions: { [shard.id]: version } },
		{ merge: true },
	);
};
