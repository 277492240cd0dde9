import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { deleteApp, getApps, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from "firebase/auth";
import { getFunctions, httpsCallableFromURL } from "firebase/functions";
import { EMULATOR_PORTS, FUNCTIONS_URL, LOOPBACK, PROJECT_ID } from "../../dev/addresses.js";
import { createEmulatorContext } from "../../dev/emulatorContext.js";
import { unpackCards } from "../../functions/domain/guideIndex.js";
import { addDays, DAY, instantOf, madridDate } from "../../functions/domain/time.js";
import { shardIdOf } from "../../functions/guide/shards.js";
import { addUser, read, uniqueId } from "../support/fixtures.js";
import { addKitchen, formOf, plainImage } from "../support/kitchen.js";

// These go over HTTP, as the app does, to the one project whose functions run. It is shared.
const context = createEmulatorContext();
const kitchen = await addKitchen(context, [{ originalName: "Fideuà", photoUrl: "" }], {
	status: "draft",
	covers: 2,
});
const { restaurantId } = kitchen;
after(() => Promise.all(getApps().map(deleteApp)));

const clientOf = async (user) => {
	const app = initializeApp({ projectId: PROJECT_ID, apiKey: "test" }, uniqueId());
	connectAuthEmulator(getAuth(app), `http://${LOOPBACK}:${EMULATOR_PORTS.auth}`, {
		disableWarnings: true,
	});
	if (user) await signInWithEmailAndPassword(getAuth(app), user.email, user.password);
	return async (name, data) =>
		(await httpsCallableFromURL(getFunctions(app), `${FUNCTIONS_URL}/${name}`)(data)).data;
};
const [anyone, guest, manager, editor] = await Promise.all(
	[null, await addUser(context), kitchen.manager, kitchen.editor].map(clientOf),
);

const assertIndexedAs = async (name) => {
	const indexedName = async () => {
		const shard = await read(context, `guideIndex/${shardIdOf(restaurantId)}`);
		return unpackCards(shard?.json ?? "[]").find(({ id }) => id === restaurantId)?.name;
	};
	for (let tries = 0; tries < 600 && (await indexedName()) !== name; tries += 1) await pause(100);
	assert.equal(await indexedName(), name);
};

test("a refusal is an HttpsError whose details give the reason and the dish", async () => {
	await assert.rejects(editor("publishRestaurant", { restaurantId }), {
		code: "functions/failed-precondition",
		details: {
			reason: "dish-needs-photo",
			dishName: "Fideuà",
			dishId: kitchen.dishes[0].id,
			gap: "photo",
		},
	});
	await assert.rejects(manager("publishRestaurant", { restaurantId }), {
		code: "functions/permission-denied",
		details: { reason: "not-allowed" },
	});
	await assert.rejects(anyone("createBooking", kitchen.request()), {
		code: "functions/unauthenticated",
		details: { reason: "sign-in-required" },
	});
	await assert.rejects(guest("createBooking", kitchen.request({ date: "2027-02-30" })), {
		code: "functions/invalid-argument",
		details: { reason: "date-invalid", field: "date" },
	});
});

test("an uploaded photo is served at an immutable URL, and an unknown one is not", async () => {
	const fileBase64 = (await plainImage(1200, 800).jpeg().toBuffer()).toString("base64");
	const { url } = await manager("uploadPhoto", { restaurantId, fileBase64 });
	await manager("saveDish", { ...formOf(kitchen.dishes[0]), photoUrl: url, localNote: undefined });

	const [large, small] = [await fetch(url), await fetch(`${url}?size=small`)];
	assert.equal(small.headers.get("content-type"), "image/webp");
	assert.match(small.headers.get("cache-control"), /immutable/);
	assert.ok((await small.blob()).size < (await large.blob()).size);
	for (const unknown of [`${url}?size=huge`, `${url}0`, url.replace(/\w{32}$/, "0".repeat(32))])
		assert.equal((await fetch(unknown)).status, 404);
});

test("publishing, and then a direct edit, reach the guide index by its trigger", async () => {
	assert.deepEqual(await editor("publishRestaurant", { restaurantId }), {
		id: restaurantId,
		status: "published",
	});
	await assertIndexedAs(kitchen.restaurant.name);
	await context.db.doc(`restaurants/${restaurantId}`).update({ name: "Can Nou" });
	await assertIndexedAs("Can Nou");
});

test("a table is offered, booked, confirmed and cancelled", async () => {
	const date = addDays(madridDate(context.clock.now()), 30);
	const slotTime = new Date(instantOf(date, "21:00")).toISOString();
	assert.deepEqual(await anyone("getAvailability", { restaurantId, date, partySize: 2 }), {
		times: [{ time: "21:00", slotTime }],
	});

	const { id, ...receipt } = await guest("createBooking", kitchen.request({ date }));
	assert.deepEqual(receipt, { status: "pending", slotTime });
	await assert.rejects(editor("createBooking", kitchen.request({ date })), {
		details: { reason: "slot-taken" },
	});
	assert.deepEqual(await manager("setBookingStatus", { bookingId: id, status: "confirmed" }), {
		id,
		status: "confirmed",
	});
	assert.deepEqual(await guest("cancelBooking", { bookingId: id }), { id, status: "cancelled" });
});

test("the scheduled function completes yesterday's meal", async () => {
	const [id] = await kitchen.store({ slotTime: context.clock.now() - DAY });
	assert.ok((await fetch(`${FUNCTIONS_URL}/sweepBookings-0`, { method: "POST" })).ok);
	assert.equal((await read(context, `bookings/${id}`)).status, "completed");
});

test("unpublishing takes the restaurant out of the guide index", async () => {
	await editor("unpublishRestaurant", { restaurantId });
	await assertIndexedAs(undefined);
});
