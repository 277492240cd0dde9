import { useMemo } from "react";
import { useServices } from "../context/AppContext";
import { withDays } from "../utils/serviceDay";
import { useMine } from "./useLive";
import useManageView from "./useManageView";

/**
 * Follows a restaurant's bookings for its manager, in order of time and `size` at a time. `more` is
 * set while further ones can be had.
 */
const useRestaurantBookings = (restaurant, request) => {
	const { data: pages, ...source } = useManageView("watchBookings", restaurant, request);
	const { hours } = restaurant;
	const data = useMemo(() => pages && withDays(hours, pages.items), [pages, hours]);
	return { ...source, data, more: pages?.more, isGrowing: Boolean(pages?.isGrowing) };
};

/** One of the restaurant's bookings, or null where it has none with this id. */
export const useRestaurantBooking = ({ id, hours }, bookingId) => {
	const { manage } = useServices();
	const { data, ...source } = useMine(bookingId && `inbox/booking/${bookingId}`, (observer) =>
		manage.watchBooking(bookingId, observer),
	);
	return {
		...source,
		data: data && (data.restaurantId === id ? withDays(hours, [data])[0] : null),
	};
};

export default useRestaurantBookings;
