import { freeSittings, withCovers, withServiceDay } from "../domain/availability.js";
import { availabilitySchema } from "../domain/bookingSchemas.js";
import { isLive } from "../domain/bookingStatus.js";
import { toRecord } from "../domain/records.js";
import { parse } from "../domain/validate.js";
import { manages, requireAccess } from "../server/access.js";
import { commitOptimistically } from "../server/optimistic.js";
import { readDay, requirePublished } from "./readDay.js";
import { offerOf } from "./records.js";

/** The day's covers without those of a booking that the caller is about to change. */
const takenBesides = ({ restaurant, date, taken }, booking, caller) => {
	const isOwn = booking && booking.userId === caller?.uid && booking.restaurantId === restaurant.id;
	if (!isOwn || !isLive(booking)) return taken;
	const held = withServiceDay(booking, restaurant.hours);
	return held.date === date ? withCovers(taken, held.time, -held.partySize) : taken;
};

export default async function getAvailability({ db, clock }, caller, data) {
	const { restaurantId, date, partySize, bookingId, byPhone } = parse(availabilitySchema, data);
	if (byPhone) await requireAccess({ db }, caller, restaurantId, manages);
	const bookingRefs = bookingId ? [db.doc(`bookings/${bookingId}`)] : [];
	return commitOptimistically(db, async () => {
		const day = await readDay(db, restaurantId, date, ...bookingRefs);
		if (!byPhone) requirePublished(day.restaurant);
		const request = { partySize, now: clock.now(), ...(byPhone && { lead: 0 }) };
		const taken = takenBesides(day, day.others.map(toRecord)[0], caller);
		// A ledger that had to be counted is kept, but only for a day that can be booked.
		const keep = !day.ledger.exists && freeSittings({ ...day, taken: {} }, request).length > 0;
		return {
			result: { times: freeSittings({ ...day, taken }, request).map(offerOf) },
			write: keep && ((transaction) => day.ledger.save(transaction, day.taken)),
		};
	});
}
