import assert from "node:assert/strict";
import { describe, test } from "node:test";
import cancelBooking from "../../functions/bookings/cancelBooking.js";
import changeBooking from "../../functions/bookings/changeBooking.js";
import setBookingStatus from "../../functions/bookings/setBookingStatus.js";
import sweepBookings from "../../functions/bookings/sweepBookings.js";
import { addVenue, FRIDAY } from "../support/bookings.js";
import { addUser, read } from "../support/fixtures.js";
import { assertRefused, createTestContext } from "../support/server.js";

/** A pending booking for two at 19:00Z on 14 May, of four covers, in a project of its own. */
const booked = async (request) => {
	const context = createTestContext();
	const venue = await addVenue(context, { covers: 4, times: ["21:00", "22:00"] });
	const guest = await addUser(context);
	const booking = await venue.book(guest, request);
	const bookingId = booking.id;
	const stored = () => read(context, `bookings/${bookingId}`);
	return {
		context,
		venue,
		guest,
		booking,
		stored,
		cancel: (caller = guest) => cancelBooking(context, caller, { bookingId }),
		change: (changes, caller = guest) =>
			changeBooking(context, caller, venue.request({ bookingId, ...changes })),
		sweptAt: async (time) => {
			context.clock.set(time);
			await sweepBookings(context);
			return stored();
		},
	};
};

describe("decisions and cancelling", () => {
	test("confirming keeps the covers; the manager's cancellation frees them and says why", async () => {
		const { venue, booking, stored } = await booked();
		assert.deepEqual(await venue.decide(booking, "confirmed"), {
			id: booking.id,
			status: "confirmed",
		});
		assert.deepEqual(await venue.taken(), { "21:00": 2 });
		await assertRefused(venue.decide(booking, "declined"), "status-changed", {
			status: "confirmed",
		});
		await venue.decide(booking, "cancelled", { reason: "Power cut" });
		const { status, changedBy, managerNote } = await stored();
		assert.deepEqual([status, changedBy, managerNote], ["cancelled", "manager", "Power cut"]);
		assert.deepEqual(await venue.taken(), {});
	});

	test("a guest cancels until, not at, two hours before", async () => {
		const { context, booking, cancel } = await booked();
		context.clock.set("2027-05-14T17:00Z");
		await assertRefused(cancel(), "too-late-to-cancel");
		context.clock.set("2027-05-14T16:59:59.999Z");
		assert.deepEqual(await cancel(), { id: booking.id, status: "cancelled" });
	});

	test("a no-show is marked from the slot time on, and is never completed", async () => {
		const { context, venue, booking, sweptAt } = await booked();
		await venue.decide(booking, "confirmed");
		await assertRefused(venue.decide(booking, "no_show"), "booking-not-started");
		context.clock.set("2027-05-14T19:00Z");
		await venue.decide(booking, "no_show");
		assert.equal((await sweptAt("2027-05-15T10:00Z")).status, "no_show");
	});

	test("only the guest cancels or changes, and only a present manager decides", async () => {
		const { context, venue, guest, booking, cancel, change, stored } = await booked();
		const rival = (await addVenue(context)).manager;
		const editor = await addUser(context, { roles: ["editor"] });
		const confirm = (caller) =>
			setBookingStatus(context, caller, { bookingId: booking.id, status: "confirmed" });
		for (const caller of [venue.manager, editor]) {
			await assertRefused(cancel(caller), "not-allowed");
			await assertRefused(change({ partySize: 3 }, caller), "not-allowed");
		}
		await context.db.doc(`restaurants/${venue.restaurantId}`).update({ managerIds: [] });
		for (const caller of [guest, rival, editor, venue.manager])
			await assertRefused(confirm(caller), "not-allowed");
		for (const call of [cancel, confirm, (caller) => change({ bookingId: "none" }, caller)])
			await assertRefused(call(null), "sign-in-required");
		await assertRefused(change({ bookingId: "none" }), "booking-not-found");
		assert.equal((await stored()).status, "pending");
	});
});

