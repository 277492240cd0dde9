import { claimSitting } from "../domain/availability.js";
import { guestBookingSchema } from "../domain/bookingSchemas.js";
import { LIMITS } from "../domain/limits.js";
import { Refusal } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { commitOptimistically } from "../server/optimistic.js";
import { readGuestDay } from "./guestDay.js";
import { requirePublished } from "./readDay.js";
import { differs, heldAt, receiptOf, sentBefore, writeNewBooking } from "./records.js";

/** A request is a repeat if its form's `bookingId` exists, or the guest holds its sitting. */
export default async function createBooking(context, caller, data) {
	const { db, clock } = context;
	const { bookingId, ...request } = parse(guestBookingSchema, data);
	const chosenRefs = bookingId ? [db.doc(`bookings/${bookingId}`)] : [];
	return commitOptimistically(db, async () => {
		const now = clock.now();
		const day = await readGuestDay(context, caller, request, now, ...chosenRefs);
		if (!day) return { stale: true };

		const [chosen] = day.others;
		const duplicate =
			(chosen && sentBefore(chosen, { userId: caller.uid })) ?? heldAt(day, request.time);
		if (duplicate)
			return {
				result: { ...receiptOf(duplicate), ...(differs(duplicate, request) && { differs: true }) },
			};

		requirePublished(day.restaurant);
		const { slotTime } = claimSitting(day, { ...request, now });
		if (day.upcoming.length >= LIMITS.upcomingBookings) throw new Refusal("too-many-bookings");

		const ref = chosen?.ref ?? db.collection("bookings").doc();
		const booking = {
			...request,
			userId: caller.uid,
			slotTime,
			status: "pending",
			changedBy: "guest",
		};
		return {
			result: receiptOf({ ...booking, id: ref.id }),
			write: (transaction) => {
				writeNewBooking(transaction, day, ref, booking, now);
				day.claim(transaction);
			},
		};
	});
}
