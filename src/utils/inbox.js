import { BOOKING_STATUSES, isLive } from "../../functions/domain/bookingStatus.js";
import { normalise } from "../../functions/domain/text.js";

export const INBOX_PAGE = 20;

export const INBOX_TABS = {
	pending: { statuses: ["pending"] },
	confirmed: { statuses: ["confirmed"] },
	past: { statuses: BOOKING_STATUSES.filter((status) => !isLive({ status })), newestFirst: true },
};

/** A count that fits a badge. */
export const badgeCount = (count) => (count < 100 ? count : "99+");

/** The bookings whose guest's name holds every word of a text, or whose phone number holds it. */
export const withGuest = (bookings, text) => {
	const words = normalise(text).trim().split(/\s+/);
	// A number is said with the 0 that its international form drops.
	const number = text.replace(/[\s.()-]/g, "").replace(/^0+/, "");
	return bookings.filter(
		({ guestName, guestPhone }) =>
			guestPhone.includes(number) || words.every((word) => normalise(guestName).includes(word)),
	);
};

/** A decision, which holds only for the time and the party that the manager was looking at. */
export const decisionOn = ({ id, slotTime, partySize }, status, reason) => ({
	bookingId: id,
	status,
	reason,
	seen: { slotTime, partySize },
});
