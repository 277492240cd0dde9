import { PERSONAL } from "./savedCopies.js";

const MOST_PAST = 200;

const upcomingKey = (uid) => `${PERSONAL}${uid}/bookings`;
const pastKey = (uid) => `${PERSONAL}${uid}/past/bookings`;

const except = (bookings, others) =>
	bookings.filter(({ id }) => !others.some((other) => other.id === id));

const unite = (fresher, staler) =>
	[...fresher, ...except(staler, fresher)]
		.sort((a, b) => b.slotTime - a.slotTime)
		.slice(0, MOST_PAST);

/** A guest's two copies. The past one only grows, since the server is seldom asked for the past. */
export const createBookingCopies = (copies) => {
	const rowsOf = async (key) => (await copies.read(key))?.data ?? [];
	return {
		readPast: (uid) => copies.read(pastKey(uid)),

		savePast: (uid, page) =>
			copies.saveFrom(pastKey(uid), async () => unite(page, await rowsOf(pastKey(uid)))),

		/** Saved bookings up to the instant `pastUntil` move to the past copy first. */
		saveUpcoming: (uid, bookings, pastUntil) => {
			copies.saveFrom(pastKey(uid), async () => {
				const gone = except(await rowsOf(upcomingKey(uid)), bookings);
				const aged = gone.filter(({ slotTime }) => slotTime <= pastUntil);
				return aged.length > 0 ? unite(await rowsOf(pastKey(uid)), aged) : null;
			});
			return copies.save(upcomingKey(uid), bookings);
		},
	};
};
