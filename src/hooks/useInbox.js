import { useMemo, useState } from "react";
import { INBOX_PAGE, INBOX_TABS, withGuest } from "../utils/inbox";
import useRestaurantBookings from "./useRestaurantBookings";

const MOST_LISTED = 8 * INBOX_PAGE;

/** How many requests wait for an answer, counted up to a page. */
export const usePendingCount = (restaurant) =>
	useRestaurantBookings(restaurant, { ...INBOX_TABS.pending, most: INBOX_PAGE }).data?.length ?? 0;

/**
 * A tab of the inbox. Across all days it is read by pages, and `more` is set while another can be
 * had. One `date` is read whole, and a `search` finds its guests whichever tab they are in.
 */
const useInbox = (restaurant, { tab, date, search }) => {
	const [{ most, earlier }, setPage] = useState({ most: INBOX_PAGE });
	const source = useRestaurantBookings(
		restaurant,
		date ? { from: date, to: date } : { ...INBOX_TABS[tab], most },
	);
	const isGrowing = Boolean(earlier) && !source.data && source.error?.reason !== "not-allowed";
	const bookings = isGrowing ? earlier : source.data;
	const data = useMemo(
		() =>
			bookings &&
			(search
				? withGuest(bookings, search)
				: bookings.filter(({ status }) => INBOX_TABS[tab].statuses.includes(status))),
		[bookings, search, tab],
	);

	// A longer list is read from its start, so doubling keeps the reads in proportion to its length.
	const more = () => setPage({ most: 2 * most, earlier: bookings });
	return {
		...source,
		data,
		isGrowing,
		more: !date && source.isCut && most < MOST_LISTED ? more : undefined,
	};
};

export default useInbox;
