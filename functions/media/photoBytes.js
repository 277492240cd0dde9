import { createHash, randomUUID } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";
import { photoIdOf, RENDITIONS } from "../domain/photo.js";
import { DAY } from "../domain/time.js";
import { commitOptimistically, saveIfUnchanged } from "../server/optimistic.js";

const UNATTACHED_LIFE = 7 * DAY;
const WITHOUT_BYTES = { fieldMask: ["restaurantId", "discardAt"] };

/** How long a phone is kept waiting for a photo to be stored or read. */
export const STORAGE_TIMEOUT_MS = 20_000;

// The only module that knows where a photo's bytes are kept: one Firestore document a rendition.
const renditionRef = (db, photoId, size) => db.doc(`photos/${photoId}_${size}`);

/**
 * Stores a restaurant's photo, given as bytes by rendition, and returns its immutable URL. The same
 * photo with the same `uploadId` has the same URL, so an upload sent twice is stored once.
 */
export const storePhoto = (context, restaurantId, renditions, uploadId = randomUUID()) => {
	const { db, clock, photoBaseUrl } = context;
	const hash = createHash("sha256").update(`${restaurantId} ${uploadId} `).update(renditions.large);
	const photoId = hash.digest("hex").slice(0, 32);
	const sizes = Object.keys(renditions);
	const refs = sizes.map((size) => renditionRef(db, photoId, size));
	return commitOptimistically(db, async () => {
		const stored = await db.getAll(...refs, WITHOUT_BYTES);
		const isAttached = stored.some((doc) => doc.exists && !doc.get("discardAt"));
		const discardAt = new Date(clock.now() + UNATTACHED_LIFE);
		const write = (transaction) =>
			sizes.forEach((size, index) =>
				saveIfUnchanged(transaction, stored[index], {
					restaurantId,
					bytes: renditions[size],
					discardAt,
				}),
			);
		return { result: `${photoBaseUrl}/${photoId}`, write: !isAttached && write };
	});
};

// Firestore deletes a photo's renditions one by one, at some time after their `discardAt`.
const isDiscarded = (doc, clock) => doc.get("discardAt")?.toMillis() <= clock.now();

export const readRendition = async ({ db, clock }, photoId, size) => {
	const doc = await renditionRef(db, photoId, size).get();
	return isDiscarded(doc, clock) ? undefined : doc.get("bytes");
};

/** Those of the URLs that are stored photos of this restaurant, and not discarded. */
export const ownPhotos = async (transaction, { db, clock, photoBaseUrl }, restaurantId, urls) => {
	const ours = urls.filter((url) => url === `${photoBaseUrl}/${photoIdOf(url)}`);
	if (ours.length === 0) return new Set();
	const docs = await transaction.getAll(
		...ours.map((url) => renditionRef(db, photoIdOf(url), "small")),
		WITHOUT_BYTES,
	);
	const isOwn = (doc) => doc.get("restaurantId") === restaurantId && !isDiscarded(doc, clock);
	return new Set(ours.filter((_, index) => isOwn(docs[index])));
};

const refsOf = (db, url) =>
	Object.keys(RENDITIONS).map((size) => renditionRef(db, photoIdOf(url), size));

/** Firestore deletes a photo at its `discardAt`, unless it has been attached by then. */
export const keepPhoto = (transaction, { db }, url) => {
	for (const ref of refsOf(db, url)) transaction.update(ref, { discardAt: FieldValue.delete() });
};

export const deletePhoto = (transaction, { db }, url) => {
	for (const ref of refsOf(db, url)) transaction.delete(ref);
};

/**
 * Ends the photos that an edit drops. One alone is deleted. The bytes of several could overfill the
 * commit, so they are discarded: no longer served, and left for Firestore to delete.
 */
export const dropPhotos = (transaction, context, urls) => {
	if (urls.length === 1) return deletePhoto(transaction, context, urls[0]);
	const discardAt = new Date(context.clock.now());
	for (const ref of urls.flatMap((url) => refsOf(context.db, url)))
		transaction.update(ref, { discardAt });
};
