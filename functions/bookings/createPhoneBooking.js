import { claimSitting } from "../domain/availability.js";
import { phoneBookingSchema } from "../domain/bookingSchemas.js";
import { notAllowed, Refusal } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { liveUser, manages, userRefOf } from "../server/access.js";
import { commitOptimistically } from "../server/optimistic.js";
import { readDay } from "./readDay.js";
import { differs, receiptOf, sentBefore, writeNewBooking } from "./records.js";

// A form altered after an answer was lost must not look as if its alterations were saved.
const repeatedReceipt = (booking, request) => {
	if (differs(booking, request)) throw new Refusal("already-sent");
	return receiptOf(booking);
};

/** The form chooses the booking's id, so sending one form twice makes one booking. */
export default async function createPhoneBooking({ db, clock }, caller, data) {
	const { bookingId, ...request } = parse(phoneBookingSchema, data);
	const ref = db.doc(`bookings/${bookingId}`);
	return commitOptimistically(db, async () => {
		const day = await readDay(db, request.restaurantId, request.date, userRefOf(db, caller), ref);
		if (!manages(liveUser(day.others[0], caller), day.restaurant)) throw notAllowed();

		const earlier = sentBefore(day.others[1], { restaurantId: request.restaurantId });
		if (earlier) return { result: repeatedReceipt(earlier, request) };

		const now = clock.now();
		const { slotTime } = claimSitting(day, { ...request, now, lead: 0 });
		const booking = {
			...request,
			slotTime,
			status: "confirmed",
			byPhone: true,
			changedBy: "manager",
		};
		return {
			result: receiptOf({ ...booking, id: bookingId }),
			write: (transaction) => writeNewBooking(transaction, day, ref, booking, now),
		};
	});
}
