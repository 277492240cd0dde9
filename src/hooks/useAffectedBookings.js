import { useMemo, useState } from "react";
import { lastBookableDate } from "../../functions/domain/availability.js";
import { LIVE_STATUSES } from "../../functions/domain/bookingStatus.js";
import { serviceDateAt } from "../../functions/domain/hours.js";
import { spansInConflict } from "../utils/conflicts";
import { nightAfter } from "../utils/serviceDay";
import { sumOf } from "../utils/sums";
import { together } from "./useLive";
import useManageView from "./useManageView";
import useNow from "./useNow";

const later = (a, b) => (a > b ? a : b);

/** Follows the guests booked for each time from today on, or within the dates `from` and `to`. */
const useBookedTimes = (restaurant, { from = "", to }, now) => {
	const { hours } = restaurant;
	const first = later(from, serviceDateAt({ hours }, now));
	// No ledger lies beyond the last bookable date.
	const horizon = later(first, lastBookableDate(now));
	return useManageView("watchSittings", restaurant, {
		hours,
		from: first,
		to: to && to < horizon ? to : horizon,
		until: to && nightAfter(hours, to).until,
	});
};

/**
 * Finds the coming bookings that would have one of the `conflicts` with these `hours`, `closure` and
 * `slots`, which need not be saved yet: their `count`, and the `spans` of time that hold them.
 * Until a change `isChecked`, these stay what was last found.
 */
const useAffectedBookings = ({ restaurant, conflicts, hours, closure, slots }) => {
	const now = useNow();
	const booked = useBookedTimes(restaurant, closure ?? {}, now);
	const inConflict = useMemo(
		() =>
			spansInConflict(
				{ hours: hours ?? restaurant.hours, closures: closure ? [closure] : restaurant.closures },
				slots ?? [],
				booked.data?.filter(({ slotTime }) => slotTime > now) ?? [],
			),
		[restaurant, hours, closure, slots, booked.data, now],
	);
	const spans = inConflict.filter(({ conflict }) => conflicts.includes(conflict));
	const totals = useManageView(
		"watchTotals",
		restaurant,
		spans.length > 0 && { statuses: LIVE_STATUSES, spans },
	);
	const { data, error, retry } = together(
		spans.length > 0 ? [booked, totals] : [booked],
		spans.map((span, index) => ({ ...span, parties: totals.data?.[index].parties })),
	);
	const [found, setFound] = useState([]);
	if (data && JSON.stringify(data) !== JSON.stringify(found)) setFound(data);
	return { spans: found, count: sumOf(found, "parties"), isChecked: Boolean(data), error, retry };
};

export default useAffectedBookings;
