import { useMemo } from "react";
import { sittingsOn } from "../../functions/domain/availability.js";
import { LIVE_STATUSES } from "../../functions/domain/bookingStatus.js";
import { addDays, weekdayOf } from "../../functions/domain/time.js";
import { coversIn, mealSpans, withNights } from "../utils/covers";
import { nightAfter, spanOfService } from "../utils/serviceDay";
import { together } from "./useLive";
import useManageView from "./useManageView";
import useRestaurantBookings from "./useRestaurantBookings";

// Guests who have eaten still count.
const COUNTED = [...LIVE_STATUSES, "completed"];

/** Follows a service day's `coversIn`, as a whole or `byMeal`. */
const useDayCovers = (restaurant, date, { byMeal = false } = {}) => {
	const { hours } = restaurant;
	const spans = useMemo(
		() => (byMeal ? mealSpans(hours, date) : [spanOfService(hours, date)]),
		[hours, date, byMeal],
	);
	const sources = [
		useManageView("watchSlots", restaurant, { ranges: [{ weekdays: [weekdayOf(date)] }] }),
		useManageView("watchTotals", restaurant, { statuses: COUNTED, spans }),
		useRestaurantBookings(restaurant, {
			statuses: COUNTED,
			...nightAfter(hours, addDays(date, -1)),
		}),
		useRestaurantBookings(restaurant, { statuses: COUNTED, ...nightAfter(hours, date) }),
	];
	const [slots, totals, before, after] = sources.map(({ data }) => data);
	const covers = useMemo(() => {
		if (!slots || !totals || !before || !after) return undefined;
		const booked = withNights(totals, date, before, after);
		return coversIn(spans, booked, sittingsOn(restaurant, slots, date));
	}, [restaurant, slots, date, spans, totals, before, after]);
	return together(sources, covers);
};

export default useDayCovers;
