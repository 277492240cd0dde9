import { useMemo } from "react";
import { sittingsOn } from "../../functions/domain/availability.js";
import { LIVE_STATUSES } from "../../functions/domain/bookingStatus.js";
import { weekdayOf } from "../../functions/domain/time.js";
import { coversIn, mealSpans } from "../utils/covers";
import { spanOfService } from "../utils/serviceDay";
import { together } from "./useLive";
import useManageView from "./useManageView";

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
	];
	const [slots, totals] = sources.map(({ data }) => data);
	const covers = useMemo(
		() => slots && totals && coversIn(spans, totals, sittingsOn(restaurant, slots, date)),
		[restaurant, slots, date, spans, totals],
	);
	return together(sources, covers);
};

export default useDayCovers;
