import { bookingIdSchema } from "../domain/bookingSchemas.js";
import { notAllowed } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { requireUser } from "../server/access.js";
import { moveBooking } from "./moveBooking.js";

export default async function cancelBooking(context, caller, data) {
	const user = await requireUser(context, caller);
	const { bookingId } = parse(bookingIdSchema, data);
	const check = (booking) => {
		if (booking.userId !== user.id) throw notAllowed();
	};
	return moveBooking(context, bookingId, { by: "guest", to: "cancelled", check });
}
