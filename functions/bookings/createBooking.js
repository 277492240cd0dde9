import { claimSitting } from "../domain/availability.js";
import { bookingSchema } from "../domain/bookingSchemas.js";
import { LIMITS } from "../domain/limits.js";
import { Refusal } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { commitOptimistically } from "../server/optimistic.js";
import { readGuestDay } from "./guestDay.js";
import { requirePublished } from "./readDay.js";
import { differs, heldAt, receiptOf, writeNewBooking } from "./records.js";

export default async function createBooking(context, caller, data) {
	const { db, clock } = context;
	const request = parse(bookingSchema, data);
	return commitOptimistically(db, async () => {
		const now = clock.now();
		const day = await readGuestDay(context, caller, request, now);
		if (!day) return { stale: true };

		const duplicate = heldAt(day, request.time);
		if (duplicate)
			return {
				result: { ...receiptOf(duplicate), ...(differs(duplicate, request) && { differs: true }) },
			};

		requirePublished(day.restaurant);
		const { slotTime } = claimSitting(day, { ...request, now });
		if (day.upcoming.length >= LIMITS.upcomingBookings) throw new Refusal("too-many-bookings");

		const ref = db.collection("bookings").doc();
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
