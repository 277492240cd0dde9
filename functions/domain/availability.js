import { isLive } from "./bookingStatus.js";
import { closureOn, serviceDateAt, serviceMinutes } from "./hours.js";
import { LIMITS } from "./limits.js";
import { Refusal } from "./Refusal.js";
import {
	addDays,
	HOUR,
	instantsFrom,
	madridDate,
	madridTime,
	MINUTES_A_DAY,
	minutesOf,
	weekdayOf,
} from "./time.js";

const LEAD = LIMITS.leadHours * HOUR;

export const lastBookableDate = (now) => addDays(madridDate(now), LIMITS.daysAhead);

/**
 * A service day's sittings in order: `{time, minutes, slotTime, covers}` for each slot that lies
 * inside a shift and exists on that day's clock.
 */
export const sittingsOn = (restaurant, slots, date) => {
	if (closureOn(restaurant, date)) return [];
	const weekday = weekdayOf(date);
	const instantAt = instantsFrom(date);
	const sittings = new Map();
	for (const { time, covers } of slots.filter((slot) => slot.weekday === weekday)) {
		const minutes = serviceMinutes(restaurant.hours, weekday, time);
		if (minutes === null || sittings.get(time)?.covers >= covers) continue;
		const slotTime = instantAt(minutes);
		if (slotTime !== null) sittings.set(time, { time, minutes, slotTime, covers });
	}
	return [...sittings.values()].sort((a, b) => a.minutes - b.minutes);
};

const whyUnavailable = (sitting, taken, { partySize, now, lead = LEAD }) => {
	if (sitting.slotTime - now < lead) return lead > 0 ? "too-soon" : "booking-passed";
	return (taken[sitting.time] ?? 0) + partySize > sitting.covers ? "slot-taken" : null;
};

/** The sittings of a day, `{restaurant, slots, date, taken}`, that a party can book. */
export const freeSittings = ({ restaurant, slots, date, taken }, request) =>
	date > lastBookableDate(request.now)
		? []
		: sittingsOn(restaurant, slots, date).filter(
				(sitting) => !whyUnavailable(sitting, taken, request),
			);

/** The sitting at `request.time` if it is among `freeSittings`; else a refusal that says why. */
export const claimSitting = ({ restaurant, slots, date, taken }, request) => {
	if (date > lastBookableDate(request.now)) throw new Refusal("date-too-far");
	if (closureOn(restaurant, date)) throw new Refusal("restaurant-closed");
	const sitting = sittingsOn(
		restaurant,
		slots.filter(({ time }) => time === request.time),
		date,
	)[0];
	const reason = sitting ? whyUnavailable(sitting, taken, request) : "time-not-offered";
	if (reason) throw new Refusal(reason);
	return sitting;
};

/** The `count` sittings closest to a time of day, in the day's order. */
export const nearestSittings = (sittings, time, count) => {
	const gap = ({ minutes }) =>
		Math.min(...[0, MINUTES_A_DAY].map((day) => Math.abs(minutes - minutesOf(time) - day)));
	const nearest = [...sittings].sort((a, b) => gap(a) - gap(b)).slice(0, count);
	return sittings.filter((sitting) => nearest.includes(sitting));
};

/** A booking with its service `date` and `time`, worked out from `slotTime` where it stores none. */
export const withServiceDay = (booking, hours = []) =>
	booking.date
		? booking
		: {
				...booking,
				date: serviceDateAt({ hours }, booking.slotTime),
				time: madridTime(booking.slotTime),
			};

/** Covers taken by time, after a party arrives or, with a negative number, leaves. */
export const withCovers = (taken, time, covers) => {
	const { [time]: before = 0, ...others } = taken;
	return before + covers > 0 ? { ...others, [time]: before + covers } : others;
};

export const coversTaken = (bookings) =>
	bookings
		.filter(isLive)
		.reduce((taken, { time, partySize }) => withCovers(taken, time, partySize), {});
