import { tablesHeld } from "../bookings/ledger.js";
import { LIMITS } from "../domain/limits.js";
import { DAY } from "../domain/time.js";
import { setStatus } from "./setStatus.js";

// The last bookable day's service can run into the day after it.
const HORIZON = (LIMITS.daysAhead + 2) * DAY;

/** Existing bookings stand. Editors cannot read them, so the answer lists them, without guests. */
export default async function unpublishRestaurant(context, caller, data) {
	const restaurant = await setStatus(context, caller, data, "unpublished");
	const now = context.clock.now();
	const held = await tablesHeld(context.db, restaurant, now, now + HORIZON);
	return {
		id: restaurant.id,
		status: restaurant.status,
		bookings: held.map(({ id, slotTime, partySize, status }) => ({
			id,
			slotTime,
			partySize,
			status,
		})),
	};
}
