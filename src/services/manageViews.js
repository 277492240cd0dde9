import { countSittings } from "./countSittings.js";
import { followPages } from "./livePages.js";
import { createRecounter } from "./recounter.js";
import { stopAll, watchAll } from "./watchAll.js";

/** A restaurant's bookings and slots as live lists and figures that read little more than they show. */
export const createManageViews = (queries) => {
	const recounters = new Set();

	/** Follows `count(values)`, made anew whenever one of the `causes` has a new value. */
	const watchCount = (causes, count, observer) => {
		let latest;
		const recounter = createRecounter(() => count(latest), observer);
		const next = (values) => {
			latest = values;
			recounters.add(recounter);
			recounter.recount();
		};
		return stopAll([
			watchAll(causes, { next, error: observer.error }),
			recounter.stop,
			() => recounters.delete(recounter),
		]);
	};

	const changesAt = (restaurantId) => (observer) => queries.watchChanges(restaurantId, observer);

	// A booking written by hand may have any `updatedAt`, and the figures must still match the list.
	const watchPage = (request, { next, error }) => {
		let isChange = false;
		const hear = (bookings) => {
			if (isChange) recounters.forEach(({ recount }) => recount());
			isChange = true;
			next(bookings);
		};
		return queries.watchPage(request, { next: hear, error });
	};

	return {
		/** The bookings of a request, as `followPages` reports them. */
		watchBookings: ({ size, ...request }, observer) =>
			followPages(
				(bounds, pageObserver) => watchPage({ ...request, ...bounds }, pageObserver),
				{ size, placeOf: ({ slotTime }) => slotTime },
				observer,
			),

		/** `{parties, guests}` for each of the `spans`. */
		watchTotals: ({ spans, ...request }, observer) =>
			watchCount(
				[changesAt(request.restaurantId)],
				() => Promise.all(spans.map((span) => queries.readTotal({ ...request, ...span }))),
				observer,
			),

		/** Follows `countSittings`. */
		watchSittings: (request, observer) =>
			watchCount(
				[(each) => queries.watchLedgers(request, each), changesAt(request.restaurantId)],
				([ledgers]) => countSittings(queries, { ...request, ledgers }),
				observer,
			),

		/** The slots in any of the `ranges`, each `{weekdays, from, until, most}`. */
		watchSlots: ({ restaurantId, ranges }, { next, error }) =>
			watchAll(
				ranges.map((range) => (each) => queries.watchSlotRange({ restaurantId, ...range }, each)),
				{ next: (lists) => next(lists.flat()), error },
			),
	};
};
