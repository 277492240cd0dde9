import { sittingsOn } from "../../functions/domain/availability.js";
import { groupsOf } from "./lists.js";
import { whyShut } from "./serviceDay.js";

const conflictOf = (restaurant, offered, booked) => {
	const sitting = offered.find(({ time }) => time === booked.time);
	if (!sitting) return whyShut(restaurant, booked) ?? "noSlot";
	return booked.guests > sitting.covers ? "overCovers" : null;
};

/**
 * The stretches of time, `{conflict, from, until}`, whose bookings these hours, closures and slots
 * would not have taken: "closed", "outsideHours", "noSlot" or "overCovers". `booked` lists every
 * booked time in order, as `{date, time, slotTime, guests}`.
 */
export const spansInConflict = (restaurant, slots, booked) => {
	const spans = [];
	for (const [date, ofDay] of groupsOf(booked, (each) => each.date)) {
		const offered = sittingsOn(restaurant, slots, date);
		for (const each of ofDay) {
			const conflict = conflictOf(restaurant, offered, each);
			if (spans.at(-1)?.conflict !== conflict) spans.push({ conflict, from: each.slotTime });
			spans.at(-1).until = each.slotTime + 1;
		}
	}
	return spans.filter(({ conflict }) => conflict);
};
