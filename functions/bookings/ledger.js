import { coversTaken, withServiceDay } from "../domain/availability.js";
import { LIVE_STATUSES } from "../domain/bookingStatus.js";
import { toRecord } from "../domain/records.js";
import { addDays, instantOf } from "../domain/time.js";
import { unchanged } from "../server/optimistic.js";

export const ledgerRef = (db, restaurantId, date) => db.doc(`ledgers/${restaurantId}_${date}`);

/** Covers taken by time on a service day, counted from its bookings. */
export const countCovers = async (db, restaurant, date) => {
	const { docs } = await db
		.collection("bookings")
		.where("restaurantId", "==", restaurant.id)
		.where("status", "in", LIVE_STATUSES)
		.where("slotTime", ">=", new Date(instantOf(date, "00:00")))
		.where("slotTime", "<", new Date(instantOf(addDays(date, 2), "00:00")))
		.select("status", "slotTime", "date", "time", "partySize")
		.get();
	const bookings = docs.map((doc) => withServiceDay(toRecord(doc), restaurant.hours));
	return coversTaken(bookings.filter((booking) => booking.date === date));
};

/**
 * A day's ledger from its snapshot, or from the bookings where there is none. `save` fails the
 * commit if anyone has written the ledger since.
 */
export const openLedger = async (snapshot, restaurant, date) => ({
	exists: snapshot.exists,
	taken: snapshot.exists
		? snapshot.get("taken")
		: await countCovers(snapshot.ref.firestore, restaurant, date),
	save: (transaction, taken) =>
		snapshot.exists
			? transaction.update(snapshot.ref, { taken }, unchanged(snapshot))
			: transaction.create(snapshot.ref, { restaurantId: restaurant.id, date, taken }),
});

export const readLedger = async (db, restaurant, date) =>
	openLedger(await ledgerRef(db, restaurant.id, date).get(), restaurant, date);
