import assert from "node:assert/strict";
import { describe, test } from "node:test";
import cancelBooking from "../../functions/bookings/cancelBooking.js";
import createPhoneBooking from "../../functions/bookings/createPhoneBooking.js";
import findTables from "../../functions/bookings/findTables.js";
import saveRestaurant from "../../functions/restaurants/saveRestaurant.js";
import { addGuests, addVenue, FRIDAY } from "../support/bookings.js";
import { addUser, read, uniqueId } from "../support/fixtures.js";
import { assertRefused, createTestContext, tally } from "../support/server.js";

const context = createTestContext();
const LATE_FRIDAY = { hours: [{ weekday: 5, open: "20:00", close: "01:00" }] };

describe("createBooking", () => {
	test("one form makes one booking, whatever is changed between its tries", async () => {
		const venue = await addVenue(context, { times: ["21:00", "22:00"] });
		const [[guest, other], bookingId] = [await addGuests(context, 2), uniqueId()];
		const receipt = await venue.book(guest, { bookingId });
		assert.equal(receipt.id, bookingId);
		assert.deepEqual(await venue.book(guest, { bookingId }), receipt);
		assert.deepEqual(await venue.book(guest, { bookingId: uniqueId() }), receipt);
		for (const change of [{ time: "22:00" }, { date: "2027-05-15" }, { allergens: ["nuts"] }])
			assert.deepEqual(await venue.book(guest, { bookingId, ...change }), {
				...receipt,
				differs: true,
			});
		await assertRefused(venue.book(other, { bookingId }), "not-allowed");
		assert.deepEqual(await venue.taken(), { "21:00": 2 });

		const form = { bookingId: uniqueId() };
		await Promise.all(["21:00", "22:00"].map((time) => venue.book(other, { ...form, time })));
		assert.equal((await venue.bookings()).length, 2);
	});

	test("stores a pending booking with its service day and a normalised phone", async () => {
		const [venue, guest] = [await addVenue(context, { name: "Can Prova" }), await addUser(context)];
		const receipt = await venue.book(guest, {
			guestName: " 김민지 ",
			guestPhone: "+82 10-1234-5678",
			note: "<b>Terrace</b> 🎂\ud83c",
			allergens: ["nuts"],
			status: "confirmed",
			userId: "someone-else",
		});
		const slotTime = "2027-05-14T19:00:00.000Z";
		assert.deepEqual(receipt, { id: receipt.id, status: "pending", slotTime });
		assert.deepEqual(await read(context, `bookings/${receipt.id}`), {
			...venue.request({ guestName: "김민지", guestPhone: "+821012345678" }),
			id: receipt.id,
			userId: guest.uid,
			restaurantName: "Can Prova",
			slotTime: Date.parse(slotTime),
			note: "<b>Terrace</b> 🎂",
			allergens: ["nuts"],
			status: "pending",
			changedBy: "guest",
			createdAt: context.clock.now(),
			updatedAt: context.clock.now(),
		});
	});

	test("a full slot is neither offered nor booked, but its guest gets their booking back", async () => {
		const venue = await addVenue(context, { covers: 4, times: ["13:30", "21:00"] });
		const [first, second] = await addGuests(context, 2);
		const booking = await venue.book(first, { partySize: 4 });
		await venue.decide(booking, "confirmed");
		assert.deepEqual(await venue.offered(), ["13:30"]);
		assert.deepEqual(await venue.offered({ date: "2027-05-21" }), ["13:30", "21:00"]);
		await assertRefused(venue.book(second), "slot-taken");
		assert.deepEqual(await venue.book(first), { ...booking, status: "confirmed", differs: true });
	});

	test("book, cancel, book again: one pending booking, counted once", async () => {
		const [venue, guest] = [await addVenue(context, { covers: 2 }), await addUser(context)];
		await cancelBooking(context, guest, { bookingId: (await venue.book(guest)).id });
		await venue.book(guest);
		const statuses = (await venue.bookings()).map(({ status }) => status);
		assert.deepEqual(statuses.sort(), ["cancelled", "pending"]);
		assert.deepEqual(await venue.taken(), { "21:00": 2 });
	});

	test("Friday's 00:30 is offered under Friday and stored as 14 May 22:30Z", async () => {
		const venue = await addVenue(context, { ...LATE_FRIDAY, times: ["00:30", "21:00"] });
		assert.deepEqual(await venue.offered(), ["21:00", "00:30"]);
		assert.deepEqual(await venue.offered({ date: "2027-05-15" }), []);
		await venue.book(await addUser(context), { time: "00:30" });
		const [{ date, slotTime }] = await venue.bookings();
		assert.deepEqual([date, slotTime], [FRIDAY, Date.parse("2027-05-14T22:30Z")]);
	});

	test("says why a request cannot be booked, and stores nothing", async () => {
		const venue = await addVenue(context, { times: ["17:00", "21:00"] });
		const guest = await addUser(context);
		for (const [changes, reason] of [
			[{ date: "2027-05-09" }, "too-soon"],
			[{ date: "2027-07-10" }, "date-too-far"],
			[{ date: "2999-12-31" }, "date-too-far"],
			[{ date: "9999-12-31" }, "date-invalid"],
			[{ date: "0000-01-01" }, "date-invalid"],
			[{ time: "17:00" }, "time-not-offered"],
			[{ time: "21:15" }, "time-not-offered"],
			[{ partySize: 13 }, "party-size-invalid"],
			[{ restaurantId: "nowhere" }, "restaurant-not-found"],
			[{ restaurantId: "a/b" }, "invalid-input"],
		]) {
			await assertRefused(venue.book(guest, changes), reason);
		}
		assert.deepEqual(await venue.bookings(), []);
	});

	test("a restaurant that is not published looks like none", async () => {
		for (const status of ["draft", "unpublished"]) {
			const venue = await addVenue(context, { status });
			await assertRefused(venue.offered(), "restaurant-not-found");
			await assertRefused(venue.book(venue.manager), "restaurant-not-found");
		}
	});

	test("needs a living account, and gives a new one its profile", async () => {
		const venue = await addVenue(context);
		const [fresh, deleted] = await addGuests(context, 2);
		for (const { uid } of [fresh, deleted]) await context.db.doc(`users/${uid}`).delete();
		await context.auth.deleteUser(deleted.uid);
		const leaving = await addUser(context, { deleting: true });
		const ended = { ...(await addUser(context, { signInsValidFrom: 9 })), token: { auth_time: 8 } };

		for (const caller of [null, deleted, leaving, ended])
			await assertRefused(venue.book(caller), "sign-in-required");
		assert.equal(await read(context, `users/${deleted.uid}`), null);
		assert.equal((await venue.book(fresh)).status, "pending");
	});

	test("closed 1–31 August: 14 August is refused, 1 September offered, bookings kept", async () => {
		const summer = createTestContext("2027-07-20T10:00Z");
		const [venue, [early, late]] = [await addVenue(summer), await addGuests(summer, 2)];
		const { id } = await venue.book(early, { date: "2027-08-14" });
		await saveRestaurant(summer, venue.manager, {
			restaurantId: venue.restaurantId,
			closures: [{ from: "2027-08-01", to: "2027-08-31" }],
		});
		await assertRefused(venue.book(late, { date: "2027-08-14" }), "restaurant-closed");
		assert.deepEqual(await venue.offered({ date: "2027-08-31" }), []);
		assert.deepEqual(await venue.offered({ date: "2027-09-01" }), ["21:00"]);
		assert.equal((await read(summer, `bookings/${id}`)).status, "pending");
	});

	test("bookings with no service day and no ledger count, repeat and cancel like others", async () => {
		const venue = await addVenue(context, { ...LATE_FRIDAY, times: ["00:30"], covers: 5 });
		const [guest, other] = await addGuests(context, 2);
		const slotTime = "2027-05-14T22:30Z";
		const [bookingId] = await venue.store(
			{ slotTime, userId: guest.uid },
			{ slotTime, status: "pending" },
			{ slotTime, status: "declined" },
		);
		await assertRefused(venue.book(other, { time: "00:30" }), "slot-taken");
		assert.deepEqual(await venue.offered({ partySize: 1 }), ["00:30"]);
		assert.equal((await venue.book(guest, { time: "00:30" })).id, bookingId);
		await cancelBooking(context, guest, { bookingId });
		assert.deepEqual(await venue.taken(), { "00:30": 2 });
	});
});

