import assert from "node:assert/strict";
import { test } from "node:test";
import { eraseAccount } from "../../functions/accounts/erase.js";
import sweepBookings from "../../functions/bookings/sweepBookings.js";
import { DAY } from "../../functions/domain/time.js";
import { rebuildDerived } from "../../functions/guide/rebuild.js";
import { addVenue } from "../support/bookings.js";
import { addUser } from "../support/fixtures.js";
import { createTestContext } from "../support/server.js";

const IN_APP = { userId: "guest", guestName: "Anna" };
const BY_PHONE = { byPhone: true, guestName: "Pere" };
const MESSAGE = { managerNote: "We cannot cook without nuts" };
const CONTACT = { ...MESSAGE, guestPhone: "+34612345678", note: "Terrace", allergens: ["nuts"] };

/** Each case is a booking's age in days, its personal fields, and those that `erase` must leave. */
const assertLeaves = async (erase, cases) => {
	const context = createTestContext();
	const refs = await Promise.all(
		cases.map(([days, fields]) =>
			context.db.collection("bookings").add({
				...fields,
				status: "declined",
				slotTime: new Date(context.clock.now() - days * DAY),
			}),
		),
	);
	await erase(context);
	for (const [index, doc] of (await context.db.getAll(...refs)).entries()) {
		const { slotTime, ...left } = doc.data();
		assert.deepEqual(left, { ...cases[index][2], status: "declined" });
	}
};

test("after 30 days the sweep erases the manager's message, and the name of a guest who phoned", () =>
	assertLeaves(sweepBookings, [
		[30, { ...IN_APP, ...CONTACT }, IN_APP],
		[30, { ...BY_PHONE, ...CONTACT }, { byPhone: true }],
		[29, { ...BY_PHONE, ...CONTACT }, { ...BY_PHONE, ...CONTACT }],
	]));

test("a rebuild erases what 1.0.0 left on swept and anonymised bookings, and nothing else", () =>
	assertLeaves(rebuildDerived, [
		[40, { ...IN_APP, ...MESSAGE }, IN_APP],
		[40, BY_PHONE, { byPhone: true }],
		[1, MESSAGE, {}],
		[1, { ...BY_PHONE, ...CONTACT }, { ...BY_PHONE, ...CONTACT }],
	]));

test("a message is not kept for a guest who deleted their account during the meal", async () => {
	const context = createTestContext();
	const [venue, guest] = [await addVenue(context), await addUser(context)];
	const booking = await venue.book(guest);
	await venue.decide(booking, "confirmed");
	context.clock.set(booking.slotTime);
	await eraseAccount(context, guest.uid);
	await venue.decide(booking, "cancelled", { reason: MESSAGE.managerNote });
	const [{ status, managerNote }] = await venue.bookings();
	assert.deepEqual([status, managerNote], ["cancelled", undefined]);
});
