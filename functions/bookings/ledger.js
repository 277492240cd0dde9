import { coversTaken, withServiceDay } from "../domain/availability.js";
import { LIVE_STATUSES } from "../domain/bookingStatus.js";
import { toRecord } from "../domain/records.js";
import { addDays, instantOf } from "../domain/time.js";
import { saveIfUnchanged } from "../server/optimistic.js";

export const ledgerRef = (db, restaurantId, date) => db.doc(`ledgers/${restaurantId}_${date}`);

/** When and for how many a restaurant's live bookings between two instants are, and not whose. */
export const tablesHeld = async (db, restaurant, from, until) => {
	const { docs } = await db
		.collection("bookings")
		.where("restaurantId", "==", restaurant.id)
		.where("status", "in", LIVE_STATUSES)
		.where("slotTime", ">=", new Date(from))
		.where("slotTime", "<", new Date(until))
		.select("status", "slotTime", "date", "time", "partySize")
		.get();
	return docs.map((doc) => {
		const { id, slotTime, date, time, partySize, status } = withServiceDay(
			toRecord(doc),
			restaurant.hours,
		);
		return { id, slotTime, date, time, partySize, status };
	});
};

/** Covers taken by time on a service day, counted from its bookings. */
export const countCovers = async (db, restaurant, date) => {
	const [from, until] = [date, addDays(date, 2)].map((day) => instantOf(day, "00:00"));
	const bookings = await tablesHeld(db, restaurant, from, until);
	return coversTaken(bookings.filter((booking) => booking.date === date));
};

/**
 * A day's ledger from its snapshot, or from the bookings where there is none. `save` fails the
 * commit if anyone has written the ledger since.
 */
export const openLedger = async (snapshot, restaurant, date) => ({
	exists: snapshot.exists,
	updateTime: snapshot.updateTime,
	taken: snapshot.exists
		? snapshot.get("taken")
		: await countCovers(snapshot.ref.firestore, restaurant, date),
	save: (transaction, taken) =>
		saveIfUnchanged(transaction, snapshot, { restaurantId: restaurant.id, date, taken }),
});

export const readLedger = async (db, restaurant, date) =>
	openLedger(await ledgerRef(db, restaurant.id, date).get(), restaurant, date);
