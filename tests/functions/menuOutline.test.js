import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { TARGET_LANGUAGES } from "../../functions/domain/codes.js";
import { gapsOf } from "../../functions/domain/completeness.js";
import { inMenuOrder } from "../../functions/domain/menu.js";
import { dishesOfOutline } from "../../functions/domain/menuOutline.js";
import deleteDish from "../../functions/menus/deleteDish.js";
import { readMenu } from "../../functions/menus/readMenu.js";
import saveRestaurant from "../../functions/restaurants/saveRestaurant.js";
import { isOpen, tasksOf } from "../../src/utils/translationQueue.js";
import { read } from "../support/fixtures.js";
import { addKitchen } from "../support/kitchen.js";
import { createTestContext } from "../support/server.js";

const status = fc.constantFrom("missing", "stale", "done");
const bareDish = fc.record(
	{
		position: fc.nat(9),
		translationStatus: fc.dictionary(fc.constantFrom(...TARGET_LANGUAGES), status),
	},
	{ requiredKeys: ["position"] },
);

test("after any edit, the outline gives the same queue as the whole menu", async () => {
	const context = createTestContext();
	const { restaurantId, editor, call, save, translate, dishes } = await addKitchen(context, [
		{},
		{},
	]);
	const [dish] = dishes;
	for (const fields of fc.sample(bareDish, { seed: 8, numRuns: 20 })) {
		const stored = { sectionId: dish.sectionId, originalName: "Pa", priceCents: 200, ...fields };
		await context.db.collection("dishes").add(structuredClone(stored));
	}
	await context.db.doc(`menuOutlines/${restaurantId}`).delete();

	for (const edit of [
		() => call(saveRestaurant, editor),
		() => save(dish, { description: "Con nuez." }),
		() => translate("dish", { ...dish, description: { es: "Con nuez." } }, "en"),
		() => call(deleteDish, editor, { dishId: dish.id }),
	]) {
		await edit();
		const menu = await readMenu(context, restaurantId);
		const outlined = dishesOfOutline(await read(context, `menuOutlines/${restaurantId}`));
		assert.deepEqual(
			outlined.map(({ isComplete }) => isComplete),
			menu.dishes.map((each) => gapsOf(each).length === 0),
		);
		for (const language of TARGET_LANGUAGES) {
			const [queue, expected] = [inMenuOrder({ ...menu, dishes: outlined }), menu].map((each) =>
				tasksOf(each, language).map(({ item, ...task }) => task),
			);
			assert.deepEqual(queue, expected);
			assert.equal(queue.filter(isOpen).length, menu.restaurant.menuSummary.untranslated[language]);
		}
	}
});
