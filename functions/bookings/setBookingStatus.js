import { decisionSchema } from "../domain/bookingSchemas.js";
import { notAllowed, Refusal } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { manages, requireUser } from "../server/access.js";
import { moveBooking } from "./moveBooking.js";

/** With `seen`, the decision holds only for the time and party that the manager was looking at. */
export default async function setBookingStatus(context, caller, data) {
	const user = await requireUser(context, caller);
	const { bookingId, status, reason, seen } = parse(decisionSchema, data);
	const check = (booking, restaurant) => {
		if (!manages(user, restaurant)) throw notAllowed();
		if (seen && (seen.slotTime !== booking.slotTime || seen.partySize !== booking.partySize))
			throw new Refusal("status-changed");
	};
	return moveBooking(context, bookingId, {
		by: "manager",
		to: status,
		// Nobody reads or erases a message to a guest who has deleted their account.
		fieldsOf: ({ guestPhone }) => guestPhone && { managerNote: reason },
		check,
	});
}
