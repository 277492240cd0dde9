import { closureOn, serviceMinutes, shiftsOn, spanOf } from "../../functions/domain/hours.js";
import {
	addDays,
	instantOf,
	madridDate,
	madridTime,
	MINUTES_A_DAY,
	minutesOf,
	timeOfMinutes,
	weekdayOf,
} from "../../functions/domain/time.js";
import { groupsOf } from "./lists.js";

const END_OF_NIGHT = minutesOf("05:00");

/**
 * The instant at which one service day gives way to `date`: the end of the night, unless the hours
 * say otherwise. So a booking in the small hours keeps its day when its shift is shortened.
 */
export const startOfService = (hours, date) => {
	const spansOn = (day) => shiftsOn(hours, weekdayOf(day)).map(spanOf);
	const minutes = Math.max(
		Math.min(END_OF_NIGHT, ...spansOn(date).map(({ start }) => start)),
		...spansOn(addDays(date, -1)).map(({ end }) => end - MINUTES_A_DAY),
	);
	// The hour that the clocks skip ends at 03:00.
	return instantOf(date, timeOfMinutes(minutes)) ?? instantOf(date, "03:00");
};

export const spanOfService = (hours, date) => ({
	from: startOfService(hours, date),
	until: startOfService(hours, addDays(date, 1)),
});

/** The service day whose span holds an instant. */
export const dayOfService = (hours, instant) => {
	const date = madridDate(instant);
	return instant < startOfService(hours, date) ? addDays(date, -1) : date;
};

/** Gives a list that is sorted by `slotTime` the `date` and `time` under which managers find it. */
export const withDays = (hours, list) =>
	groupsOf(list, ({ slotTime }) => slotTime).flatMap(([slotTime, items]) => {
		const when = { date: dayOfService(hours, slotTime), time: madridTime(slotTime) };
		return items.map((item) => ({ ...item, ...when }));
	});

/** Why the restaurant is shut at a booking's time, "closed" or "outsideHours", or else null. */
export const whyShut = (restaurant, { date, time }) => {
	if (closureOn(restaurant, date)) return "closed";
	return serviceMinutes(restaurant.hours, weekdayOf(date), time) === null ? "outsideHours" : null;
};
