import { mealOf } from "../../functions/domain/hours.js";
import { instantsFrom } from "../../functions/domain/time.js";
import { groupsOf, range } from "./lists.js";
import { spanOfService } from "./serviceDay.js";
import { sumOf } from "./sums.js";

const HOURS_BY_MEAL = groupsOf(
	range(24).map((hour) => hour * 60),
	mealOf,
);

/** A service day cut into `{meal, from, until}`. The small hours belong to dinner. */
export const mealSpans = (hours, date) => {
	const day = spanOfService(hours, date);
	const instantAt = instantsFrom(date);
	const starts = HOURS_BY_MEAL.map(([, [minutes]]) => Math.max(day.from, instantAt(minutes)));
	return HOURS_BY_MEAL.map(([meal], index) => ({
		meal,
		from: starts[index],
		until: starts[index + 1] ?? day.until,
	}));
};

/**
 * The `totals` of a day's spans, less the bookings of the night `before` that are not this day's, and
 * with those of the night `after` that are.
 */
export const withNights = (totals, date, before, after) => {
	const gone = before.filter((booking) => booking.date !== date);
	const come = after.filter((booking) => booking.date === date);
	return totals.map(({ parties, guests }, index) => {
		const less = index === 0 ? gone : [];
		const more = index === totals.length - 1 ? come : [];
		return {
			parties: parties - less.length + more.length,
			guests: guests - sumOf(less, "partySize") + sumOf(more, "partySize"),
		};
	});
};

/** Covers `booked` and on offer, in all and in each of the `spans` that has any. */
export const coversIn = (spans, totals, sittings) => {
	const parts = spans.map(({ meal, from, until }, index) => ({
		meal,
		booked: totals[index].guests,
		covers: sumOf(
			sittings.filter(({ slotTime }) => from <= slotTime && slotTime < until),
			"covers",
		),
	}));
	return {
		booked: sumOf(parts, "booked"),
		covers: sumOf(parts, "covers"),
		parties: sumOf(totals, "parties"),
		meals: parts.filter(({ booked, covers }) => booked + covers > 0),
	};
};