describe("createPhoneBooking", () => {
	const phoneIn = (venue, changes, caller = venue.manager) =>
		createPhoneBooking(context, caller, venue.request({ bookingId: uniqueId(), ...changes }));

	test("takes covers, with no account, no duplicate rule and no limit of 20", async () => {
		const venue = await addVenue(context, { covers: 21 });
		for (let call = 0; call < 21; call += 1) await phoneIn(venue, { partySize: 1 });
		await assertRefused(phoneIn(venue, { partySize: 1 }), "slot-taken");
		assert.deepEqual(
			(await venue.bookings()).map(({ userId, status, byPhone }) => [userId, status, byPhone]),
			Array(21).fill([null, "confirmed", true]),
		);
	});

	test("one form sent twice makes one booking, and sent again altered is not taken as saved", async () => {
		const venue = await addVenue(context, { covers: 2 });
		const form = { bookingId: uniqueId() };
		assert.deepEqual(await tally([phoneIn(venue, form), phoneIn(venue, form)]), { ok: 2 });
		await assertRefused(phoneIn(venue, { ...form, partySize: 1 }), "already-sent");
		assert.deepEqual(await venue.taken(), { "21:00": 2 });
	});

	test("needs no hour's notice, but cannot be in the past", async () => {
		const hours = [{ weekday: 1, open: "11:00", close: "16:00" }];
		const venue = await addVenue(context, { hours, times: ["11:30", "12:15"] });
		const date = "2027-05-10";
		assert.equal((await phoneIn(venue, { date, time: "12:15" })).status, "confirmed");
		await assertRefused(phoneIn(venue, { date, time: "11:30" }), "booking-passed");
	});

	test("is for the restaurant's own managers", async () => {
		const [venue, rival] = [await addVenue(context), await addVenue(context)];
		for (const caller of [rival.manager, await addUser(context, { roles: ["editor"] })])
			await assertRefused(phoneIn(venue, {}, caller), "not-allowed");
		await assertRefused(phoneIn(rival, { bookingId: (await phoneIn(venue)).id }), "not-allowed");
	});
});

