import assert from "node:assert/strict";
import { test } from "node:test";
import { instantOf } from "../../functions/domain/time.js";
import { withGuest } from "../../src/utils/inbox.js";
import { coversOn, endOfService, inConflict } from "../../src/utils/serviceDay.js";

const [FRIDAY, SATURDAY] = ["2027-05-14", "2027-05-15"];
const LUNCH = { weekday: 5, open: "13:00", close: "16:00" };
const restaurant = { hours: [LUNCH, { weekday: 5, open: "20:00", close: "01:00" }] };
const slots = ["13:00", "17:00", "21:00", "00:30"].map((time) => ({
	weekday: 5,
	time,
	covers: 10,
}));

const bookings = [
	["13:00", 4, "completed"],
	["13:00", 5, "no_show"],
	["21:00", 2, "pending"],
	["21:00", 6, "confirmed"],
	["21:00", 9, "cancelled"],
	["00:30", 3, "confirmed", SATURDAY],
].map(([time, partySize, status, day = FRIDAY]) => ({
	date: FRIDAY,
	time,
	partySize,
	status,
	slotTime: instantOf(day, time),
}));

test("a day's covers count who came or will come, with the small hours under dinner", () => {
	assert.deepEqual(coversOn(restaurant, slots, FRIDAY, bookings), {
		booked: 15,
		covers: 30,
		parties: 4,
		meals: [
			{ meal: "lunch", booked: 4, covers: 10 },
			{ meal: "dinner", booked: 11, covers: 20 },
		],
	});
});

test("each kind of change names the live bookings that it leaves standing", () => {
	const conflicts = (changes, planned = slots) =>
		inConflict({ ...restaurant, ...changes }, planned, bookings).map(
			({ partySize, conflict }) => `${partySize} ${conflict}`,
		);
	const withCovers = (covers) => slots.map((slot) => ({ ...slot, covers }));
	assert.deepEqual(conflicts({}, withCovers(8)), []);
	assert.deepEqual(conflicts({}, withCovers(7)), ["2 overCovers", "6 overCovers"]);
	assert.deepEqual(conflicts({}, slots.slice(0, -1)), ["3 noSlot"]);
	assert.deepEqual(conflicts({ hours: [{ ...LUNCH, close: "00:30" }] }), ["3 outsideHours"]);
	assert.deepEqual(conflicts({ closures: [{ from: SATURDAY, to: SATURDAY }] }), []);
	assert.deepEqual(conflicts({ closures: [{ from: FRIDAY, to: FRIDAY }] }), [
		"2 closed",
		"6 closed",
		"3 closed",
	]);
});

test("a service day is read to its end, also when the clocks skip its closing time", () => {
	const open = (weekday, close) => ({ hours: [{ weekday, open: "18:00", close }] });
	assert.equal(endOfService(open(5, "18:00"), FRIDAY), Date.parse("2027-05-15T16:00Z"));
	assert.equal(endOfService(open(6, "02:30"), "2027-03-27"), Date.parse("2027-03-28T10:00Z"));
});

test("a guest is found without accents, or by a number as it is said", () => {
	const guests = [
		{ guestName: "Núria Test", guestPhone: "+34600111222" },
		{ guestName: "Other Test", guestPhone: "+33612345678" },
	];
	assert.deepEqual(withGuest(guests, "test nuria"), [guests[0]]);
	assert.deepEqual(withGuest(guests, "06 12 34"), [guests[1]]);
	assert.deepEqual(withGuest(guests, " "), guests);
});
