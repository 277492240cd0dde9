import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { test } from "node:test";
import sharp from "sharp";
import { photoIdOf } from "../../functions/domain/photo.js";
import { DAY } from "../../functions/domain/time.js";
import { readRendition } from "../../functions/media/photoBytes.js";
import removePhoto from "../../functions/media/removePhoto.js";
import uploadPhoto from "../../functions/media/uploadPhoto.js";
import deleteDish from "../../functions/menus/deleteDish.js";
import deleteSection from "../../functions/menus/deleteSection.js";
import saveRestaurant from "../../functions/restaurants/saveRestaurant.js";
import { addKitchen, plainImage } from "../support/kitchen.js";
import { assertRefused, createTestContext } from "../support/server.js";

const context = createTestContext();
const kitchen = await addKitchen(context);
const smallPng = await plainImage(8, 8).png().toBuffer();

const upload = async (file = smallPng, { call, manager } = kitchen, caller = manager) =>
	(await call(uploadPhoto, caller, { fileBase64: file.toString("base64"), uploadId: "picked" }))
		.url;

const uploadSeveral = (count, place) =>
	Promise.all(
		Array.from({ length: count }, async (_, n) =>
			upload(
				await plainImage(8, 9 + n)
					.png()
					.toBuffer(),
				place,
			),
		),
	);

const renditionsOf = (url) =>
	Promise.all(
		["small", "medium", "large"].map((size) => readRendition(context, photoIdOf(url), size)),
	);

const renditionCount = async (url) => (await renditionsOf(url)).filter(Boolean).length;

const daysLeft = async ({ restaurantId }) => {
	const { docs } = await context.db
		.collection("photos")
		.where("restaurantId", "==", restaurantId)
		.get();
	return docs
		.map((doc) => doc.get("discardAt"))
		.map((time) => time && (time.toMillis() - context.clock.now()) / DAY);
};

test("what is no JPEG or PNG, or is too large, is refused by name", async () => {
	const jpeg = await plainImage(600, 400).jpeg().toBuffer();
	for (const [file, reason] of [
		[Buffer.from("A text file named paella.jpg"), "photo-type"],
		[Buffer.alloc(0), "photo-type"],
		[Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), "photo-type"],
		[await plainImage(8, 8).gif().toBuffer(), "photo-type"],
		[jpeg.subarray(0, jpeg.length / 2), "photo-type"],
		[Buffer.concat([jpeg], 3 * 1024 * 1024), "photo-too-large"],
		[Buffer.concat([jpeg], 2 * 1024 * 1024), "photo-too-large"],
		[await plainImage(20_000, 20).png().toBuffer(), "photo-too-many-pixels"],
	]) {
		await assertRefused(upload(file), reason);
	}
});

test("a sideways phone photo comes out upright, at 1600 px, without its GPS data", async () => {
	// Stored with its top, the black band, at the left.
	const file = await plainImage(1600, 1000)
		.extend({ left: 400, background: "black" })
		.withMetadata({ orientation: 6 })
		.withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "41/1 23/1 0/1" } })
		.jpeg()
		.toBuffer();
	assert.ok((await sharp(file).metadata()).exif);

	const renditions = await renditionsOf(await upload(file));
	const facts = await Promise.all(renditions.map((bytes) => sharp(bytes).metadata()));
	assert.deepEqual(
		facts.map(({ width, height, exif }) => [width, height, exif]),
		[
			[360, 360, undefined],
			[450, 900, undefined],
			[800, 1600, undefined],
		],
	);
	const pixels = await sharp(renditions[2]).greyscale().raw().toBuffer();
	assert.deepEqual([pixels[799] < 20, pixels.at(-800) < 20], [true, false]);
});

test("even of pure noise, the list photo is at most 20 KB and the largest fits a document", async () => {
	const grain = { width: 360, height: 360, channels: 3 };
	const noise = createHash("shake256", { outputLength: 360 * 360 * 3 }).digest();
	const file = await sharp(noise, { raw: grain })
		.resize(1080, 1080, { kernel: "nearest" })
		.png()
		.toBuffer();
	const [small, , large] = await renditionsOf(await upload(file));
	assert.ok(small.length <= 20_000, `${small.length} bytes`);
	assert.ok(large.length <= 1_000_000, `${large.length} bytes`);
});

