import { useMemo, useState } from "react";
import { BOOKING_STATUSES } from "../../functions/domain/bookingStatus.js";
import { INBOX_PAGE, INBOX_TABS, withGuest } from "../utils/inbox";
import { reachOfDay } from "../utils/serviceDay";
import useManageView from "./useManageView";
import useRestaurantBookings from "./useRestaurantBookings";

const ALL_PENDING = { ...INBOX_TABS.pending, spans: [{}] };

/** How many requests wait for an answer. */
export const usePendingCount = (restaurant) =>
	useManageView("watchTotals", restaurant, ALL_PENDING).data?.[0].parties ?? 0;

/** A tab of the inbox, for all days or one `date`. A `search` finds that day's guests in any tab. */
const useInbox = (restaurant, { tab, date, search }) => {
	const span = date && reachOfDay(restaurant.hours, date);
	const listed = useRestaurantBookings(restaurant, {
		...INBOX_TABS[tab],
		...span,
		size: INBOX_PAGE,
	});

	// Firestore cannot look inside a name. So the first search reads the day, and later ones reuse it.
	const [searchedDate, setSearchedDate] = useState(null);
	if (search && searchedDate !== date) setSearchedDate(date);
	if (searchedDate && searchedDate !== date) setSearchedDate(null);
	const day = useRestaurantBookings(
		restaurant,
		searchedDate === date && { statuses: BOOKING_STATUSES, ...span },
	);

	const source = search ? day : listed;
	const data = useMemo(() => {
		const bookings = source.data?.filter((booking) => !date || booking.date === date);
		return bookings && search ? withGuest(bookings, search) : bookings;
	}, [source.data, date, search]);
	return { ...source, data };
};

export default useInbox;
