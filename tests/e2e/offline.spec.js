import { APP_URL, EMULATOR_PORTS } from "../../dev/addresses.js";
import { DAY, madridDate } from "../../functions/domain/time.js";
import { addVenue } from "../support/bookings.js";
import { addRestaurant, addUser, uniqueId } from "../support/fixtures.js";
import { addSection } from "../support/menus.js";
import { button, checkbox, expect, tab, test, text } from "./phones.js";

const savedCopy = (page, key) =>
	page.evaluate((name) => JSON.parse(localStorage.getItem(`taula/${name}`))?.data, key);

test("offline, a menu viewed earlier opens as a saved copy with Book disabled, also after a restart", async ({
	server,
	phone,
}) => {
	const name = `Can ${uniqueId()}`;
	const venue = await addVenue(server, { name });
	const guest = await addUser(server, { allergens: ["nuts"] });
	await addSection(server, venue.restaurantId, [
		{ originalName: "Escalivada" },
		{ originalName: "Romesco", allergens: ["nuts"] },
	]);
	await venue.book(guest, { date: madridDate(Date.now() + 3 * DAY) });

	const page = await phone({
		path: `/results?text=${name}`,
		login: guest,
		permissions: ["local-network-access"],
	});
	await button(page, new RegExp(name)).click();
	await button(page, "Menu").click();
	await expect(button(page, /Escalivada/)).toBeVisible();
	await expect(text(page, /Saved copy/)).toHaveCount(0);
	await button(page, "Back").click();

	const expectSavedMenu = async () => {
		await button(page, "Menu").click();
		await expect(button(page, /Escalivada/)).toBeVisible();
		await expect(text(page, /Saved copy · \d+ \w+/)).toBeVisible();
		await expect(text(page, "You are offline")).toBeVisible();
		await expect(button(page, "Book")).toBeDisabled();
		await expect(checkbox(page, "Nuts")).toBeChecked();
	};
	await page.context().setOffline(true);
	await expectSavedMenu();

	// A phone has the app installed, so the page's own files still arrive.
	await page.route(`${APP_URL}/**`, async (route) =>
		route.fulfill({ response: await route.fetch() }),
	);
	await page.addInitScript(() => {
		window.nutsShown = false;
		new MutationObserver(
			() => (window.nutsShown ||= Boolean(document.body?.textContent.includes("Romesco"))),
		).observe(document, { subtree: true, childList: true, characterData: true });
	});
	await page.goto(`/results?text=${name}`);
	await button(page, new RegExp(name)).click();
	await expectSavedMenu();
	expect(await page.evaluate(() => window.nutsShown)).toBe(false);

	await button(page, "Back").click();
	await button(page, "Back").click();
	await tab(page, "My bookings").click();
	await button(page, /21:00/).click();
	await expect(button(page, "Cancel booking")).toBeDisabled();

	await page.context().setOffline(false);
	await expect(button(page, "Cancel booking")).toBeEnabled();
	await expect(text(page, /Saved copy/)).toHaveCount(0);
});

test("online with the server out of reach, a saved 90-dish menu shows whole and is not overwritten", async ({
	server,
	phone,
}) => {
	const [seen, unseen] = [await addRestaurant(server), await addRestaurant(server)];
	await addSection(
		server,
		seen.id,
		Array.from({ length: 90 }, () => ({ allergens: ["eggs"] })),
	);
	const key = `restaurant/${seen.id}/menu/en`;
	const page = await phone({ path: `/restaurants/${seen.id}/menu` });
	await expect.poll(async () => (await savedCopy(page, key))?.sections[0].dishes.length).toBe(90);

	await page.route(
		({ port }) => Object.values(EMULATOR_PORTS).includes(Number(port)),
		(route) => route.abort(),
	);
	// Once it says this, the SDK answers from its empty cache.
	const givenUp = page.waitForEvent("console", (message) =>
		message.text().includes("Could not reach Cloud Firestore"),
	);
	await page.reload();
	await givenUp;
	await checkbox(page, "Eggs").click();
	await expect(text(page, "90 dishes hidden · eggs")).toBeVisible();
	await expect(text(page, /Saved copy/)).toBeVisible();
	await expect(text(page, "You are offline")).toHaveCount(0);

	await page.goto(`/restaurants/${unseen.id}/menu`);
	await expect(text(page, /couldn't reach Taula/)).toBeVisible();
	expect((await savedCopy(page, key)).sections[0].dishes).toHaveLength(90);
});
