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
