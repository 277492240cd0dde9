import { randomBytes } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";
import { photoIdOf, RENDITIONS } from "../domain/photo.js";
import { DAY } from "../domain/time.js";

const UNATTACHED_LIFE = 7 * DAY;

// The only module that knows where a photo's bytes are kept: one Firestore document a rendition.
const renditionRef = (db, photoId, size) => db.doc(`photos/${photoId}_${size}`);

/** Stores a restaurant's photo, given as bytes by rendition, and returns its immutable URL. */
export const storePhoto = async ({ db, clock, photoBaseUrl }, restaurantId, renditions) => {
	const photoId = randomBytes(16).toString("hex");
	const batch = db.batch();
	for (const [size, bytes] of Object.entries(renditions)) {
		batch.create(renditionRef(db, photoId, size), {
			restaurantId,
			bytes,
			discardAt: new Date(clock.now() + UNATTACHED_LIFE),
		});
	}
	await batch.commit();
	return `${photoBaseUrl}/${photoId}`;
};

export const readRendition = async ({ db }, photoId, size) =>
	(await renditionRef(db, photoId, size).get()).get("bytes");

/** Those of the URLs that are stored photos of this restaurant. */
export const ownPhotos = async (transaction, { db, photoBaseUrl }, restaurantId, urls) => {
	const ours = urls.filter((url) => url === `${photoBaseUrl}/${photoIdOf(url)}`);
	if (ours.length === 0) return new Set();
	const docs = await transaction.getAll(
		...ours.map((url) => renditionRef(db, photoIdOf(url), "small")),
		{ fieldMask: ["restaurantId"] },
	);
	return new Set(ours.filter((_, index) => docs[index].get("restaurantId") === restaurantId));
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
