import { withCovers, withServiceDay } from "../domain/availability.js";
import { isLive, whyNot } from "../domain/bookingStatus.js";
import { toRecord, withDefaults } from "../domain/records.js";
import { Refusal } from "../domain/Refusal.js";
import { commitOptimistically, saveIfUnchanged } from "../server/optimistic.js";
import { readLedger } from "./ledger.js";
import { readBooking } from "./records.js";

/**
 * Moves a booking along the table of transitions, freeing its covers in the same commit. A booking
 * that already has the status is left alone. `check(booking, restaurant)` may refuse the move.
 */
export const moveBooking = ({ db, clock }, bookingId, { by, to, fieldsOf, check }) =>
	commitOptimistically(db, async () => {
		const { snapshot, booking } = await readBooking(db, bookingId);
		const restaurant =
			toRecord(await db.doc(`restaurants/${booking.restaurantId}`).get()) ??
			withDefaults("restaurants", { id: booking.restaurantId });
		check?.(booking, restaurant);

		const result = { id: bookingId, status: to };
		if (booking.status === to) return { result };
		const now = clock.now();
		const reason = whyNot(booking, by, to, now);
		if (reason) throw new Refusal(reason, { status: booking.status });

		const { date, time, partySize } = withServiceDay(booking, restaurant.hours);
		const ledger = isLive(result) ? null : await readLedger(db, restaurant, date);
		return {
			result,
			write: (transaction) => {
				ledger?.save(transaction, withCovers(ledger.taken, time, -partySize));
				saveIfUnchanged(transaction, snapshot, {
					...fieldsOf?.(booking),
					status: to,
					changedBy: by,
					updatedAt: new Date(now),
				});
			},
		};
	});

/** For moves that nobody asked for: a booking that someone else moved first is passed over. */
export const moveIfStillDue = (context, bookingId, move) =>
	moveBooking(context, bookingId, move).catch((error) => {
		if (!(error instanceof Refusal) || error.reason === "busy") throw error;
	});
