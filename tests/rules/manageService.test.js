import assert from "node:assert/strict";
import { after, test } from "node:test";
import { instantOf, timeOfMinutes } from "../../functions/domain/time.js";
import { createManageService } from "../../src/services/manage.js";
import { range } from "../../src/utils/lists.js";
import { rangesOutside } from "../../src/utils/slotPlan.js";
import { startRules } from "../support/rules.js";

// The app's own service, signed in as a manager, against the emulator and its rules.
const { db, clients, stop } = await startRules();
after(stop);
const manage = createManageService({ db: clients.manager, callables: () => ({}) });
const restaurantId = "draft";
const hours = range(7).map((weekday) => ({ weekday, open: "00:15", close: "00:00" }));
const date = "2027-05-14";

/** Starts a view. The result waits until `pick(its latest value)` is as expected, and returns that. */
const follow = (t, view, request, pick = (value) => value) => {
	let latest;
	const next = (value) => (latest = value);
	t.after(manage[view]({ restaurantId, ...request }, { next, error: next }));
	return (expected) =>
		t.waitFor(
			() => {
				assert.deepEqual(pick(latest), expected);
				return latest;
			},
			{ timeout: 30_000 },
		);
};

test("pages, totals and booked times follow bookings that have no optional field", async (t) => {
	const aBooking = (time) => ({
		restaurantId,
		status: "pending",
		partySize: 2,
		slotTime: new Date(instantOf(date, time)),
		updatedAt: new Date(0),
	});
	await Promise.all([..."bcdef"].map((id) => db.doc(`bookings/${id}`).set(aBooking("21:00"))));
	const ledger = db.doc(`ledgers/${restaurantId}_${date}`);
	await ledger.set({ restaurantId, date, taken: { "21:00": 10 } });
	const statuses = ["pending"];
	const ids = ({ items }) => items.map(({ id }) => id).join("");
	const list = follow(t, "watchBookings", { statuses, size: 2 }, ids);
	const newest = follow(t, "watchBookings", { statuses, size: 3, newestFirst: true }, ids);
	const totals = follow(t, "watchTotals", { statuses, spans: [{}] });
	const guests = follow(t, "watchSittings", { hours, from: date, to: date }, (sittings) =>
		sittings.map((each) => each.guests),
	);
	(await list("bc")).more();
	(await newest("fed")).more();
	await Promise.all([
		list("bcde"),
		newest("fedcb"),
		totals([{ parties: 5, guests: 10 }]),
		guests([10]),
	]);

	await db.doc("bookings/a").set(aBooking("13:00"));
	await Promise.all([list("abcde"), totals([{ parties: 6, guests: 12 }]), guests([2, 10])]);

	await db
		.batch()
		.update(db.doc("bookings/d"), { status: "declined", updatedAt: new Date() })
		.update(ledger, { taken: { "21:00": 8 } })
		.commit();
	await Promise.all([list("abcef"), totals([{ parties: 5, guests: 10 }]), guests([2, 8])]);
});

test("a week of 504 slots is saved whole or not at all", async (t) => {
	const week = range(7 * 72).map((index) => ({
		id: `slot-${index}`,
		weekday: index % 7,
		time: timeOfMinutes(20 * Math.floor(index / 7)),
		covers: 8,
	}));
	const stored = async () =>
		(await db.collection("slots").where("covers", "==", 8).count().get()).data().count;

	await assert.rejects(
		manage.saveSlots(restaurantId, [...week, { ...week[0], id: "x", covers: 0 }]),
		{
			reason: "not-allowed",
		},
	);
	assert.equal(await stored(), 0);
	await manage.saveSlots(restaurantId, week);
	assert.equal(await stored(), 504);

	const outside = follow(t, "watchSlots", { ranges: rangesOutside(hours) }, (slots) =>
		slots.map(({ time }) => time),
	);
	await outside(Array(7).fill("00:00"));
});

test("an editor learns from one slot that a draft has some", async (t) => {
	const slot = { restaurantId, weekday: 1, covers: 4 };
	for (const time of ["20:00", "21:00"]) await db.collection("slots").add({ ...slot, time });
	const { watchSlots } = createManageService({ db: clients.editor, callables: () => ({}) });
	const ranges = [{ weekdays: range(7), most: 1 }];
	const slots = await new Promise((next, error) => {
		t.after(watchSlots({ restaurantId, ranges }, { next, error }));
	});
	assert.equal(slots.length, 1);
});
