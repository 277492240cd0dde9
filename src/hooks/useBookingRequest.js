import { useState } from "react";
import { isLive } from "../../functions/domain/bookingStatus.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { useServices } from "../context/AppContext";
import { gotNoAnswer } from "../utils/waits";
import useMyBookings from "./useMyBookings";

const SAME_TABLE = ["restaurantId", "date", "time"];

/**
 * `send` requests a booking and gives its id. A request whose answer was lost may have gone through:
 * `arrivedId` then names its booking, so that the guest does not go on to book a second table.
 */
const useBookingRequest = () => {
	const { bookings } = useServices();
	const held = useMyBookings().data?.filter(isLive);
	const [unanswered, setUnanswered] = useState([]);
	const bookingFor = (request) =>
		held?.find((booking) => SAME_TABLE.every((field) => booking[field] === request[field]));

	const send = async (request) => {
		try {
			const { id, differs } = await bookings.createBooking(request);
			if (differs) throw new Refusal("already-booked");
			return id;
		} catch (error) {
			// A table that was held before sending says nothing of this request.
			if (gotNoAnswer(error) && !bookingFor(request)) setUnanswered([...unanswered, request]);
			throw error;
		}
	};

	return { send, arrivedId: unanswered.map(bookingFor).find(Boolean)?.id };
};

export default useBookingRequest;
