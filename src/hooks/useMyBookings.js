import { useServices } from "../context/AppContext";
import { useMine } from "./useLive";

const useMyBookings = () => {
	const { bookings } = useServices();
	return useMine("bookings", (observer, uid) => bookings.watchMine(uid, observer), { save: true });
};

/** One booking. One that the list does not hold, such as one made this instant, is followed apart. */
export const useMyBooking = (bookingId) => {
	const { bookings } = useServices();
	const all = useMyBookings();
	const listed = all.data?.find(({ id }) => id === bookingId);
	const apart = useMine(!listed && `booking/${bookingId}`, (observer, uid) =>
		bookings.watchOne(uid, bookingId, observer),
	);
	return listed ? { ...all, data: listed } : apart;
};

export default useMyBookings;
