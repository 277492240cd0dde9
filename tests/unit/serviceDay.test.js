import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sittingsOn } from "../../functions/domain/availability.js";
import { serviceDateAt, shiftsOverlap } from "../../functions/domain/hours.js";
import { addDays, instantOf, timeOfMinutes } from "../../functions/domain/time.js";
import { spansInConflict } from "../../src/utils/conflicts.js";
import { coversIn, mealSpans, withNights } from "../../src/utils/covers.js";
import { withGuest } from "../../src/utils/inbox.js";
import { range } from "../../src/utils/lists.js";
import { nightAfter, reachOfDay, spanOfService, withDays } from "../../src/utils/serviceDay.js";
import { isOutsideHours, rangesOutside } from "../../src/utils/slotPlan.js";
import { sumOf } from "../../src/utils/sums.js";

const [FRIDAY, SATURDAY] = ["2027-05-14", "2027-05-15"];
const LUNCH = { weekday: 5, open: "13:00", close: "16:00" };
const restaurant = { hours: [LUNCH, { weekday: 5, open: "20:00", close: "01:00" }] };
const slots = ["13:00", "17:00", "21:00", "00:30"].map((time) => ({
	weekday: 5,
	time,
	covers: 10,
}));

const booked = withDays(restaurant.hours, [
	{ slotTime: instantOf(FRIDAY, "13:00"), guests: 4 },
	{ slotTime: instantOf(FRIDAY, "21:00"), guests: 8 },
	{ slotTime: instantOf(SATURDAY, "00:30"), guests: 3 },
]);
const bookedIn = ({ from, until }) =>
	booked.filter(({ slotTime }) => from <= slotTime && slotTime < until);

test("a day's covers are counted by meal, with the small hours under dinner", () => {
	const spans = mealSpans(restaurant.hours, FRIDAY);
	const totals = spans
		.map(bookedIn)
		.map((found) => ({ parties: found.length, guests: sumOf(found, "guests") }));
	assert.deepEqual(coversIn(spans, totals, sittingsOn(restaurant, slots, FRIDAY)), {
		booked: 15,
		covers: 30,
		parties: 3,
		meals: [
			{ meal: "lunch", booked: 4, covers: 10 },
			{ meal: "dinner", booked: 11, covers: 20 },
		],
	});
});

test("each kind of change names the guests that it leaves standing", () => {
	const conflicts = (changes, planned = slots) =>
		spansInConflict({ ...restaurant, ...changes }, planned, booked).map(
			(span) => `${sumOf(bookedIn(span), "guests")} ${span.conflict}`,
		);
	const withCovers = (covers) => slots.map((slot) => ({ ...slot, covers }));
	assert.deepEqual(conflicts({}, withCovers(8)), []);
	assert.deepEqual(conflicts({}, withCovers(7)), ["8 overCovers"]);
	assert.deepEqual(conflicts({}, slots.slice(1, -1)), ["4 noSlot", "3 noSlot"]);
	assert.deepEqual(conflicts({ hours: [{ ...LUNCH, close: "00:30" }] }), ["3 outsideHours"]);
	assert.deepEqual(conflicts({ closures: [{ from: SATURDAY, to: SATURDAY }] }), []);
	assert.deepEqual(conflicts({ closures: [{ from: FRIDAY, to: FRIDAY }] }), ["15 closed"]);
});

const holds = ({ from, until }, { slotTime }) => from <= slotTime && slotTime < until;

test("after the hours change, a booking is found and counted on its stored day, or else the server's", () => {
	const hours = [
		{ weekday: 5, open: "20:00", close: "00:00" },
		{ weekday: 6, open: "07:00", close: "16:00" },
	];
	for (const [time, stored, expected] of [
		["04:30", SATURDAY, SATURDAY],
		["00:30", FRIDAY, FRIDAY],
		["05:30", FRIDAY, FRIDAY],
		["00:30", undefined, SATURDAY],
	]) {
		const [booking] = withDays(hours, [
			{ slotTime: instantOf(SATURDAY, time), date: stored, partySize: 2 },
		]);
		assert.equal(booking.date, expected);
		assert.ok(holds(reachOfDay(hours, expected), booking));
		const within = (span) => (holds(span, booking) ? [booking] : []);
		for (const date of [FRIDAY, SATURDAY]) {
			const { length } = within(spanOfService(hours, date));
			const nights = [addDays(date, -1), date].map((day) => within(nightAfter(hours, day)));
			const [{ guests }] = withNights([{ parties: length, guests: 2 * length }], date, ...nights);
			assert.equal(guests, date === expected ? 2 : 0);
		}
	}
});

const TIMES = range(16)
	.map((index) => timeOfMinutes(60 + 90 * index))
	.concat("00:00");
const EVERY_SLOT = range(7).flatMap((weekday) =>
	TIMES.map((time) => ({ weekday, time, covers: 1 })),
);
const anyTime = fc.constantFrom(...TIMES);
const anyHours = fc
	.array(fc.record({ weekday: fc.nat(6), open: anyTime, close: anyTime }), { maxLength: 6 })
	.filter((hours) => !shiftsOverlap(hours));

test("under any hours, each offered time lies in its own day, also when the clocks change", () => {
	const dates = ["2027-03-27", "2027-10-30"].flatMap((date) => [date, addDays(date, 1)]);
	fc.assert(
		fc.property(anyHours, (hours) => {
			for (const date of dates) {
				for (const { slotTime } of sittingsOn({ hours }, EVERY_SLOT, date)) {
					assert.equal(serviceDateAt({ hours }, slotTime), date);
					assert.ok(holds(spanOfService(hours, date), { slotTime }));
				}
			}
		}),
		{ seed: 8 },
	);
});

test("the ranges outside any hours hold just the slots outside them", () => {
	fc.assert(
		fc.property(anyHours, (hours) => {
			const ranges = rangesOutside(hours);
			const isInRange = ({ weekday, time }) =>
				ranges.some(
					({ weekdays, from, until = "24:00" }) =>
						weekdays.includes(weekday) && from <= time && time < until,
				);
			assert.deepEqual(
				EVERY_SLOT.filter(isInRange),
				EVERY_SLOT.filter((slot) => isOutsideHours(hours, slot)),
			);
		}),
		{ seed: 8 },
	);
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
