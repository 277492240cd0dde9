import { collection, doc, limit, orderBy, query, where } from "firebase/firestore";
import { withServiceDay } from "../../functions/domain/availability.js";
import { watch, watchIfAllowed } from "./firestore";

const MOST_LISTED = 200;

export const createBookingsService = ({ db, callables }) => ({
	...callables("getAvailability", "findTables", "createBooking", "changeBooking", "cancelBooking"),
	watchMine: (uid, { next, error }) =>
		watch(
			query(
				collection(db, "bookings"),
				where("userId", "==", uid),
				orderBy("slotTime", "desc"),
				limit(MOST_LISTED),
			),
			{
				next: (bookings) => next(bookings.map((booking) => withServiceDay(booking))),
				error,
			},
		),
	/** Null for a booking that is not this guest's. */
	watchOne: (uid, bookingId, { next, error }) =>
		watchIfAllowed(doc(db, "bookings", encodeURIComponent(bookingId)), {
			next: (booking) => next(booking?.userId === uid ? withServiceDay(booking) : null),
			error,
		}),
});