test("findTables gives the nearest free times, or the next days with room", async () => {
	const open = await addVenue(context, { times: ["13:30", "20:00", "20:30", "21:00", "21:30"] });
	const full = await addVenue(context, {
		covers: 2,
		closures: [{ from: "2027-05-17", to: "2027-05-17" }],
	});
	const tiny = await addVenue(context, { covers: 1 });
	const draft = await addVenue(context, { status: "draft" });
	await open.store({ slotTime: "2027-05-14T19:00Z", partySize: 19 });
	await full.store({ slotTime: "2027-05-14T19:00Z" }, { slotTime: "2027-05-15T19:00Z" });

	const restaurantIds = [...[open, full, tiny, draft].map((venue) => venue.restaurantId), "gone"];
	const { tables } = await findTables(context, null, { ...open.request(), restaurantIds });
	assert.deepEqual(
		restaurantIds.map((id) => tables[id]),
		[
			{
				times: [
					{ time: "20:00", slotTime: "2027-05-14T18:00:00.000Z" },
					{ time: "20:30", slotTime: "2027-05-14T18:30:00.000Z" },
					{ time: "21:30", slotTime: "2027-05-14T19:30:00.000Z" },
				],
				nextDays: [],
			},
			{
				times: [],
				nextDays: ["2027-05-16", "2027-05-18", "2027-05-19"].map((date) => ({
					date,
					time: "21:00",
					slotTime: `${date}T19:00:00.000Z`,
				})),
			},
			...Array(3).fill({ times: [], nextDays: [] }),
		],
	);
});

test("only its manager is offered a restaurant's times for a caller, which need no lead time", async () => {
	const context = createTestContext("2027-05-14T18:45:00Z");
	const venue = await addVenue(context);
	assert.deepEqual(await venue.offered(), []);
	assert.deepEqual(await venue.offered({ byPhone: true }, venue.manager), ["21:00"]);
	await assertRefused(
		venue.offered({ byPhone: true }, (await addVenue(context)).manager),
		"not-allowed",
	);
});

test("a duplicate with other details returns the first booking, and says that they differ", async () => {
	const context = createTestContext();
	const [venue, guest] = [await addVenue(context), await addUser(context)];
	const first = await venue.book(guest);
	assert.deepEqual(await venue.book(guest), first);
	assert.deepEqual(await venue.book(guest, { allergens: ["nuts"] }), { ...first, differs: true });
});
