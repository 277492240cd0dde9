import assert from "node:assert/strict";
import { test } from "node:test";
import { instantOf } from "../../functions/domain/time.js";
import listStandingBookings from "../../functions/editorial/listStandingBookings.js";
import { addKitchen } from "../support/kitchen.js";
import { assertRefused, createTestContext } from "../support/server.js";

test("an editor is told the coming bookings' times and sizes, and nothing of their guests", async () => {
	const { call, store, editor, manager } = await addKitchen(createTestContext());
	const [date, time] = ["2027-05-14", "21:00"];
	const booking = { slotTime: instantOf(date, time), partySize: 5, status: "confirmed" };
	const [id] = await store(
		{ ...booking, note: "Birthday", allergens: ["milk"] },
		{ ...booking, status: "cancelled" },
		{ ...booking, slotTime: instantOf("2027-05-09", time) },
	);
	assert.deepEqual(await call(listStandingBookings, editor), {
		bookings: [{ id, date, time, ...booking }],
	});
	await assertRefused(call(listStandingBookings, manager), "not-allowed");
});
