import { claimSitting, withCovers, withServiceDay } from "../domain/availability.js";
import { changeSchema } from "../domain/bookingSchemas.js";
import { whyNot } from "../domain/bookingStatus.js";
import { notAllowed, Refusal, signInRequired } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { commitOptimistically, saveIfUnchanged } from "../server/optimistic.js";
import { readGuestDay } from "./guestDay.js";
import { readLedger } from "./ledger.js";
import { requirePublished } from "./readDay.js";
import { heldAt, readBooking, receiptOf } from "./records.js";

/** Frees the old table and takes the new one in one commit, or leaves the booking as it was. */
export default async function changeBooking(context, caller, data) {
	const { db, clock } = context;
	if (!caller) throw signInRequired();
	const { bookingId, date, time, partySize } = parse(changeSchema, data);
	return commitOptimistically(db, async () => {
		const now = clock.now();
		const { snapshot, booking } = await readBooking(db, bookingId);
		const day = await readGuestDay(
			context,
			caller,
			{ restaurantId: booking.restaurantId, date },
			now,
		);
		if (!day) return { stale: true };
		if (booking.userId !== caller.uid) throw notAllowed();

		const held = heldAt(day, time);
		if (held?.id === bookingId && held.partySize === partySize) return { result: receiptOf(held) };
		const reason = whyNot(booking, "guest", "pending", now);
		if (reason) throw new Refusal(reason);
		if (held && held.id !== bookingId) throw new Refusal("already-booked");
		requirePublished(day.restaurant);

		const old = withServiceDay(booking, day.restaurant.hours);
		const sameDay = old.date === date;
		const oldLedger = sameDay ? day.ledger : await readLedger(db, day.restaurant, old.date);
		const freed = withCovers(oldLedger.taken, old.time, -old.partySize);
		const taken = sameDay ? freed : day.taken;
		const { slotTime } = claimSitting({ ...day, taken }, { time, partySize, now });

		const changes = {
			date,
			time,
			partySize,
			slotTime: new Date(slotTime),
			status: "pending",
			changedBy: "guest",
			managerNote: "",
			...(slotTime !== booking.slotTime && { remindedAt: null }),
			rebookedAt: new Date(now),
			updatedAt: new Date(now),
		};
		return {
			result: receiptOf({ ...changes, id: bookingId }),
			write: (transaction) => {
				if (!sameDay) oldLedger.save(transaction, freed);
				day.ledger.save(transaction, withCovers(taken, time, partySize));
				saveIfUnchanged(transaction, snapshot, changes);
				day.claim(transaction);
			},
		};
	});
}
