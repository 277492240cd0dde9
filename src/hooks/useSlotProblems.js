import { WEEK } from "../utils/formats";
import { plannedSlots, rangesOutside } from "../utils/slotPlan";
import useManageView from "./useManageView";

const ANY_SLOT = { ranges: [{ weekdays: WEEK, most: 1 }] };

/** Whether a restaurant `hasNone`, and its slots `outside` opening hours, without reading the rest. */
const useSlotProblems = (restaurant) => {
	const { hours } = restaurant;
	const any = useManageView("watchSlots", restaurant, ANY_SLOT);
	const outside = useManageView(
		"watchSlots",
		restaurant,
		hours.length > 0 && { ranges: rangesOutside(hours) },
	);
	return { hasNone: any.data?.length === 0, outside: plannedSlots(outside.data ?? []) };
};

export default useSlotProblems;
