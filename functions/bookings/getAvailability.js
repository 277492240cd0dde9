import { freeSittings } from "../domain/availability.js";
import { availabilitySchema } from "../domain/bookingSchemas.js";
import { parse } from "../domain/validate.js";
import { commitOptimistically } from "../server/optimistic.js";
import { readDay, requirePublished } from "./readDay.js";
import { offerOf } from "./records.js";

export default async function getAvailability({ db, clock }, _caller, data) {
	const { restaurantId, date, partySize } = parse(availabilitySchema, data);
	return commitOptimistically(db, async () => {
		const day = await readDay(db, restaurantId, date);
		requirePublished(day.restaurant);
		const request = { partySize, now: clock.now() };
		// A ledger that had to be counted is kept, but only for a day that can be booked.
		const keep = !day.ledger.exists && freeSittings({ ...day, taken: {} }, request).length > 0;
		return {
			result: { times: freeSittings(day, request).map(offerOf) },
			write: keep && ((transaction) => day.ledger.save(transaction, day.taken)),
		};
	});
}
