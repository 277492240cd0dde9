import assert from "node:assert/strict";
import { test } from "node:test";
import { WriteBatch } from "firebase-admin/firestore";
import createProfile from "../../functions/accounts/createProfile.js";
import deleteAccount from "../../functions/accounts/deleteAccount.js";
import finishDeletions from "../../functions/accounts/finishDeletions.js";
import { addVenue } from "../support/bookings.js";
import { addUser, read } from "../support/fixtures.js";
import { assertRefused, createTestContext } from "../support/server.js";

const PERSONAL = ["managerNote", "userId", "guestName", "guestPhone", "note", "allergens"];

/** Two people who each manage, like and have booked a restaurant, 90 minutes before dinner. */
const setUp = async () => {
	const context = createTestContext();
	const user = await addUser(context, { roles: ["manager"], pushToken: "phone" });
	const { restaurantId, manager: other, ...venue } = await addVenue(context);
	await context.db.doc(`restaurants/${restaurantId}`).update({ managerIds: [user.uid, other.uid] });
	const book = (guest, date) => venue.book(guest, { date, note: "Window", allergens: ["nuts"] });
	const [past, tonight] = [await book(user, "2027-05-11"), await book(user, "2027-05-14")];
	await venue.decide(past, "declined", { reason: "Sorry, Ana: everything has nuts" });
	const kept = await book(other, "2027-05-14");
	for (const { uid } of [user, other])
		await context.db.doc(`favourites/${uid}_${restaurantId}`).set({ userId: uid, restaurantId });
	context.clock.set("2027-05-14T17:30:00Z");

	const assertErased = async () => {
		assert.equal(await read(context, `users/${user.uid}`), null);
		await assert.rejects(context.auth.getUser(user.uid), { code: "auth/user-not-found" });
		for (const { id } of [past, tonight]) {
			const left = (await context.db.doc(`bookings/${id}`).get()).data();
			assert.deepEqual(
				PERSONAL.filter((field) => field in left),
				[],
			);
		}
		const { status, changedBy } = await read(context, `bookings/${tonight.id}`);
		assert.deepEqual([status, changedBy], ["cancelled", "deletion"]);
		assert.deepEqual(await venue.taken(), { "21:00": 2 });
		assert.equal((await read(context, `bookings/${kept.id}`)).userId, other.uid);
		assert.deepEqual((await read(context, `restaurants/${restaurantId}`)).managerIds, [other.uid]);
		const { docs } = await context.db.collection("favourites").get();
		assert.deepEqual(
			docs.map((doc) => doc.get("userId")),
			[other.uid],
		);
	};
	return { context, user, book, assertErased };
};

/** Runs a deletion whose write number `step` fails. False where it needs fewer writes. */
const interrupt = async (mock, { context, user }, step) => {
	let writes = 0;
	for (const [owner, name] of [
		[context.db, "runTransaction"],
		[WriteBatch.prototype, "commit"],
		[context.auth, "deleteUser"],
	]) {
		const write = owner[name];
		mock.method(owner, name, function (...args) {
			writes += 1;
			return writes === step ? Promise.reject(new Error("Interrupted")) : write.apply(this, args);
		});
	}
	await deleteAccount(context, user).catch((error) => assert.equal(error.message, "Interrupted"));
	mock.reset();
	return writes >= step;
};

test("deletion removes the data and cancels a booking even inside two hours", async () => {
	const { context, user, book, assertErased } = await setUp();
	await assertRefused(deleteAccount(context, null), "sign-in-required");
	await deleteAccount(context, user);

	// The ID token is still valid.
	await assertRefused(createProfile(context, user), "sign-in-required");
	await assertRefused(book(user, "2027-05-20"), "sign-in-required");
	await deleteAccount(context, user);
	await assertErased();
});

test("interrupted at any write, it shuts the account out and finishes on retry", async (t) => {
	let step = 1;
	for (; ; step += 1) {
		const story = await setUp();
		if (!(await interrupt(t.mock, story, step))) break;
		if (step > 1) await assertRefused(story.book(story.user, "2027-05-20"), "sign-in-required");
		await deleteAccount(story.context, story.user);
		await story.assertErased();
	}
	assert.ok(step > 7, `only ${step - 1} writes were interrupted`);
});

test("the schedule finishes a deletion that nobody retries", async (t) => {
	const story = await setUp();
	await interrupt(t.mock, story, 2);
	await finishDeletions(story.context);
	await story.assertErased();
});

test("a profile that is being made while the account is deleted does not stay", async (t) => {
	const { context, user, assertErased } = await setUp();
	const getUsers = context.auth.getUsers.bind(context.auth);
	const overtaken = async (identifiers) => {
		const found = await getUsers(identifiers);
		await deleteAccount(context, user);
		return found;
	};
	t.mock.method(context.auth, "getUsers", overtaken, { times: 1 });
	await assertRefused(createProfile(context, user), "sign-in-required");
	await assertErased();
});

test("a booking that races the deletion is refused or cancelled", async () => {
	const { context, user, book, assertErased } = await setUp();
	const [booking] = await Promise.allSettled([
		book(user, "2027-05-20"),
		deleteAccount(context, user),
	]);
	if (booking.status === "rejected") assert.equal(booking.reason.reason, "sign-in-required");
	else assert.equal((await read(context, `bookings/${booking.value.id}`)).status, "cancelled");
	await assertErased();
});
