import { bookingSchema } from "../../functions/domain/bookingSchemas.js";
import { isUpcoming } from "../../functions/domain/bookingStatus.js";
import { madridDate } from "../../functions/domain/time.js";

// A table that the restaurant turned down stays among the upcoming until its time, to be noticed.
const isAhead = (booking, now) =>
	isUpcoming(booking, now) || (booking.slotTime > now && booking.changedBy === "manager");

/** A guest's bookings, each list nearest first. Of a booking given twice, the later one counts. */
export const upcomingAndPast = (bookings, now) => {
	const byId = new Map(bookings.map((booking) => [booking.id, booking]));
	const latestFirst = [...byId.values()].sort((a, b) => b.slotTime - a.slotTime);
	return {
		upcoming: latestFirst.filter((booking) => isAhead(booking, now)).reverse(),
		past: latestFirst.filter((booking) => !isAhead(booking, now)),
	};
};

export const isFromEarlierYear = ({ date }, now) => date < madridDate(now).slice(0, 4);

/** Whether a booking holds all that a request asks for. A time that was let go asks for nothing. */
export const fulfils = (booking, request) => {
	const [held, asked] = [booking, { ...request, time: request.time || booking.time }].map(
		(details) => bookingSchema.cast(details, { assert: false }),
	);
	return Object.keys(request).every((field) => String(held[field]) === String(asked[field]));
};
