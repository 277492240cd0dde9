import { WEEK } from "../utils/formats";
import useManageView from "./useManageView";

const ANY_SLOT = { ranges: [{ weekdays: WEEK, most: 1 }] };

/** Whether a restaurant is known to have no slot, for one read. */
const useHasNoSlots = (restaurant) =>
	useManageView("watchSlots", restaurant, ANY_SLOT).data?.length === 0;

export default useHasNoSlots;
