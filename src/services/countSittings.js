import { withServiceDay } from "../../functions/domain/availability.js";
import { LIVE_STATUSES } from "../../functions/domain/bookingStatus.js";
import { serviceMinutes } from "../../functions/domain/hours.js";
import { addDays, instantsFrom, minutesOf, weekdayOf } from "../../functions/domain/time.js";
import { sumOf } from "../utils/sums.js";
import { END_OF_MORNING, startOfService } from "../utils/serviceDay.js";

const END_OF_NIGHT = "05:00";

/**
 * A ledger does not say under which hours a time was booked. One in the night, or in a morning outside
 * the hours, could be on either of two dates. It is left out, which has its day counted anew.
 */
const sittingsIn = (hours, { date, taken }) => {
	const instantAt = instantsFrom(date);
	return Object.entries(taken).flatMap(([time, guests]) => {
		const minutes = serviceMinutes(hours, weekdayOf(date), time);
		if (time < (minutes === null ? END_OF_MORNING : END_OF_NIGHT)) return [];
		return [{ slotTime: instantAt(minutes ?? minutesOf(time)), date, time, guests }];
	});
};

const datesBetween = (from, to) => (from > to ? [] : [from, ...datesBetween(addDays(from, 1), to)]);

/**
 * `{slotTime, date, time, guests}` for each booked time on the dates `from` to `to`, the last of which
 * reaches to `until`. A ledger tells a day's in one read, but may be missing. So the ledgers are held
 * against the bookings' total, halving the dates until the days that disagree are found and counted anew.
 */
export const countSittings = async (queries, { restaurantId, hours, ledgers, from, to, until }) => {
	const live = { restaurantId, statuses: LIVE_STATUSES };
	const guestsIn = async (span) => (await queries.readTotal({ ...live, ...span })).guests;

	const fromBookings = async (span) => {
		const [first] = await queries.readPage({ ...live, ...span, most: 1 });
		if (!first) return [];
		const { slotTime, date, time } = withServiceDay(first, hours);
		const [guests, later] = await Promise.all([
			guestsIn({ from: slotTime, until: slotTime + 1 }),
			fromBookings({ ...span, from: slotTime + 1 }),
		]);
		return [{ slotTime, date, time, guests }, ...later];
	};

	const sittingsOn = async (dates, end, total) => {
		const noted = ledgers
			.filter(({ date }) => dates.includes(date))
			.flatMap((ledger) => sittingsIn(hours, ledger));
		if (total === sumOf(noted, "guests")) return noted.sort((a, b) => a.slotTime - b.slotTime);
		const start = startOfService(hours, dates[0]);
		if (dates.length === 1) return fromBookings({ from: start, until: end });

		const half = Math.floor(dates.length / 2);
		const middle = startOfService(hours, dates[half]);
		const early = await guestsIn({ from: start, until: middle });
		const halves = await Promise.all([
			sittingsOn(dates.slice(0, half), middle, early),
			sittingsOn(dates.slice(half), end, total - early),
		]);
		return halves.flat();
	};

	const total = await guestsIn({ from: startOfService(hours, from), until });
	return sittingsOn(datesBetween(from, to), until, total);
};
