import { isDeepStrictEqual } from "node:util";
import { withCovers, withServiceDay } from "../domain/availability.js";
import { toRecord } from "../domain/records.js";
import { notAllowed, notFound } from "../domain/Refusal.js";

export const readBooking = async (db, bookingId) => {
	const snapshot = await db.doc(`bookings/${bookingId}`).get();
	if (!snapshot.exists) throw notFound("booking-not-found");
	return { snapshot, booking: toRecord(snapshot) };
};

/** The guest's live booking for this sitting of a day from `readGuestDay`, if they hold one. */
export const heldAt = ({ upcoming, restaurant, date }, time) =>
	upcoming
		.filter(({ restaurantId }) => restaurantId === restaurant.id)
		.map((booking) => withServiceDay(booking, restaurant.hours))
		.find((booking) => booking.date === date && booking.time === time);

/** Writes a new booking and takes its covers. */
export const writeNewBooking = (transaction, day, ref, booking, now) => {
	day.ledger.save(transaction, withCovers(day.taken, booking.time, booking.partySize));
	transaction.create(ref, {
		...booking,
		restaurantName: day.restaurant.name,
		slotTime: new Date(booking.slotTime),
		createdAt: new Date(now),
		updatedAt: new Date(now),
	});
};

export const receiptOf = ({ id, status, slotTime }) => ({
	id,
	status,
	slotTime: new Date(slotTime).toISOString(),
});

export const offerOf = ({ time, slotTime }) => ({
	time,
	slotTime: new Date(slotTime).toISOString(),
});

export const differs = (booking, request) =>
	!isDeepStrictEqual({ ...booking, ...request }, booking);

/**
 * The booking that a form has already made under the id that it chose, if any. The id is refused if
 * its booking lacks the `owner`'s fields.
 */
export const sentBefore = (snapshot, owner) => {
	const booking = toRecord(snapshot);
	if (booking && differs(booking, owner)) throw notAllowed();
	return booking;
};
