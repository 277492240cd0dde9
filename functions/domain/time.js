import { DateTime } from "luxon";

// An instant is epoch milliseconds. A date ("YYYY-MM-DD") and a time ("HH:mm") are Madrid's.
export const ZONE = "Europe/Madrid";
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_A_DAY = 24 * 60;

const inMadrid = (instant) => DateTime.fromMillis(instant, { zone: ZONE });
const calendarDay = (date) => DateTime.fromISO(date, { zone: "utc" });
const twoDigits = (number) => String(number).padStart(2, "0");

// Years 2000 to 2999, since a timestamp cannot hold the calendar's far ends.
export const isDate = (text) => /^2\d{3}-\d\d-\d\d$/.test(text) && calendarDay(text).isValid;
export const isTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeOfMinutes = (minutes) =>
	`${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;

export const madridDate = (instant) => inMadrid(instant).toISODate();

export const madridTime = (instant) => {
	const { hour, minute } = inMadrid(instant);
	return timeOfMinutes(hour * 60 + minute);
};

/** Minutes that Madrid is ahead of UTC. */
export const madridOffset = (instant) => inMadrid(instant).offset;

export const addDays = (date, days) => calendarDay(date).plus({ days }).toISODate();

/** 0 is Sunday. */
export const weekdayOf = (date) => calendarDay(date).weekday % 7;

/** Null for a time that the clock change skips; the first of a time that it repeats. */
export const instantOf = (date, time) => {
	const moment = DateTime.fromISO(`${date}T${time}`, { zone: ZONE });
	if (moment.hour * 60 + moment.minute !== minutesOf(time)) return null;
	return Math.min(...moment.getPossibleOffsets().map((reading) => reading.toMillis()));
};

/** `instantOf` by minutes from a date's start, into the next day. Cheap unless the clocks change. */
export const instantsFrom = (date) => {
	const midnight = Date.parse(`${date}T00:00:00Z`);
	const [before, after] = [midnight - DAY, midnight + 2 * DAY].map(madridOffset);
	if (before === after) return (minutes) => midnight + (minutes - before) * MINUTE;
	return (minutes) =>
		instantOf(addDays(date, Math.floor(minutes / MINUTES_A_DAY)), timeOfMinutes(minutes));
};
