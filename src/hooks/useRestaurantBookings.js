import { useMemo } from "react";
import { withServiceDay } from "../../functions/domain/availability.js";
import { BOOKING_STATUSES } from "../../functions/domain/bookingStatus.js";
import { useServices } from "../context/AppContext";
import { coversOn, endOfService, startOfDay } from "../utils/serviceDay";
import { together, useMine } from "./useLive";
import { useStaffPart } from "./useStaffData";

const MOST_FOLLOWED = 2000;

/**
 * Follows a restaurant's bookings for its manager, in order of time, from one service date to
 * another if given. `isCut` tells that there may be more than the `most` that were read.
 */
const useRestaurantBookings = (
	restaurant,
	{ statuses = BOOKING_STATUSES, from, to, newestFirst = false, most = MOST_FOLLOWED },
) => {
	const { manage } = useServices();
	const { id: restaurantId, hours } = restaurant;
	const request = {
		restaurantId,
		statuses,
		from: from && startOfDay(from),
		until: to && endOfService(restaurant, to),
		newestFirst,
		most,
	};
	const source = useMine(`inbox/${JSON.stringify(request)}`, (observer) =>
		manage.watchBookings(request, observer),
	);
	const data = useMemo(
		() =>
			source.data
				?.map((booking) => withServiceDay(booking, hours))
				.filter(({ date }) => date >= (from ?? date) && date <= (to ?? date)),
		[source.data, hours, from, to],
	);
	return { ...source, data, isCut: source.data?.length === most };
};

/** One of the restaurant's bookings, or null where it has none with this id. */
export const useRestaurantBooking = ({ id, hours }, bookingId) => {
	const { manage } = useServices();
	const { data, ...source } = useMine(bookingId && `inbox/booking/${bookingId}`, (observer) =>
		manage.watchBooking(bookingId, observer),
	);
	return {
		...source,
		data: data && (data.restaurantId === id ? withServiceDay(data, hours) : null),
	};
};

/** Follows a service day's `coversOn`. */
export const useDayCovers = (restaurant, date) => {
	const sources = [
		useStaffPart("slots", restaurant.id),
		useRestaurantBookings(restaurant, { from: date, to: date }),
	];
	const [slots, bookings] = sources.map(({ data }) => data);
	const covers = useMemo(
		() => slots && bookings && coversOn(restaurant, slots, date, bookings),
		[restaurant, slots, date, bookings],
	);
	return together(sources, covers);
};

export default useRestaurantBookings;
