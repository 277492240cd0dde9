import { ALLERGENS } from "../../functions/domain/codes.js";
import { range } from "../../src/utils/lists.js";
import { addRestaurant } from "../support/fixtures.js";
import { addSection } from "../support/menus.js";
import { button, expect, test } from "./phones.js";

test("on a small phone with every allergen chosen, the menu leaves room for three dishes", async ({
	server,
	phone,
}) => {
	const { id } = await addRestaurant(server);
	await addSection(
		server,
		id,
		range(6).map((number) => ({ originalName: `Plat ${number}` })),
	);
	const page = await phone({
		path: `/restaurants/${id}/menu`,
		viewport: { width: 360, height: 640 },
		settings: { allergens: ALLERGENS },
	});
	const dishes = button(page, /^Plat/);
	await expect(button(page, "Clear")).toBeInViewport();
	await dishes.first().evaluate((card) => card.scrollIntoView());
	for (const index of range(3)) await expect(dishes.nth(index)).toBeInViewport({ ratio: 0.95 });
	await expect(button(page, "Show the waiter")).toBeInViewport();
});
