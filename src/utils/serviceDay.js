import { coversTaken, sittingsOn } from "../../functions/domain/availability.js";
import { isLive } from "../../functions/domain/bookingStatus.js";
import {
	closureOn,
	mealOf,
	serviceMinutes,
	shiftsOn,
	spanOf,
} from "../../functions/domain/hours.js";
import {
	addDays,
	instantOf,
	MINUTES_A_DAY,
	minutesOf,
	timeOfMinutes,
	weekdayOf,
} from "../../functions/domain/time.js";
import { groupsOf } from "./lists.js";

const NEXT_NOON = MINUTES_A_DAY + minutesOf("12:00");

export const startOfDay = (date) => instantOf(date, "00:00");

/** An instant after all of a service day's bookings, also those made under longer hours. */
export const endOfService = ({ hours }, date) => {
	const ends = shiftsOn(hours, weekdayOf(date)).map((shift) => spanOf(shift).end);
	return instantOf(addDays(date, 1), timeOfMinutes(Math.max(NEXT_NOON, ...ends)));
};

const totalsOf = (entries) => ({
	booked: entries.reduce((sum, { partySize = 0 }) => sum + partySize, 0),
	covers: entries.reduce((sum, { covers = 0 }) => sum + covers, 0),
});

/** A day's covers `booked` and on offer, in all and by meal. Guests who have eaten still count. */
export const coversOn = (restaurant, slots, date, bookings) => {
	const midnight = startOfDay(addDays(date, 1));
	const parties = bookings
		.filter((booking) => isLive(booking) || booking.status === "completed")
		.map(({ time, slotTime, partySize }) => ({
			partySize,
			minutes: minutesOf(time) + (slotTime < midnight ? 0 : MINUTES_A_DAY),
		}));
	const entries = [...sittingsOn(restaurant, slots, date), ...parties].sort(
		(a, b) => a.minutes - b.minutes,
	);
	return {
		...totalsOf(entries),
		parties: parties.length,
		meals: groupsOf(entries, ({ minutes }) => mealOf(minutes)).map(([meal, ofMeal]) => ({
			meal,
			...totalsOf(ofMeal),
		})),
	};
};

/** Why the restaurant is shut at a booking's time, "closed" or "outsideHours", or else null. */
export const whyShut = (restaurant, { date, time }) => {
	if (closureOn(restaurant, date)) return "closed";
	return serviceMinutes(restaurant.hours, weekdayOf(date), time) === null ? "outsideHours" : null;
};

/**
 * The live bookings that these hours, closures and slots would not have taken, each with its
 * `conflict`: "closed", "outsideHours", "noSlot" or "overCovers".
 */
export const inConflict = (restaurant, slots, bookings) =>
	groupsOf(bookings.filter(isLive), ({ date }) => date).flatMap(([date, ofDay]) => {
		const sittings = sittingsOn(restaurant, slots, date);
		const taken = coversTaken(ofDay);
		const conflictAt = (time) => {
			const sitting = sittings.find((each) => each.time === time);
			if (!sitting) return whyShut(restaurant, { date, time }) ?? "noSlot";
			return taken[time] > sitting.covers ? "overCovers" : null;
		};
		return groupsOf(ofDay, ({ time }) => time).flatMap(([time, atTime]) => {
			const conflict = conflictAt(time);
			return conflict ? atTime.map((booking) => ({ ...booking, conflict })) : [];
		});
	});
