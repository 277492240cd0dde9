import assert from "node:assert/strict";
import { test } from "node:test";
import saveRestaurant from "../../functions/restaurants/saveRestaurant.js";
import { read } from "../support/fixtures.js";
import { addKitchen } from "../support/kitchen.js";
import { assertRefused, createTestContext, tally } from "../support/server.js";

const context = createTestContext();

const closuresAtOneRevision = async () => {
	const { restaurantId, call, manager } = await addKitchen(context);
	const stored = () => read(context, `restaurants/${restaurantId}`);
	const { menuRevision: revision } = await stored();
	const save = (...days) =>
		call(saveRestaurant, manager, {
			revision,
			closures: days.map((day) => ({ from: day, to: day })),
		});
	return {
		save,
		closedDays: async () => ((await stored()).closures ?? []).map(({ from }) => from),
	};
};

test("a stalled save does not undo a later one, which may be sent twice", async () => {
	const { save, closedDays } = await closuresAtOneRevision();
	await save("2027-08-01", "2027-08-15");
	await assertRefused(save("2027-08-01"), "restaurant-changed");
	await save("2027-08-01", "2027-08-15");
	assert.deepEqual(await closedDays(), ["2027-08-01", "2027-08-15"]);
});

test("a stalled save does not land after it was taken back", async () => {
	const { save, closedDays } = await closuresAtOneRevision();
	await save();
	await assertRefused(save("2027-08-01"), "restaurant-changed");
	assert.deepEqual(await closedDays(), []);
});

test("of two closures added at once, one is refused rather than lost", async () => {
	const { save } = await closuresAtOneRevision();
	const outcomes = await tally([save("2027-08-01"), save("2027-08-15")]);
	assert.deepEqual(outcomes, { ok: 1, "restaurant-changed": 1 });
});
