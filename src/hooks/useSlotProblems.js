import { plannedSlots, rangesOutside } from "../utils/slotPlan";
import useHasNoSlots from "./useHasNoSlots";
import useManageView from "./useManageView";

/** Whether a restaurant `hasNone`, and its slots `outside` opening hours, without reading the rest. */
const useSlotProblems = (restaurant) => {
	const { hours } = restaurant;
	const hasNone = useHasNoSlots(restaurant);
	const outside = useManageView(
		"watchSlots",
		restaurant,
		hours.length > 0 && { ranges: rangesOutside(hours) },
	);
	return { hasNone, outside: plannedSlots(outside.data ?? []) };
};

export default useSlotProblems;
