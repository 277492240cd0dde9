import { addDays, madridDate, madridTime, MINUTES_A_DAY, minutesOf, weekdayOf } from "./time.js";

/** The time that a search for a table aims at until the visitor names one. */
export const USUAL_DINNER = "21:00";

const DINNER_FROM = minutesOf("18:00");
const LUNCH_FROM = minutesOf("12:00");
const DAYS_TO_LOOK_AHEAD = 366;

export const shiftsOn = (hours, weekday) =>
	hours
		.filter((shift) => shift.weekday === weekday)
		.sort((a, b) => minutesOf(a.open) - minutesOf(b.open));

/** A shift in minutes from its service day's start. A close at or before the open is next day. */
export const spanOf = ({ open, close }) => {
	const start = minutesOf(open);
	const end = minutesOf(close);
	return { start, end: end > start ? end : end + MINUTES_A_DAY };
};

const shiftAt = (hours, weekday, minutes) =>
	hours.find((shift) => {
		if (shift.weekday !== weekday) return false;
		const { start, end } = spanOf(shift);
		return start <= minutes && minutes < end;
	});

/**
 * Where a time falls in a service day, in minutes from its start (1,440 or more after midnight),
 * or null outside every shift.
 */
export const serviceMinutes = (hours, weekday, time) =>
	[minutesOf(time), minutesOf(time) + MINUTES_A_DAY].find((minutes) =>
		shiftAt(hours, weekday, minutes),
	) ?? null;

export const mealOf = (minutes) => {
	if (minutes < LUNCH_FROM) return "breakfast";
	return minutes < DINNER_FROM ? "lunch" : "dinner";
};

export const closureOn = ({ closures = [] }, date) =>
	closures.find(({ from, to }) => from <= date && date <= to);

/** An instant as a point in yesterday's service day and in today's. One serves a whole list. */
export const serviceMoments = (instant) => {
	const today = madridDate(instant);
	const minutes = minutesOf(madridTime(instant));
	return [1, 0].map((daysAgo) => {
		const date = addDays(today, -daysAgo);
		return { date, weekday: weekdayOf(date), minutes: minutes + daysAgo * MINUTES_A_DAY };
	});
};

/** The shift being served at `serviceMoments(instant)`, with its service date, or null. */
export const runningShift = (restaurant, moments) => {
	for (const { date, weekday, minutes } of moments) {
		const shift = shiftAt(restaurant.hours, weekday, minutes);
		if (shift && !closureOn(restaurant, date)) return { ...shift, date };
	}
	return null;
};

/** The service day that a restaurant is in: yesterday's until its late shift closes. */
export const serviceDateAt = (restaurant, instant) =>
	runningShift(restaurant, serviceMoments(instant))?.date ?? madridDate(instant);

/** The next shift to open, with its date, or null for a restaurant that has none within a year. */
export const nextShift = (restaurant, instant) => {
	const now = serviceMoments(instant).at(-1);
	for (let days = 0; days <= DAYS_TO_LOOK_AHEAD && restaurant.hours.length > 0; days += 1) {
		const date = addDays(now.date, days);
		const shift = shiftsOn(restaurant.hours, weekdayOf(date)).find(
			({ open }) => days > 0 || minutesOf(open) > now.minutes,
		);
		if (shift && !closureOn(restaurant, date)) return { ...shift, date };
	}
	return null;
};

/** Whether any two shifts of the week run at once, a late one into the next day's included. */
export const shiftsOverlap = (hours) => {
	const spans = hours
		.map((shift) => {
			const { start, end } = spanOf(shift);
			return {
				start: start + shift.weekday * MINUTES_A_DAY,
				end: end + shift.weekday * MINUTES_A_DAY,
			};
		})
		.sort((a, b) => a.start - b.start);
	return spans.some(
		({ end }, index) => end > (spans[index + 1]?.start ?? spans[0].start + 7 * MINUTES_A_DAY),
	);
};
