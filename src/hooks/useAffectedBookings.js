import { useMemo } from "react";
import { LIVE_STATUSES } from "../../functions/domain/bookingStatus.js";
import { inConflict } from "../utils/serviceDay";
import useNow from "./useNow";
import useRestaurantBookings from "./useRestaurantBookings";

/**
 * Follows the coming bookings that have one of the `conflicts` with a `restaurant` and its `slots`,
 * which need not be saved yet. `from` and `to` narrow the dates. Where there are too many bookings
 * to check, `cutAt` is the date that the check reached.
 */
const useAffectedBookings = ({ restaurant, slots, conflicts, from, to }) => {
	const now = useNow();
	const { data, error, retry, isCut } = useRestaurantBookings(restaurant, {
		statuses: LIVE_STATUSES,
		from,
		to,
	});
	const all = useMemo(
		() => inConflict(restaurant, slots ?? [], data ?? []),
		[restaurant, slots, data],
	);
	return {
		affected: all.filter(
			({ conflict, slotTime }) => conflicts.includes(conflict) && slotTime > now,
		),
		cutAt: isCut ? data.at(-1)?.date : undefined,
		failed: !data && Boolean(error),
		retry,
	};
};

export default useAffectedBookings;
