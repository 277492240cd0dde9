import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import fc from "fast-check";
import cancelBooking from "../../functions/bookings/cancelBooking.js";
import changeBooking from "../../functions/bookings/changeBooking.js";
import createPhoneBooking from "../../functions/bookings/createPhoneBooking.js";
import { addDays } from "../../functions/domain/time.js";
import { addGuests, addVenue, FRIDAY } from "../support/bookings.js";
import { addUser, uniqueId } from "../support/fixtures.js";
import { createTestContext, tally } from "../support/server.js";

const SATURDAY = "2027-05-15";
const context = createTestContext();
const guests = await addGuests(context, 50);

const assertLedgersHold = async (venue, covers) => {
	const live = (await venue.bookings()).filter(({ status }) => /pending|confirmed/.test(status));
	for (const day of [FRIDAY, SATURDAY]) {
		const sums = {};
		for (const { time, partySize } of live.filter(({ date }) => date === day))
			sums[time] = (sums[time] ?? 0) + partySize;
		assert.deepEqual(await venue.taken(day), sums);
		assert.ok(Math.max(0, ...Object.values(sums)) <= covers);
	}
	const held = live.map(({ id, userId, slotTime }) => `${userId ?? id} ${slotTime}`);
	assert.equal(new Set(held).size, held.length);
};

test("50 parties of two for 20 covers: exactly 10 get a table", async () => {
	const venue = await addVenue(context);
	assert.deepEqual(await tally(guests.map((guest) => venue.book(guest))), {
		ok: 10,
		"slot-taken": 40,
	});
	assert.equal((await venue.bookings()).length, 10);
	await assertLedgersHold(venue, 20);
});

for (const covers of [20, 2]) {
	test(`ten identical submissions for ${covers} covers all get the one booking`, async () => {
		const venue = await addVenue(context, { covers });
		const receipts = await Promise.all(Array.from({ length: 10 }, () => venue.book(guests[0])));
		assert.deepEqual(receipts, Array(10).fill(receipts[0]));
		assert.equal((await venue.bookings()).length, 1);
		await assertLedgersHold(venue, covers);
	});
}

test("a duplicate wins over a full slot wherever the first submission lands among its reads", async () => {
	for (let round = 0; round < 8; round += 1) {
		const [venue, guest] = [await addVenue(context, { covers: 2 }), await addUser(context)];
		const staggered = Array.from({ length: 10 }, (_, turn) =>
			pause(turn * round).then(() => venue.book(guest)),
		);
		assert.deepEqual(await tally(staggered), { ok: 10 });
	}
});

test("a burst across 24 days stops at 20 upcoming bookings; cancelling one makes room", async () => {
	const [venue, guest] = [await addVenue(context), await addUser(context)];
	await venue.store({ userId: guest.uid, slotTime: "2027-05-09T19:00Z" });
	const bookIn = (days) => venue.book(guest, { date: addDays(FRIDAY, days) });
	assert.deepEqual(await tally(Array.from({ length: 24 }, (_, days) => bookIn(days))), {
		ok: 20,
		"too-many-bookings": 4,
	});

	const { id, date } = (await venue.bookings()).find(({ status }) => status === "pending");
	assert.equal((await venue.book(guest, { date })).id, id);
	await cancelBooking(context, guest, { bookingId: id });
	assert.equal((await bookIn(30)).status, "pending");
});

test("cancelling against declining frees the covers once", async () => {
	const venue = await addVenue(context);
	await venue.book(guests[0], { partySize: 5 });
	for (const guest of guests.slice(1, 5)) {
		const booking = await venue.book(guest);
		const outcomes = await tally([
			cancelBooking(context, guest, { bookingId: booking.id }),
			venue.decide(booking, "declined"),
		]);
		assert.deepEqual(outcomes, { ok: 1, "status-changed": 1 });
		assert.deepEqual(await venue.taken(), { "21:00": 5 });
	}
});

const changeAll = (venue, bookings, changesFor) =>
	bookings.map(({ id }, index) =>
		changeBooking(context, guests[index], venue.request({ bookingId: id, ...changesFor(index) })),
	);

test("changes and new bookings racing for one slot never overbook it", async () => {
	const venue = await addVenue(context, { covers: 12, times: ["21:00", "22:00"] });
	const bookings = [];
	for (const [index, guest] of guests.slice(0, 8).entries())
		bookings.push(await venue.book(guest, { date: index % 2 ? FRIDAY : SATURDAY }));
	const wanted = { time: "22:00", partySize: 4 };
	const outcomes = await tally([
		...changeAll(venue, bookings, () => wanted),
		...guests.slice(8, 10).map((guest) => venue.book(guest, wanted)),
	]);
	assert.deepEqual(outcomes, { ok: 3, "slot-taken": 7 });
	await assertLedgersHold(venue, 12);
});

test("guests who swap days in opposite directions all get through", async () => {
	const venue = await addVenue(context);
	const dayOf = (index) => ({ date: index % 2 ? FRIDAY : SATURDAY });
	const bookings = await Promise.all(
		guests.slice(0, 6).map((guest, index) => venue.book(guest, dayOf(index))),
	);
	assert.deepEqual(await tally(changeAll(venue, bookings, (index) => dayOf(index + 1))), { ok: 6 });
	await assertLedgersHold(venue, 20);
});

test("after any calls, the ledger is the sum of the live bookings and within the covers", async () => {
	const COVERS = 8;
	const step = fc.record({
		action: fc.constantFrom(
			..."book book book phone change change cancel confirmed declined cancelled".split(" "),
		),
		pick: fc.nat(59),
		date: fc.constantFrom(FRIDAY, SATURDAY),
		time: fc.constantFrom("21:00", "22:00"),
		partySize: fc.integer({ min: 1, max: 6 }),
	});
	const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), {
		minLength: 10,
		maxLength: 14,
	});
	const met = new Set();

	const holds = async (script) => {
		const venue = await addVenue(context, { covers: COVERS, times: ["21:00", "22:00"] });
		const party = await addGuests(context, 4);
		for (const round of script) {
			// Ids are random, so the order that `pick` goes by must not be theirs.
			const bookings = (await venue.bookings()).sort((a, b) => a.note.localeCompare(b.note));
			const calls = round.map(({ action, pick, ...table }) => {
				const booking = bookings[pick % bookings.length];
				const note = JSON.stringify([pick, table]);
				const request = venue.request({ ...table, note, bookingId: booking?.id });
				if (action === "phone")
					return createPhoneBooking(context, venue.manager, { ...request, bookingId: uniqueId() });
				if (action === "book" || !booking) return venue.book(party[pick % party.length], request);
				const guest = party.find(({ uid }) => uid === booking.userId) ?? party[0];
				if (action === "change") return changeBooking(context, guest, request);
				if (action === "cancel") return cancelBooking(context, guest, request);
				return venue.decide(booking, action);
			});
			for (const outcome of Object.keys(await tally(calls))) met.add(outcome);
			await assertLedgersHold(venue, COVERS);
		}
	};
	await fc.assert(fc.asyncProperty(rounds, holds), {
		seed: 20270514,
		numRuns: 5,
		unbiased: true,
		endOnFailure: true,
	});
	for (const outcome of ["ok", "slot-taken", "status-changed"])
		assert.ok(met.has(outcome), outcome);
});
