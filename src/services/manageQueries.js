import {
	collection,
	count,
	documentId,
	endAt,
	getAggregateFromServer,
	limit,
	orderBy,
	query,
	startAfter,
	sum,
	where,
} from "firebase/firestore";
import { PATIENCE_MS } from "../utils/waits.js";
import { read, watch } from "./firestore.js";
import { within } from "./refusals.js";

const END_OF_TIME = Date.UTC(9999, 0);
// More than one, because simultaneous changes need not arrive in the order of their `updatedAt`.
const LATEST_CHANGES = 3;

const cursorAt = ({ slotTime, id }) => [new Date(slotTime), id];

/** The reads behind `createManageViews`. A span is `{from, until}`, and either may be left out. */
export const createManageQueries = (db) => {
	const bookingsIn = ({ restaurantId, statuses, from = 0, until = END_OF_TIME }) =>
		query(
			collection(db, "bookings"),
			where("restaurantId", "==", restaurantId),
			where("status", "in", statuses),
			where("slotTime", ">=", new Date(from)),
			where("slotTime", "<", new Date(until)),
		);

	const pageOf = ({ newestFirst, after, through, most, ...request }) =>
		query(
			bookingsIn(request),
			orderBy("slotTime", newestFirst ? "desc" : "asc"),
			orderBy(documentId(), newestFirst ? "desc" : "asc"),
			...(after ? [startAfter(...cursorAt(after))] : []),
			...(through ? [endAt(...cursorAt(through))] : []),
			...(most ? [limit(most)] : []),
		);

	return {
		watchPage: (request, observer) => watch(pageOf(request), observer),
		readPage: (request) => read(pageOf(request)),

		readTotal: (request) =>
			within(
				PATIENCE_MS.answer,
				getAggregateFromServer(bookingsIn(request), {
					parties: count(),
					guests: sum("partySize"),
				}).then((snapshot) => snapshot.data()),
			),

		watchChanges: (restaurantId, observer) =>
			watch(
				query(
					collection(db, "bookings"),
					where("restaurantId", "==", restaurantId),
					orderBy("updatedAt", "desc"),
					limit(LATEST_CHANGES),
				),
				observer,
			),

		watchLedgers: ({ restaurantId, from, to }, observer) =>
			watch(
				query(
					collection(db, "ledgers"),
					where("restaurantId", "==", restaurantId),
					where("date", ">=", from),
					where("date", "<=", to),
				),
				observer,
			),

		watchSlotRange: ({ restaurantId, weekdays, from = "00:00", until = "24:00", most }, observer) =>
			watch(
				query(
					collection(db, "slots"),
					where("restaurantId", "==", restaurantId),
					where("weekday", "in", weekdays),
					where("time", ">=", from),
					where("time", "<", until),
					...(most ? [limit(most)] : []),
				),
				observer,
			),
	};
};
