import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	claimSitting,
	coversTaken,
	freeSittings,
	nearestSittings,
	withServiceDay,
} from "../../functions/domain/availability.js";
import { addDays, instantOf, timeOfMinutes, weekdayOf } from "../../functions/domain/time.js";

const FRIDAY = "2027-05-14";

const dayOf = (date, times, { open = "13:00", close = "04:00", taken = {}, closures } = {}) => {
	const weekday = weekdayOf(date);
	const slots = times.map((time) => ({ weekday, time, covers: 10 }));
	return { restaurant: { hours: [{ weekday, open, close }], closures }, slots, date, taken };
};
const free = (day, request) =>
	freeSittings(day, { partySize: 2, now: instantOf(addDays(day.date, -1), "12:00"), ...request });
const timesOf = (sittings) => sittings.map(({ time }) => time);

test("Friday's 00:30 comes last under Friday and happens on 14 May at 22:30Z", () => {
	const day = dayOf(FRIDAY, ["00:30", "01:00", "19:30", "20:00"], {
		open: "20:00",
		close: "01:00",
	});
	assert.deepEqual(timesOf(free(day)), ["20:00", "00:30"]);
	const slotTime = Date.parse("2027-05-14T22:30Z");
	assert.equal(free(day)[1].slotTime, slotTime);
	assert.deepEqual(withServiceDay({ slotTime }, day.restaurant.hours), {
		slotTime,
		date: FRIDAY,
		time: "00:30",
	});
});

test("exactly one hour ahead can book", () => {
	const [day, now] = [dayOf(FRIDAY, ["21:00"]), instantOf(FRIDAY, "20:00")];
	assert.deepEqual([free(day, { now }).length, free(day, { now: now + 1 }).length], [1, 0]);
});

test("at 20:00 on 20 March, 13:30 on 20 April is offered", () => {
	const now = instantOf("2027-03-20", "20:00");
	assert.deepEqual(timesOf(free(dayOf("2027-04-20", ["13:30"]), { now })), ["13:30"]);
});

test("Madrid's today + 60 days is included, to the end of its service", () => {
	const day = dayOf("2027-07-13", ["21:00", "00:30"]);
	const midnight = Date.parse("2027-05-13T22:00Z");
	assert.deepEqual(timesOf(free(day, { now: midnight })), ["21:00", "00:30"]);
	assert.deepEqual(free(day, { now: midnight - 1 }), []);
});

test("a time that the clock change skips is not offered, and a repeated one only once", () => {
	assert.deepEqual(timesOf(free(dayOf("2027-03-27", ["01:30", "02:30", "03:00"]))), [
		"01:30",
		"03:00",
	]);
	const repeated = free(dayOf("2027-10-30", ["02:30"])).map(({ slotTime }) => slotTime);
	assert.deepEqual(repeated, [Date.parse("2027-10-31T00:30Z")]);
});

test("a party may take the last covers and no more, also where a slot is stored twice", () => {
	const day = dayOf(FRIDAY, ["21:00", "21:00"], { taken: { "21:00": 7 } });
	assert.deepEqual(
		[3, 4].map((partySize) => free(day, { partySize }).length),
		[1, 0],
	);
});

test("only pending and confirmed bookings hold covers", () => {
	const bookings = ["pending", "confirmed", "declined", "cancelled", "completed", "no_show"].map(
		(status, index) => ({ status, time: "21:00", partySize: 2 ** index }),
	);
	assert.deepEqual(coversTaken(bookings), { "21:00": 3 });
});

test("the nearest sittings keep the day's order, across midnight too", () => {
	const sittings = free(dayOf(FRIDAY, ["13:00", "21:00", "23:00", "23:45", "00:30"]));
	assert.deepEqual(timesOf(nearestSittings(sittings, "00:15", 2)), ["23:45", "00:30"]);
	assert.deepEqual(timesOf(nearestSittings(sittings, "14:00", 2)), ["13:00", "21:00"]);
});

test("a time can be claimed exactly when it is offered", () => {
	const time = fc.nat(11).map((step) => timeOfMinutes(step * 120));
	const cases = fc.record({
		date: fc.integer({ min: -1, max: 62 }).map((days) => addDays("2027-03-26", days)),
		times: fc.array(time, { minLength: 6 }),
		open: time,
		close: time,
		wanted: time,
		held: fc.nat(10),
	});
	const closures = [{ from: "2027-04-01", to: "2027-04-05" }];
	const met = new Set();
	fc.assert(
		fc.property(cases, ({ date, times, wanted, held, ...shift }) => {
			const day = dayOf(date, times, { ...shift, closures, taken: { [wanted]: held } });
			const request = { time: wanted, partySize: 3, now: instantOf("2027-03-26", "19:30") };
			const offered = freeSittings(day, request).find((sitting) => sitting.time === wanted);
			const claim = () => claimSitting(day, request);
			if (offered) assert.deepEqual(claim(), offered);
			else assert.throws(claim, ({ reason }) => met.add(reason).has(reason));
		}),
		{ seed: 2, numRuns: 500 },
	);
	assert.deepEqual([...met].sort(), [
		"date-too-far",
		"restaurant-closed",
		"slot-taken",
		"time-not-offered",
		"too-soon",
	]);
});
