import { useQuery } from "@tanstack/react-query";
import { USUAL_DINNER } from "../../functions/domain/hours.js";
import { useOnline, useServices } from "../context/AppContext";

/**
 * A day's free times for a party, and where there are none, the next days with room. With
 * `bookingId`, the covers of that booking of the guest's count as free. With `byPhone`, they are
 * the times that a manager may give a caller.
 */
const useAvailability = ({ restaurantId, date, partySize, time, bookingId, byPhone }) => {
	const { bookings } = useServices();
	const online = useOnline();

	const day = useQuery({
		queryKey: ["availability", restaurantId, date, partySize, bookingId, byPhone],
		queryFn: async () =>
			(await bookings.getAvailability({ restaurantId, date, partySize, bookingId, byPhone })).times,
		placeholderData: (earlier, query) => (query?.queryKey.includes(date) ? earlier : undefined),
		enabled: online,
	});

	const later = useQuery({
		queryKey: ["nextDays", restaurantId, date, partySize],
		queryFn: async () =>
			(
				await bookings.findTables({
					restaurantIds: [restaurantId],
					date,
					partySize,
					time: time || USUAL_DINNER,
				})
			).tables[restaurantId].nextDays,
		enabled: online && !byPhone && day.data?.length === 0,
	});

	return {
		times: day.data,
		error: day.error,
		refresh: () => day.refetch(),
		nextDays: later.data ?? [],
		/** The offer for the chosen time, while it is free. */
		offer: day.data?.find((each) => each.time === time),
	};
};

export default useAvailability;
