import { withServiceDay } from "../../functions/domain/availability.js";
import { closureOn, serviceMinutes, shiftsOn, spanOf } from "../../functions/domain/hours.js";
import {
	addDays,
	instantOf,
	MINUTES_A_DAY,
	minutesOf,
	timeOfMinutes,
	weekdayOf,
} from "../../functions/domain/time.js";

// Which day a booking belongs to is `withServiceDay`'s to say. These are the spans to look for it in.

/** Until this time, a booking may belong to a shift of the day before that has since been shortened. */
export const END_OF_MORNING = "12:00";

const spansOn = (hours, date) => shiftsOn(hours, weekdayOf(date)).map(spanOf);

// The hour that the clocks skip ends at 03:00.
const instantOn = (date, minutes) =>
	instantOf(date, timeOfMinutes(minutes)) ?? instantOf(date, "03:00");

/** The instant at which `serviceDateAt` turns to `date`: midnight, or the end of a shift across it. */
export const startOfService = (hours, date) =>
	instantOn(
		date,
		Math.max(0, ...spansOn(hours, addDays(date, -1)).map(({ end }) => end - MINUTES_A_DAY)),
	);

export const spanOfService = (hours, date) => ({
	from: startOfService(hours, date),
	until: startOfService(hours, addDays(date, 1)),
});

/** The shut hours after a day's service, where the bookings of a shortened shift are left. */
export const nightAfter = (hours, date) => {
	const next = addDays(date, 1);
	const from = startOfService(hours, next);
	const opening = Math.min(
		minutesOf(END_OF_MORNING),
		...spansOn(hours, next).map(({ start }) => start),
	);
	return { from, until: Math.max(from, instantOn(next, opening)) };
};

/** Holds a day's bookings whatever the hours were when they were made, and some of other days. */
export const reachOfDay = (hours, date) => {
	const next = addDays(date, 1);
	return {
		from: instantOn(date, 0),
		until: Math.max(startOfService(hours, next), instantOf(next, END_OF_MORNING)),
	};
};

export const withDays = (hours, list) => list.map((each) => withServiceDay(each, hours));

/** Why the restaurant is shut at a booking's time, "closed" or "outsideHours", or else null. */
export const whyShut = (restaurant, { date, time }) => {
	if (closureOn(restaurant, date)) return "closed";
	return serviceMinutes(restaurant.hours, weekdayOf(date), time) === null ? "outsideHours" : null;
};
