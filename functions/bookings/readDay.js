import { toRecord } from "../domain/records.js";
import { notFound } from "../domain/Refusal.js";
import { weekdayOf } from "../domain/time.js";
import { ledgerRef, openLedger } from "./ledger.js";

/**
 * All that decides a booking on a service day, in one round of reads. `others` are the snapshots
 * of any further documents that the caller needs.
 */
export const readDay = async (db, restaurantId, date, ...otherRefs) => {
	const [[restaurantDoc, ledgerDoc, ...others], slots] = await Promise.all([
		db.getAll(
			db.doc(`restaurants/${restaurantId}`),
			ledgerRef(db, restaurantId, date),
			...otherRefs,
		),
		db
			.collection("slots")
			.where("restaurantId", "==", restaurantId)
			.where("weekday", "==", weekdayOf(date))
			.get(),
	]);
	const restaurant = toRecord(restaurantDoc);
	if (!restaurant) throw notFound("restaurant-not-found");
	const ledger = await openLedger(ledgerDoc, restaurant, date);
	return {
		restaurant,
		date,
		slots: slots.docs.map((doc) => doc.data()),
		taken: ledger.taken,
		ledger,
		others,
	};
};

export const requirePublished = (restaurant) => {
	if (restaurant.status !== "published") throw notFound("restaurant-not-found");
};
