import { collection, doc, limit, orderBy, query, where, writeBatch } from "firebase/firestore";
import { chunks } from "../utils/lists";
import { watch, watchIfAllowed, write } from "./firestore";

const WRITES_A_BATCH = 400;

/** What only a restaurant's managers see and change: its bookings and its slots. */
export const createManageService = ({ db, callables }) => ({
	...callables("setBookingStatus", "createPhoneBooking"),

	watchRestaurants: (uid, observer) =>
		watch(
			query(collection(db, "restaurants"), where("managerIds", "array-contains", uid)),
			observer,
		),

	/** The first `most` bookings by time. `from` and `until` are instants, and may be left out. */
	watchBookings: ({ restaurantId, statuses, from, until, newestFirst, most }, observer) =>
		watch(
			query(
				collection(db, "bookings"),
				where("restaurantId", "==", restaurantId),
				where("status", "in", statuses),
				...(from ? [where("slotTime", ">=", new Date(from))] : []),
				...(until ? [where("slotTime", "<", new Date(until))] : []),
				orderBy("slotTime", newestFirst ? "desc" : "asc"),
				limit(most),
			),
			observer,
		),

	watchBooking: (bookingId, observer) =>
		watchIfAllowed(doc(db, "bookings", encodeURIComponent(bookingId)), observer),

	/** Writes each slot under its id, or deletes it where its `covers` are null. Safe to repeat. */
	saveSlots: async (restaurantId, slots) => {
		for (const part of chunks(slots, WRITES_A_BATCH)) {
			const batch = writeBatch(db);
			for (const { id, weekday, time, covers } of part) {
				if (covers === null) batch.delete(doc(db, "slots", id));
				else batch.set(doc(db, "slots", id), { restaurantId, weekday, time, covers });
			}
			await write(batch.commit());
		}
	},
});
