import { tablesHeld } from "../bookings/ledger.js";
import { LIMITS } from "../domain/limits.js";
import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { DAY } from "../domain/time.js";
import { parse } from "../domain/validate.js";
import { isEditor, requireAccess } from "../server/access.js";

// The last bookable day's service can run into the day after it.
const HORIZON = (LIMITS.daysAhead + 2) * DAY;

/** A restaurant's upcoming bookings without their guests, for editors, who cannot read bookings. */
export const standingBookings = ({ db, clock }, restaurant) =>
	tablesHeld(db, restaurant, clock.now(), clock.now() + HORIZON);

export default async function listStandingBookings(context, caller, data) {
	const { restaurantId } = parse(restaurantIdSchema, data);
	const { restaurant } = await requireAccess(context, caller, restaurantId, isEditor);
	return { bookings: await standingBookings(context, restaurant) };
}
