import { sumOf } from "../../src/utils/sums.js";

const compare = (a, b) => a.slotTime - b.slotTime || (a.id > b.id) - (a.id < b.id);

/**
 * Stands in for `createManageQueries` over `{bookings, ledgers, slots}`, which `store(changes)`
 * replaces. `reads()` tells what Firestore would have billed since it was last asked.
 */
export const memoryQueries = (initial) => {
	let data = { bookings: [], ledgers: [], slots: [], ...initial };
	let reads = 0;
	const listeners = new Set();

	const bookingsIn = ({ statuses, from = 0, until = Infinity }) =>
		data.bookings.filter(
			({ status, slotTime }) => statuses.includes(status) && from <= slotTime && slotTime < until,
		);
	const pageOf = ({ newestFirst, after, through, most, ...request }) => {
		const order = (a, b) => (newestFirst ? compare(b, a) : compare(a, b));
		return bookingsIn(request)
			.filter(
				(each) => (!after || order(each, after) > 0) && (!through || order(each, through) <= 0),
			)
			.sort(order)
			.slice(0, most);
	};

	const watching = (select) => (request, observer) => {
		let known;
		const answer = () => {
			if (!listeners.has(answer)) return;
			const records = select(request);
			const fresh = records.filter((record) => !known?.includes(record)).length;
			if (fresh === 0 && records.length === known?.length) return;
			reads += known ? fresh : Math.max(fresh, 1);
			known = records;
			observer.next(records);
		};
		listeners.add(answer);
		Promise.resolve().then(answer);
		return () => listeners.delete(answer);
	};

	return {
		store: (changes) => {
			data = { ...data, ...changes };
			[...listeners].forEach((answer) => answer());
		},
		reads: () => {
			const counted = reads;
			reads = 0;
			return counted;
		},
		listeners: () => listeners.size,

		watchPage: watching(pageOf),
		readPage: async (request) => {
			const page = pageOf(request);
			reads += Math.max(page.length, 1);
			return page;
		},
		readTotal: async (request) => {
			const found = bookingsIn(request);
			reads += Math.max(Math.ceil(found.length / 1000), 1);
			return { parties: found.length, guests: sumOf(found, "partySize") };
		},
		watchChanges: watching(() =>
			[...data.bookings].sort((a, b) => b.updatedAt - a.updatedAt).slice(0, 3),
		),
		watchLedgers: watching(({ from, to }) =>
			data.ledgers.filter(({ date }) => from <= date && date <= to),
		),
		watchSlotRange: watching(({ weekdays, from = "", until = "24:00", most }) =>
			data.slots
				.filter(({ weekday, time }) => weekdays.includes(weekday) && from <= time && time < until)
				.slice(0, most),
		),
	};
};
