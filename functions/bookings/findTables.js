import { freeSittings, nearestSittings } from "../domain/availability.js";
import { tablesSchema } from "../domain/bookingSchemas.js";
import { toRecord } from "../domain/records.js";
import { addDays, weekdayOf } from "../domain/time.js";
import { parse } from "../domain/validate.js";
import { LIMITS } from "../domain/limits.js";
import { ledgerRef, openLedger, readLedger } from "./ledger.js";
import { offerOf } from "./records.js";

const TIMES_OFFERED = 3;
const NEXT_DAYS_OFFERED = 3;
const OPEN_DAYS_SEARCHED = 14;

const slotsOf = (db, restaurantIds) =>
	db.collection("slots").where("restaurantId", "in", restaurantIds);

const ownSlots = (snapshot, restaurant) =>
	snapshot.docs.filter((doc) => doc.get("restaurantId") === restaurant.id).map((doc) => doc.data());

const nextDaysWithRoom = async (db, restaurant, slots, request) => {
	const found = [];
	let searched = 0;
	for (let days = 1; days <= LIMITS.daysAhead; days += 1) {
		const day = { restaurant, slots, date: addDays(request.date, days), taken: {} };
		if (freeSittings(day, request).length === 0) continue;
		const { taken } = await readLedger(db, restaurant, day.date);
		const [nearest] = nearestSittings(freeSittings({ ...day, taken }, request), request.time, 1);
		if (nearest) found.push({ date: day.date, ...offerOf(nearest) });
		searched += 1;
		if (found.length === NEXT_DAYS_OFFERED || searched === OPEN_DAYS_SEARCHED) break;
	}
	return found;
};

/**
 * For a page of restaurants, the free times nearest to the one wished for, or the next days with
 * room where the day has none.
 */
export default async function findTables({ db, clock }, _caller, data) {
	const { restaurantIds, ...wish } = parse(tablesSchema, data);
	const request = { ...wish, now: clock.now() };
	const { date } = request;
	const [docs, daySlots] = await Promise.all([
		db.getAll(
			...restaurantIds.flatMap((id) => [db.doc(`restaurants/${id}`), ledgerRef(db, id, date)]),
			{ fieldMask: ["status", "hours", "closures", "taken"] },
		),
		slotsOf(db, restaurantIds).where("weekday", "==", weekdayOf(date)).get(),
	]);

	const tables = Object.fromEntries(restaurantIds.map((id) => [id, { times: [], nextDays: [] }]));
	const full = [];
	await Promise.all(
		restaurantIds.map(async (id, index) => {
			const restaurant = toRecord(docs[2 * index]);
			if (restaurant?.status !== "published") return;
			const { taken } = await openLedger(docs[2 * index + 1], restaurant, date);
			const free = freeSittings(
				{ restaurant, slots: ownSlots(daySlots, restaurant), date, taken },
				request,
			);
			tables[id].times = nearestSittings(free, request.time, TIMES_OFFERED).map(offerOf);
			if (free.length === 0) full.push(restaurant);
		}),
	);

	if (full.length > 0) {
		const weekSlots = await slotsOf(
			db,
			full.map(({ id }) => id),
		).get();
		await Promise.all(
			full.map(async (restaurant) => {
				tables[restaurant.id].nextDays = await nextDaysWithRoom(
					db,
					restaurant,
					ownSlots(weekSlots, restaurant),
					request,
				);
			}),
		);
	}
	return { tables };
}