test("a photo belongs to one restaurant, on uploading, attaching and removing", async () => {
	const rival = await addKitchen(context);
	const url = await upload();
	await assertRefused(upload(smallPng, kitchen, rival.manager), "not-allowed");
	await assertRefused(kitchen.call(removePhoto, rival.manager, { url }), "not-allowed");
	const disguised = `https://example.test/photo/${photoIdOf(await upload(smallPng, rival))}`;
	for (const photoUrl of [url, disguised, "memory://photo"]) {
		await assertRefused(rival.save(rival.dishes[0], { photoUrl }), "photo-not-found");
		await assertRefused(
			rival.call(saveRestaurant, rival.manager, { photoUrls: [photoUrl] }),
			"photo-not-found",
		);
	}
	assert.deepEqual(await rival.call(removePhoto, rival.manager, { url }), { removed: false });
	assert.equal(await renditionCount(url), 3);
});

test("a photo is removed with its last use, and not before", async () => {
	const own = await addKitchen(context, [{}, {}]);
	const { call, save, manager, dishes } = own;
	const [first, second] = await uploadSeveral(2, own);
	const counts = () => Promise.all([first, second].map(renditionCount));
	await save(dishes[0], { photoUrl: first });
	await assertRefused(call(removePhoto, manager, { url: first }), "photo-in-use");
	await assertRefused(save(dishes[0], { photoUrl: second }), "edited-elsewhere");
	assert.deepEqual(await counts(), [3, 3]);

	await save(dishes[0], { photoUrl: second, revision: 1 });
	await call(saveRestaurant, manager, { photoUrls: [second] });
	await call(deleteDish, manager, { dishId: dishes[0].id });
	assert.deepEqual(await counts(), [0, 3]);
	await call(saveRestaurant, manager, { photoUrls: [] });
	assert.deepEqual(await counts(), [0, 0]);
});

test("an upload that was never attached can be removed, and then not attached", async () => {
	const url = await upload();
	assert.deepEqual(await kitchen.call(removePhoto, kitchen.manager, { url }), { removed: true });
	await assertRefused(kitchen.save(kitchen.dishes[0], { photoUrl: url }), "photo-not-found");
});

test("removing a photo while it is being attached never leaves a dish without its bytes", async () => {
	const own = await addKitchen(context);
	const url = await upload(smallPng, own);
	const [attached, removed] = await Promise.allSettled([
		own.save(own.dishes[0], { photoUrl: url }),
		own.call(removePhoto, own.manager, { url }),
	]);
	assert.notEqual(attached.status, removed.status);
	assert.equal(await renditionCount(url), attached.status === "fulfilled" ? 3 : 0);
});

test("an upload is due to be discarded in a week, until it is attached", async () => {
	const own = await addKitchen(context);
	const url = await upload(smallPng, own);
	assert.deepEqual(await daysLeft(own), [7, 7, 7]);
	await own.save(own.dishes[0], { photoUrl: url });
	assert.equal(await upload(smallPng, own), url);
	assert.deepEqual(await daysLeft(own), [undefined, undefined, undefined]);
});

test("an upload whose week is over cannot be attached, until it is sent again", async () => {
	const own = await addKitchen(context);
	const photoUrl = await upload(smallPng, own);
	context.clock.set(context.clock.now() + 7 * DAY);
	await context.db.doc(`photos/${photoIdOf(photoUrl)}_large`).delete();
	await assertRefused(own.save(own.dishes[0], { photoUrl }), "photo-not-found");
	await own.save(own.dishes[0], { photoUrl: await upload(smallPng, own) });
	assert.equal(await renditionCount(photoUrl), 3);
});

test("a picture picked twice is two photos, so taking one back leaves the other", async () => {
	const { call, manager } = kitchen;
	const fileBase64 = smallPng.toString("base64");
	for (const ids of [
		["first", "second"],
		[undefined, undefined],
	]) {
		const [discarded, kept] = await Promise.all(
			ids.map((uploadId) => call(uploadPhoto, manager, { fileBase64, uploadId })),
		);
		assert.deepEqual(await call(removePhoto, manager, discarded), { removed: true });
		assert.equal(await renditionCount(kept.url), 3);
	}
});

test("one dropped photo is deleted, and a section's are discarded and no longer served", async () => {
	const own = await addKitchen(context, Array(4).fill({}), { status: "draft" });
	const urls = await uploadSeveral(4, own);
	for (const [n, dish] of own.dishes.entries()) await own.save(dish, { photoUrl: urls[n] });
	await own.call(deleteDish, own.manager, { dishId: own.dishes[0].id });
	await own.call(deleteSection, own.manager, { sectionId: own.sections[0].id });
	assert.deepEqual(await Promise.all(urls.map(renditionCount)), [0, 0, 0, 0]);
	assert.deepEqual(await daysLeft(own), Array(9).fill(0));
	await assertRefused(
		own.call(saveRestaurant, own.manager, { photoUrls: [urls[1]] }),
		"photo-not-found",
	);
});
