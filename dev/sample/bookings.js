import createBooking from "../../functions/bookings/createBooking.js";
import createPhoneBooking from "../../functions/bookings/createPhoneBooking.js";
import getAvailability from "../../functions/bookings/getAvailability.js";
import setBookingStatus from "../../functions/bookings/setBookingStatus.js";
import sweepBookings from "../../functions/bookings/sweepBookings.js";
import { addDays, DAY, madridDate } from "../../functions/domain/time.js";
import { LOGINS } from "../logins.js";

const BOOKINGS = [
	{ inDays: -3, sitting: -3, partySize: 2, status: "confirmed" },
	{ inDays: 2, sitting: 1, partySize: 4, note: "A quiet table, please." },
	{ inDays: 4, sitting: -3, partySize: 2, allergens: ["nuts", "peanuts"] },
	{ inDays: 5, sitting: -4, partySize: 3, status: "confirmed" },
	{ inDays: 0, sitting: 2, partySize: 6, caller: "Office lunch" },
	{ inDays: 0, sitting: -2, partySize: 8, caller: "Birthday dinner", note: "They bring a cake." },
	{ inDays: 1, sitting: 2, partySize: 4, caller: "Family table" },
];

/** Books tables through the real functions, as if a week ago, and lets time catch up with them. */
export const seedBookings = async (context, restaurantId) => {
	const now = context.clock.now();
	const earlier = { ...context, clock: { now: () => now - 7 * DAY } };
	const [guest, manager] = [LOGINS.visitor, LOGINS.manager].map(({ uid }) => ({ uid, token: {} }));

	for (const [index, { inDays, sitting, status, caller, ...fields }] of BOOKINGS.entries()) {
		const day = { restaurantId, date: addDays(madridDate(now), inDays), ...fields };
		const { times } = await getAvailability(earlier, null, day);
		const request = {
			...day,
			time: times.at(sitting).time,
			guestName: caller ?? LOGINS.visitor.displayName,
			guestPhone: `+3460000000${caller ? index : 0}`,
		};
		const { id } = await (caller
			? createPhoneBooking(earlier, manager, { ...request, bookingId: `sample-call-${index}` })
			: createBooking(earlier, guest, request));
		if (status) await setBookingStatus(earlier, manager, { bookingId: id, status });
	}
	await sweepBookings(context);
};
