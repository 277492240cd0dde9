import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settled } from "node:timers/promises";
import fc from "fast-check";
import { coversTaken } from "../../functions/domain/availability.js";
import { LIVE_STATUSES } from "../../functions/domain/bookingStatus.js";
import { addDays, instantOf } from "../../functions/domain/time.js";
import { countSittings } from "../../src/services/countSittings.js";
import { createManageViews } from "../../src/services/manageViews.js";
import { createRecounter } from "../../src/services/recounter.js";
import { groupsOf, range } from "../../src/utils/lists.js";
import { sumOf } from "../../src/utils/sums.js";
import { memoryQueries } from "../support/memoryQueries.js";

const SEEDED = { seed: 8, numRuns: 60 };
const statuses = LIVE_STATUSES;

test("however bookings come, go and move, the pages are the list's start and reach its end", () => {
	const slotTime = fc.nat(5);
	const change = fc.record({
		id: fc.nat(39).map(String),
		slotTime,
		status: fc.constantFrom("pending", "cancelled"),
	});
	const steps = fc.array(fc.oneof(change, change, fc.constant("more")), { minLength: 25 });
	const times = fc.array(slotTime, { minLength: 20 });
	return fc.assert(
		fc.asyncProperty(times, steps, fc.boolean(), async (first, changes, newestFirst) => {
			let bookings = first.map((time, id) => ({ id: `${id}`, slotTime: time, status: "pending" }));
			const queries = memoryQueries({ bookings });
			const request = { statuses, newestFirst };
			let list;
			const stop = createManageViews(queries).watchBookings(
				{ ...request, size: 3 },
				{ next: (pages) => (list = pages) },
			);
			const take = async (step) => {
				if (step === "more") list.more?.();
				else bookings = [...bookings.filter(({ id }) => id !== step.id), step];
				queries.store({ bookings });
				await settled();
				const most = list.more && list.items.length;
				assert.deepEqual(list.items, await queries.readPage({ ...request, most }));
			};
			await settled();
			for (const step of changes) await take(step);
			while (list.more) await take("more");
			stop();
			assert.equal(queries.listeners(), 0);
		}),
		SEEDED,
	);
});

test("a list has no upper end, and each of its bookings is read once", async () => {
	const bookings = range(2050).map((id) => ({ id: `${id}`, slotTime: 1, status: "pending" }));
	const queries = memoryQueries({ bookings });
	let list;
	createManageViews(queries).watchBookings(
		{ statuses, size: 100 },
		{ next: (all) => (list = all) },
	);
	do {
		list?.more();
		await settled();
	} while (list.more);
	assert.deepEqual([list.items.length, queries.reads()], [2050, 2050]);
});

test("a list that has been stopped opens no further page", async () => {
	const queries = memoryQueries({ bookings: [{ id: "a", slotTime: 1, status: "pending" }] });
	let list;
	const stop = createManageViews(queries).watchBookings(
		{ statuses, size: 1 },
		{ next: (all) => (list = all) },
	);
	await settled();
	stop();
	list.more();
	assert.equal(queries.listeners(), 0);
});

const hours = range(6).map((weekday) => ({ weekday, open: "20:00", close: "01:00" }));
// The clocks change on the 28th.
const [FROM, TO] = ["2027-03-24", "2027-04-02"];

const aBooking = ([days, time, partySize], id) => ({
	id,
	time,
	partySize,
	status: "confirmed",
	date: addDays(FROM, days),
	slotTime: instantOf(addDays(FROM, time === "00:30" ? days + 1 : days), time),
});
const ledgersOf = (bookings) =>
	groupsOf(bookings, ({ date }) => date).map(([date, all]) => ({ date, taken: coversTaken(all) }));

const sittingsOf = async (bookings, ledgers) => {
	const queries = memoryQueries({ bookings });
	const sittings = await countSittings(queries, { hours, ledgers, from: FROM, to: TO });
	return { sittings, reads: queries.reads() };
};

test("the guests at each time are right whichever ledgers are missing or behind", () => {
	const table = fc.tuple(
		fc.nat(12),
		fc.constantFrom("09:00", "13:00", "21:00", "00:30"),
		fc.integer({ min: 1, max: 12 }),
	);
	return fc.assert(
		fc.asyncProperty(fc.array(table), fc.nat(10), async (tables, noted) => {
			const bookings = tables.map(aBooking);
			const expected = groupsOf(bookings, ({ slotTime }) => slotTime)
				.map(([slotTime, all]) => ({
					slotTime,
					date: all[0].date,
					time: all[0].time,
					guests: sumOf(all, "partySize"),
				}))
				.sort((a, b) => a.slotTime - b.slotTime);
			const { sittings } = await sittingsOf(bookings, ledgersOf(bookings.slice(0, noted)));
			assert.deepEqual(sittings, expected);
		}),
		SEEDED,
	);
});

test("a time after midnight keeps its instant when the day comes to open at midnight", async () => {
	const bookings = [aBooking([2, "00:30", 4], 0)];
	const [{ slotTime, date, time }] = bookings;
	const sittings = await countSittings(memoryQueries({ bookings }), {
		hours: range(7).map((weekday) => ({ weekday, open: "00:00", close: "00:00" })),
		ledgers: ledgersOf(bookings),
		from: FROM,
		to: TO,
	});
	assert.deepEqual(sittings, [{ slotTime, date, time, guests: 4 }]);
});

test("ledgers that agree with the bookings cost one further read", async () => {
	const bookings = range(200).map((id) => aBooking([id % 10, "21:00", 2], id));
	assert.equal((await sittingsOf(bookings, ledgersOf(bookings))).reads, 1);
});

test("a figure is counted once a burst, again if it changed meanwhile, and after a failure", async (t) => {
	t.mock.timers.enable({ apis: ["setTimeout"] });
	const [counts, heard] = [[], []];
	const hear = (value) => heard.push(value);
	const { recount, stop } = createRecounter(
		() => new Promise((resolve, reject) => counts.push({ resolve, reject })),
		{ next: hear, error: hear },
	);
	const countsAfter = async (...events) => {
		events.forEach((event) => event());
		await settled();
		t.mock.timers.runAll();
		return counts.length;
	};
	assert.equal(await countsAfter(recount, recount), 1);
	assert.equal(await countsAfter(recount), 1);
	assert.equal(await countsAfter(() => counts[0].resolve(4)), 2);
	assert.equal(await countsAfter(() => counts[1].reject("failed")), 3);
	assert.equal(await countsAfter(() => counts[2].resolve(6)), 3);
	assert.equal(await countsAfter(recount, stop), 3);
	assert.deepEqual(heard, [4, "failed", 6]);
});
