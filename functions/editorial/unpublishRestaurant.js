import { standingBookings } from "./listStandingBookings.js";
import { setStatus } from "./setStatus.js";

/** Existing bookings stand, and the answer lists them. */
export default async function unpublishRestaurant(context, caller, data) {
	const restaurant = await setStatus(context, caller, data, "unpublished");
	const { id, status } = restaurant;
	return { id, status, bookings: await standingBookings(context, restaurant) };
}
