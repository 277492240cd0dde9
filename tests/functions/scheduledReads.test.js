import assert from "node:assert/strict";
import { test } from "node:test";
import { Query } from "firebase-admin/firestore";
import finishDeletions from "../../functions/accounts/finishDeletions.js";
import sweepBookings from "../../functions/bookings/sweepBookings.js";
import { DAY, HOUR, MINUTE } from "../../functions/domain/time.js";
import { addGuests, addVenue } from "../support/bookings.js";
import { read } from "../support/fixtures.js";
import { createTestContext } from "../support/server.js";

/** The paths of the documents that `work` reads, once for each time that it does. */
const readBy = async (t, { db }, work) => {
	const [queries, gets] = [t.mock.method(Query.prototype, "get"), t.mock.method(db, "getAll")];
	await work();
	const answers = await Promise.all(
		[...queries.mock.calls, ...gets.mock.calls].map(({ result }) => result),
	);
	t.mock.reset();
	return answers.flatMap((answer) => answer.docs ?? answer).map(({ ref }) => ref.path);
};

const setUp = async () => {
	const context = createTestContext("2027-05-14T16:00:00Z");
	const venue = await addVenue(context);
	const start = context.clock.now();
	return {
		context,
		venue,
		// These bookings have none of the optional fields.
		store: (...list) =>
			venue.store(...list.map(([ahead, fields]) => ({ slotTime: start + ahead, ...fields }))),
		sweepAt: (later) => {
			context.clock.set(start + later);
			return sweepBookings(context);
		},
		isReminded: async (id) => Boolean((await read(context, `bookings/${id}`)).remindedAt),
	};
};

const pending = { status: "pending" };

test("a sweep reads the bookings that it changes, and no other", async (t) => {
	const { context, venue, store, sweepAt } = await setUp();
	const atRest = [
		[-40 * DAY, { status: "completed" }],
		[-DAY, { status: "cancelled" }],
		[-HOUR],
		[HOUR],
		[HOUR, pending],
		[3 * HOUR],
		[3 * HOUR, pending],
		[3 * HOUR, { userId: null }],
		[DAY],
	];
	await store(...Array(10).fill(atRest).flat());
	const soon = 15 * MINUTE;
	const due = await store(
		[soon + 4 * HOUR],
		[soon, pending],
		[soon - 3 * HOUR],
		[soon - 30 * DAY, { status: "no_show" }],
	);
	// Asking for times gives the day its ledger, as any booking made in the app would have.
	await venue.offered();
	await sweepAt(0);

	assert.deepEqual(await readBy(t, context, () => sweepAt(10 * MINUTE)), ["sweeps/reminders"]);

	const paths = await readBy(t, context, () => sweepAt(20 * MINUTE));
	const bookings = paths.filter((path) => path.startsWith("bookings/"));
	assert.deepEqual(new Set(bookings), new Set(due.map((id) => `bookings/${id}`)));
	// One each for the record, the reminder and the erasure, and four for each move.
	assert.equal(paths.length, 11);
	const [reminded, declined, completed, erased] = await Promise.all(
		due.map((id) => read(context, `bookings/${id}`)),
	);
	assert.deepEqual(
		[reminded.remindedAt, declined.status, completed.status, erased.guestPhone],
		[context.clock.now(), "declined", "completed", ""],
	);
});

test("a booking confirmed when it is already near is reminded, even during a sweep", async () => {
	const { context, venue, store, sweepAt, isReminded } = await setUp();
	const [id] = await store([3 * HOUR, pending]);
	await sweepAt(0);
	// The confirmation took its time before that sweep began, and commits after it.
	context.clock.set(context.clock.now() - MINUTE);
	await venue.decide({ id }, "confirmed");
	await sweepAt(10 * MINUTE);
	assert.equal(await isReminded(id), true);
});

test("no reminder is lost to a failed run, missed runs or a clock that was set back", async (t) => {
	const { context, store, sweepAt, isReminded } = await setUp();
	await sweepAt(DAY);
	const ids = await store([3 * HOUR], [4 * HOUR + MINUTE], [5 * HOUR]);
	await sweepAt(0);
	t.mock.method(context.db, "runTransaction", () => Promise.reject(new Error("Down")), {
		times: 1,
	});
	await assert.rejects(sweepAt(10 * MINUTE), /Down/);
	await sweepAt(90 * MINUTE);
	assert.deepEqual(await Promise.all(ids.map(isReminded)), [true, true, true]);
});

test("with no deletion under way, finishDeletions reads no document", async (t) => {
	const context = createTestContext();
	await addGuests(context, 2);
	assert.deepEqual(await readBy(t, context, () => finishDeletions(context)), []);
});
