import { collection, doc, query, where, writeBatch } from "firebase/firestore";
import { watch, watchIfAllowed, write } from "./firestore.js";
import { createManageQueries } from "./manageQueries.js";
import { createManageViews } from "./manageViews.js";

/** What only a restaurant's managers see and change: its bookings and its slots. */
export const createManageService = ({ db, callables }) => ({
	...callables("setBookingStatus", "createPhoneBooking"),
	...createManageViews(createManageQueries(db)),

	watchRestaurants: (uid, observer) =>
		watch(
			query(collection(db, "restaurants"), where("managerIds", "array-contains", uid)),
			observer,
		),

	watchBooking: (bookingId, observer) =>
		watchIfAllowed(doc(db, "bookings", encodeURIComponent(bookingId)), observer),

	/** Writes each slot under its id, or deletes it where its `covers` are null: all, or none. */
	saveSlots: (restaurantId, slots) => {
		const batch = writeBatch(db);
		for (const { id, weekday, time, covers } of slots) {
			if (covers === null) batch.delete(doc(db, "slots", id));
			else batch.set(doc(db, "slots", id), { restaurantId, weekday, time, covers });
		}
		return write(batch.commit());
	},
});
