import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import {
	closureOn,
	mealOf,
	nextShift,
	runningShift,
	serviceDateAt,
	serviceMinutes,
	serviceMoments,
	shiftsOverlap,
} from "../../functions/domain/hours.js";
import {
	addDays,
	HOUR,
	instantOf,
	instantsFrom,
	isDate,
	isTime,
	madridDate,
	madridOffset,
	madridTime,
	MINUTE,
	weekdayOf,
} from "../../functions/domain/time.js";

// Nothing here may depend on the device's zone.
process.env.TZ = "Asia/Seoul";

const shift = (weekday, open, close) => ({ weekday, open, close });

describe("Madrid time", () => {
	for (const [date, time, utc] of [
		["2027-03-27", "21:00", "20:00"],
		["2027-03-28", "21:00", "19:00"],
		["2027-10-30", "21:00", "19:00"],
		["2027-10-31", "21:00", "20:00"],
		["2027-03-28", "03:00", "01:00"],
	]) {
		test(`${time} on ${date} is ${utc}Z`, () => {
			assert.equal(instantOf(date, time), Date.parse(`${date}T${utc}Z`));
		});
	}

	test("a skipped time does not exist, and a repeated one means the first", () => {
		assert.equal(instantOf("2027-03-28", "02:00"), null);
		assert.equal(instantOf("2027-03-28", "02:59"), null);
		assert.equal(instantOf("2027-10-31", "02:30"), Date.parse("2027-10-31T00:30Z"));
	});

	test("a phone set to Seoul books 14 May 21:00 and reads 14 May 21:00", () => {
		const instant = instantOf("2027-05-14", "21:00");
		assert.equal(new Date(instant).getDate(), 15);
		assert.deepEqual(
			[madridDate(instant), madridTime(instant), madridOffset(instant)],
			["2027-05-14", "21:00", 120],
		);
	});

	test("any minute comes back from its date and time, or an hour early where they repeat", () => {
		const around = (text) =>
			fc.integer({ min: -3000, max: 3000 }).map((minutes) => Date.parse(text) + minutes * MINUTE);
		const setBack = Date.parse("2027-10-31T01:00Z");
		fc.assert(
			fc.property(fc.oneof(around("2027-03-28T01:00Z"), around("2027-10-31T01:00Z")), (instant) => {
				const early = instant >= setBack && instant < setBack + HOUR ? HOUR : 0;
				assert.equal(instantOf(madridDate(instant), madridTime(instant)), instant - early);
			}),
			{ seed: 1, numRuns: 500 },
		);
	});

	test("days count on the calendar, from Sunday as 0", () => {
		assert.deepEqual(["2027-05-14", "2027-05-15", "2027-05-16"].map(weekdayOf), [5, 6, 0]);
		assert.deepEqual(
			[addDays("2028-02-28", 1), addDays("2028-01-01", -1)],
			["2028-02-29", "2027-12-31"],
		);
	});

	test("only real dates and times in the one format pass", () => {
		const dates = [
			"2028-02-29",
			"2027-02-29",
			"2027-02-30",
			"2027-5-14",
			"2027-05-14\n",
			"9999-12-31",
			"0000-01-01",
			undefined,
		];
		assert.deepEqual(dates.filter(isDate), ["2028-02-29"]);
		assert.deepEqual(["00:00", "23:59", "24:00", "9:00", "21:60", "21:00:00"].filter(isTime), [
			"00:00",
			"23:59",
		]);
	});
});

describe("opening hours", () => {
	const hours = [shift(5, "20:00", "01:00"), shift(5, "13:00", "16:00")];
	const closures = [{ from: "2027-08-01", to: "2027-08-31" }];
	const restaurant = { hours, closures };

	test("a time is inside a shift from its open up to, not including, its close", () => {
		const times = ["12:59", "13:00", "15:59", "16:00", "20:00", "00:00", "00:59", "01:00"];
		assert.deepEqual(
			times.map((time) => serviceMinutes(hours, 5, time)),
			[null, 780, 959, null, 1200, 1440, 1499, null],
		);
		assert.equal(serviceMinutes(hours, 6, "00:30"), null);
	});

	test("a close equal to the open is a full day later", () => {
		assert.equal(serviceMinutes([shift(1, "08:00", "08:00")], 1, "07:59"), 1440 + 479);
	});

	test("after midnight it is still the evening's service day, until closing", () => {
		assert.equal(serviceDateAt(restaurant, instantOf("2027-05-15", "00:59")), "2027-05-14");
		assert.equal(serviceDateAt(restaurant, instantOf("2027-05-15", "01:00")), "2027-05-15");
	});

	test("a closure includes both its ends, and goes by service day", () => {
		const dates = ["2027-07-31", "2027-08-01", "2027-08-31", "2027-09-01"];
		assert.deepEqual(
			dates.filter((date) => closureOn(restaurant, date)),
			dates.slice(1, 3),
		);
		const saturdays = { hours: [shift(6, "20:00", "01:00")], closures };
		const running = (date) => runningShift(saturdays, serviceMoments(instantOf(date, "00:30")));
		assert.deepEqual([running("2027-08-01").date, running("2027-08-08")], ["2027-07-31", null]);
	});

	test("the next shift is later today, on a later day, after a closure, or none", () => {
		const next = (date, time) => nextShift(restaurant, instantOf(date, time));
		assert.deepEqual(next("2027-05-14", "16:00"), { ...hours[0], date: "2027-05-14" });
		assert.deepEqual(next("2027-05-14", "20:00"), { ...hours[1], date: "2027-05-21" });
		assert.deepEqual(next("2027-07-31", "12:00"), { ...hours[1], date: "2027-09-03" });
		assert.equal(nextShift({ hours: [] }, 0), null);
	});

	test("shifts overlap within a day, past midnight and round the week, but may touch", () => {
		const late = shift(6, "20:00", "02:00");
		assert.equal(shiftsOverlap([late, shift(6, "13:00", "20:01")]), true);
		assert.equal(shiftsOverlap([late, shift(0, "01:59", "04:00")]), true);
		assert.equal(
			shiftsOverlap([late, shift(0, "02:00", "04:00"), shift(6, "13:00", "20:00")]),
			false,
		);
		assert.equal(shiftsOverlap([]), false);
	});

	test("a sitting after midnight is still dinner", () => {
		assert.deepEqual([719, 720, 1080, 1470].map(mealOf), [
			"breakfast",
			"lunch",
			"dinner",
			"dinner",
		]);
	});
});

test("the quick way to a day's instants agrees with the exact one around both clock changes", () => {
	for (const first of ["2027-03-24", "2027-10-27"]) {
		for (let days = 0; days < 8; days += 1) {
			const date = addDays(first, days);
			for (let hour = 0; hour < 48; hour += 1) {
				const exact = instantOf(
					addDays(date, Math.floor(hour / 24)),
					`${String(hour % 24).padStart(2, "0")}:30`,
				);
				assert.equal(instantsFrom(date)(hour * 60 + 30), exact, `${date} +${hour}h`);
			}
		}
	}
});
