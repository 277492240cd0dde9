import { useState } from "react";
import { Refusal } from "../../functions/domain/Refusal.js";
import { useServices } from "../context/AppContext";
import useMyBookings from "./useMyBookings";

/**
 * One form's request for a table. Its id is chosen once, so however often and with whatever changes
 * it is sent, it makes one booking. That is `made` once an answer or the guest's list tells of it.
 */
const useBookingRequest = () => {
	const { bookings, newId } = useServices();
	const [bookingId] = useState(newId);
	const [answered, setAnswered] = useState();
	const listed = useMyBookings().data?.find(({ id }) => id === bookingId);

	const send = async (request) => {
		const { id, differs } = await bookings.createBooking({ ...request, bookingId });
		if (differs && id !== bookingId) throw new Refusal("already-booked");
		setAnswered(differs ? { id } : { ...request, id });
		if (differs) throw new Refusal("changes-not-sent");
	};

	return { send, made: answered ?? listed };
};

export default useBookingRequest;
