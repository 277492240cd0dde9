import createBooking from "../../functions/bookings/createBooking.js";
import getAvailability from "../../functions/bookings/getAvailability.js";
import setBookingStatus from "../../functions/bookings/setBookingStatus.js";
import { toRecord } from "../../functions/domain/records.js";
import { addRestaurant, addSlots, addUser, read } from "./fixtures.js";

export const FRIDAY = "2027-05-14";

/** What a guest types into the booking form. */
export const REQUEST = {
	date: FRIDAY,
	time: "21:00",
	partySize: 2,
	guestName: "Test Guest",
	guestPhone: "+34612345678",
};

export const addGuests = (context, count) =>
	Promise.all(Array.from({ length: count }, () => addUser(context)));

/** A restaurant with a manager and slots, and the calls that tests make on it. */
export const addVenue = async (context, { times, covers, ...fields } = {}) => {
	const manager = await addUser(context, { roles: ["manager"] });
	const { id: restaurantId } = await addRestaurant(context, {
		managerIds: [manager.uid],
		...fields,
	});
	await addSlots(context, restaurantId, { times, covers });
	const request = (changes) => ({ ...REQUEST, restaurantId, ...changes });
	const bookings = context.db.collection("bookings");
	return {
		restaurantId,
		manager,
		request,
		book: (guest, changes) => createBooking(context, guest, request(changes)),
		decide: ({ id }, status, more) =>
			setBookingStatus(context, manager, { bookingId: id, status, ...more }),
		offered: async (changes, caller = null) =>
			(await getAvailability(context, caller, request(changes))).times.map(({ time }) => time),
		taken: async (date = FRIDAY) =>
			(await read(context, `ledgers/${restaurantId}_${date}`))?.taken ?? {},
		bookings: async () =>
			(await bookings.where("restaurantId", "==", restaurantId).get()).docs.map(toRecord),
		/** Stores bookings that have no optional field, leaving the ledger alone. Returns their ids. */
		store: async (...list) => {
			const batch = context.db.batch();
			const ids = list.map(({ slotTime, ...booking }) => {
				const ref = bookings.doc();
				const { date, time, ...guest } = request();
				batch.create(ref, {
					...guest,
					userId: "someone",
					status: "confirmed",
					slotTime: new Date(slotTime),
					createdAt: new Date(0),
					updatedAt: new Date(0),
					...booking,
				});
				return ref.id;
			});
			await batch.commit();
			return ids;
		},
	};
};
