import {
	collection,
	doc,
	documentId,
	limit,
	orderBy,
	query,
	startAfter,
	where,
} from "firebase/firestore";
import { withServiceDay } from "../../functions/domain/availability.js";
import { watch, watchIfAllowed } from "./firestore";

const watchList = (source, { next, error }) =>
	watch(source, {
		next: (bookings) => next(bookings.map((booking) => withServiceDay(booking))),
		error,
	});

export const createBookingsService = ({ db, callables }) => ({
	...callables("getAvailability", "findTables", "createBooking", "changeBooking", "cancelBooking"),

	/** The guest's bookings for later than the instant `since`, latest first. */
	watchMine: (uid, since, observer) =>
		watchList(
			query(
				collection(db, "bookings"),
				where("userId", "==", uid),
				where("slotTime", ">", new Date(since)),
				orderBy("slotTime", "desc"),
			),
			observer,
		),

	/** `count` of those up to the instant `until`, latest first, following the booking `after`. */
	watchPast: (uid, { until, after, count }, observer) =>
		watchList(
			query(
				collection(db, "bookings"),
				where("userId", "==", uid),
				where("slotTime", "<=", new Date(until)),
				orderBy("slotTime", "desc"),
				// A cancelled booking and the one made in its place share their time.
				orderBy(documentId(), "desc"),
				...(after ? [startAfter(new Date(after.slotTime), after.id)] : []),
				limit(count),
			),
			observer,
		),

	/** Null for a booking that is not this guest's. */
	watchOne: (uid, bookingId, { next, error }) =>
		watchIfAllowed(doc(db, "bookings", encodeURIComponent(bookingId)), {
			next: (booking) => next(booking?.userId === uid ? withServiceDay(booking) : null),
			error,
		}),
});