describe("changeBooking", () => {
	test("reuses the booking's own covers, and returns it to pending", async () => {
		const { venue, booking, change, stored } = await booked();
		await venue.decide(booking, "confirmed", { reason: "A table for two by the window" });
		assert.equal((await change({})).status, "confirmed");
		assert.deepEqual(await change({ partySize: 4 }), booking);
		assert.deepEqual(await venue.taken(), { "21:00": 4 });
		assert.equal((await stored()).managerNote, "");
	});

	test("is offered the booking's own covers: only to its guest, there, that day, while live", async () => {
		const { context, venue, guest, booking, cancel } = await booked();
		const other = await addUser(context);
		const elsewhere = await addVenue(context, { covers: 4, times: ["21:00", "22:00"] });
		await elsewhere.book(other);
		await venue.book(other, { date: "2027-05-15" });
		const forFour = { partySize: 4, bookingId: booking.id };
		assert.deepEqual(await venue.offered(forFour, guest), ["21:00", "22:00"]);
		const offers = [
			await venue.offered(forFour),
			await venue.offered(forFour, other),
			await venue.offered({ ...forFour, bookingId: "none" }, guest),
			await venue.offered({ ...forFour, bookingId: null }, guest),
			await venue.offered({ ...forFour, date: "2027-05-15" }, guest),
			await elsewhere.offered(forFour, guest),
		];
		await cancel();
		await venue.book(other);
		assert.deepEqual([...offers, await venue.offered(forFour, guest)], Array(7).fill(["22:00"]));
	});

	test("moves the covers to another day", async () => {
		const { venue, change } = await booked();
		const { slotTime } = await change({ date: "2027-05-15", time: "22:00", partySize: 3 });
		assert.equal(slotTime, "2027-05-15T20:00:00.000Z");
		assert.deepEqual([await venue.taken(), await venue.taken("2027-05-15")], [{}, { "22:00": 3 }]);
	});

	test("when refused, leaves the old booking standing", async () => {
		const { context, venue, guest, booking, change, stored } = await booked();
		await venue.decide(booking, "confirmed");
		await venue.book(await addUser(context), { time: "22:00", partySize: 3 });
		await venue.book(guest, { date: "2027-05-15" });
		const before = await stored();
		await assertRefused(change({ time: "22:00" }), "slot-taken");
		await assertRefused(change({ date: "2027-05-15" }), "already-booked");
		context.clock.set("2027-05-14T17:00Z");
		await assertRefused(change({ date: "2027-05-16" }), "too-late-to-change");
		assert.deepEqual(await stored(), before);
		assert.deepEqual(await venue.taken(), { "21:00": 2, "22:00": 3 });
	});

	test("does not revive a cancelled booking", async () => {
		const { cancel, change } = await booked();
		await cancel();
		await assertRefused(change({}), "status-changed");
	});

	test("a manager does not confirm a party that they have not seen", async () => {
		const { venue, booking, change } = await booked();
		const seen = { slotTime: Date.parse(booking.slotTime), partySize: 2 };
		await change({ partySize: 4 });
		await assertRefused(venue.decide(booking, "confirmed", { seen }), "status-changed");
		await venue.decide(booking, "confirmed", { seen: { ...seen, partySize: 4 } });
	});
});

describe("sweepBookings", () => {
	test("declines a request still unanswered at its slot time", async () => {
		const { sweptAt } = await booked();
		const waiting = await sweptAt("2027-05-14T18:59:59Z");
		assert.deepEqual([waiting.status, waiting.remindedAt], ["pending", undefined]);
		const { status, changedBy } = await sweptAt("2027-05-14T19:00Z");
		assert.deepEqual([status, changedBy], ["declined", "server"]);
	});

	test("reminds once, and completes three hours after the slot", async () => {
		const { venue, booking, sweptAt } = await booked();
		await venue.decide(booking, "confirmed");
		assert.equal((await sweptAt("2027-05-14T14:59Z")).remindedAt, undefined);
		const reminded = await sweptAt("2027-05-14T15:00Z");
		assert.equal(reminded.remindedAt, Date.parse("2027-05-14T15:00Z"));
		assert.deepEqual(await sweptAt("2027-05-14T15:10Z"), reminded);
		assert.deepEqual(await sweptAt("2027-05-14T21:59:59Z"), reminded);
		assert.equal((await sweptAt("2027-05-14T22:00Z")).status, "completed");
	});

	test("reminds anew of a booking that was moved, but not of one whose party changed", async () => {
		const { venue, booking, change, sweptAt } = await booked();
		await venue.decide(booking, "confirmed");
		const { remindedAt } = await sweptAt("2027-05-14T15:00Z");
		await change({ partySize: 3 });
		await venue.decide(booking, "confirmed");
		assert.equal((await sweptAt("2027-05-14T15:10Z")).remindedAt, remindedAt);
		await change({ date: "2027-05-15" });
		await venue.decide(booking, "confirmed");
		assert.equal((await sweptAt("2027-05-15T15:00Z")).remindedAt, Date.parse("2027-05-15T15:00Z"));
	});

	test("erases phone, note and allergens 30 days after the meal, and then the ledger", async () => {
		const { context, venue, sweptAt } = await booked({ note: "Birthday", allergens: ["milk"] });
		const ledger = () => read(context, `ledgers/${venue.restaurantId}_${FRIDAY}`);
		const kept = await sweptAt("2027-06-13T18:59Z");
		assert.deepEqual([kept.note, kept.allergens], ["Birthday", ["milk"]]);
		const erased = { ...kept, guestPhone: "", note: "", allergens: [] };
		assert.deepEqual(await sweptAt("2027-06-13T19:00Z"), erased);
		assert.notEqual(await ledger(), null);
		assert.deepEqual(await sweptAt("2027-06-14T19:00Z"), erased);
		assert.equal(await ledger(), null);
	});

	test("works through several pages, and a second run changes nothing", async () => {
		const { venue, sweptAt } = await booked();
		await venue.store(...Array(104).fill({ slotTime: "2027-05-13T19:00Z" }));
		await sweptAt("2027-07-01T10:00Z");
		const swept = await venue.bookings();
		const done = swept.filter(({ status, guestPhone }) => status === "completed" && !guestPhone);
		assert.equal(done.length, 104);
		await sweptAt("2027-07-01T10:10Z");
		assert.deepEqual(await venue.bookings(), swept);
	});

	test("two runs at once free each booking's covers once", async () => {
		const { context, venue, sweptAt } = await booked();
		await venue.decide(await venue.book(await addUser(context)), "confirmed");
		await Promise.all([sweptAt("2027-05-14T19:00Z"), sweptAt("2027-05-14T19:00Z")]);
		assert.deepEqual(await venue.taken(), { "21:00": 2 });
	});

	test("reports a faulty booking after doing the rest", async () => {
		const { venue, stored, sweptAt } = await booked();
		const [faulty] = await venue.store({ slotTime: "2027-05-13T19:00Z", restaurantId: "" });
		await assert.rejects(sweptAt("2027-05-15T10:00Z"), new RegExp(faulty));
		assert.equal((await stored()).status, "declined");
	});
});
