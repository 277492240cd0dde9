import { isDeepStrictEqual } from "node:util";
import { withServiceDay } from "../domain/availability.js";
import { LIVE_STATUSES } from "../domain/bookingStatus.js";
import { toRecord } from "../domain/records.js";
import { commitOptimistically, updateIfDue } from "../server/optimistic.js";
import { pagesOf } from "../server/pages.js";
import { countCovers, readLedger } from "./ledger.js";

const recount = (db, restaurant, date) =>
	commitOptimistically(db, async () => {
		const ledger = await readLedger(db, restaurant, date);
		const taken = ledger.exists ? await countCovers(db, restaurant, date) : ledger.taken;
		if (ledger.exists && isDeepStrictEqual(taken, ledger.taken)) return {};
		return { write: (transaction) => ledger.save(transaction, taken) };
	});

/**
 * Counts anew each of a restaurant's days that has a ledger or a live booking. A booking with no
 * service day is given it, since under other hours it would later be taken off another day's ledger.
 */
export const rebuildLedgers = async ({ db }, restaurant) => {
	const own = (collection) => db.collection(collection).where("restaurantId", "==", restaurant.id);
	const serviceDayOf = (booking) => {
		const { date, time } = withServiceDay(booking, restaurant.hours);
		return { date, time };
	};
	const dates = new Set((await own("ledgers").get()).docs.map((doc) => doc.get("date")));
	for await (const page of pagesOf(own("bookings").where("status", "in", LIVE_STATUSES))) {
		for (const doc of page) dates.add(serviceDayOf(toRecord(doc)).date);
		await Promise.all(
			page.map((doc) => updateIfDue(doc, (booking) => !booking.date && serviceDayOf(booking))),
		);
	}
	await Promise.all([...dates].map((date) => recount(db, restaurant, date)));
};
