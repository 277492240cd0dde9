import { addRestaurant, addUser, uniqueId } from "../support/fixtures.js";
import { addSection, INLINE_PHOTO, localized } from "../support/menus.js";
import { button, checkbox, expect, field, heading, radio, tab, test, text } from "./phones.js";

const cards = (page, word) => button(page, new RegExp(word));

test("a first launch in Korean preselects Korean and opens Discover in Korean", async ({
	server,
	phone,
}) => {
	await addRestaurant(server, { name: "A Taula", collections: ["locals"] });
	const page = await phone({ language: null, locale: "ko-KR" });
	await expect(radio(page, /한국어/)).toBeChecked();
	await button(page, /^계속/).click();
	await expect(page.getByRole("tab")).toHaveText(Array(4).fill(/^[가-힣 ]+$/));
	await expect(cards(page, "A Taula").first()).toContainText("카탈루냐");

	await page.reload();
	await expect(page.getByRole("tab")).toHaveCount(4);
});

test("price 1–2 and Japanese list only what matches, on the list and on the map", async ({
	server,
	phone,
}) => {
	const word = `casa${uniqueId()}`;
	for (const [priceLevel, cuisine] of [
		[1, "tapas"],
		[2, "japanese"],
		[2, "catalan"],
		[4, "japanese"],
	]) {
		await addRestaurant(server, {
			name: `${word} ${priceLevel}${cuisine}`,
			priceLevel,
			cuisines: [cuisine],
		});
	}
	await addRestaurant(server, { name: `${word} draft`, cuisines: ["japanese"], status: "draft" });

	const page = await phone();
	await tab(page, "Finder").click();
	await page.getByRole("searchbox").fill(word);
	await expect(button(page, "Show 4 restaurants")).toBeVisible();
	await radio(page.getByRole("radiogroup", { name: "Maximum price" }), "€€").click();
	await checkbox(page, "Japanese").click();
	await button(page, "Show 1 restaurant").click();
	await expect(cards(page, word)).toHaveText([/2japanese/]);

	await radio(page, "Map").click();
	await button(page, `${word} 2japanese`).click();
	await button(page, /2japanese.*Gràcia/).click();
	await expect(heading(page, `${word} 2japanese`)).toBeVisible();
	await button(page, "Back").click();
	await button(page, "Back").click();

	await checkbox(page, "Romantic").click();
	await button(page, "Show 0 restaurants").click();
	await expect(
		text(page, "No restaurants match; widen your price range or cuisines"),
	).toBeVisible();
	await button(page, "Reset filters").click();
	await expect(heading(page, /^[1-9]\d* restaurants$/)).toBeVisible();
});

test("near me asks for a neighbourhood without location, and measures from the phone with it", async ({
	server,
	phone,
}) => {
	const { name, lat, lng } = await addRestaurant(server, { lat: 41.38679, lng: 2.18343 });
	const denied = await phone({ permissions: [] });
	await button(denied, /^Near me/).click();
	await expect(text(denied, /Location is off/)).toBeVisible();
	await denied.getByRole("searchbox").fill("el born");
	await radio(denied, /El Born/).click();
	await expect(cards(denied, name)).toContainText("10 m");

	const located = await phone({
		permissions: ["geolocation"],
		geolocation: { latitude: lat + 0.0027, longitude: lng },
	});
	await button(located, /^Near me/).click();
	await button(located, "See all: Near me").click();
	await expect(cards(located, name)).toContainText("300 m");
});

test("milk in the profile hides a milk dish, and clearing the filter shows it with its label", async ({
	server,
	phone,
}) => {
	const { id, name } = await addRestaurant(server);
	await addSection(server, id, [
		{
			originalName: "Crema catalana",
			allergens: ["eggs", "milk"],
			isLocalSpeciality: true,
			localNote: localized("De Sant Josep."),
		},
		{ originalName: "Escalivada", ingredients: [localized("berenjena", { en: "Aubergine" })] },
	]);
	await addSection(
		server,
		id,
		Array.from({ length: 60 }, () => ({})),
		localized("Segundos"),
	);
	await addSection(
		server,
		id,
		[{ originalName: "Vermut" }],
		localized("Bebidas", { en: "Drinks" }),
	);

	const page = await phone({
		path: `/restaurants/${id}`,
		login: await addUser(server, { allergens: ["milk"] }),
	});
	await expect(text(page, "62 of 63 dishes without milk")).toBeVisible();
	await button(page, "Menu").click();
	await expect(text(page, "1 dish hidden · milk")).toBeVisible();
	await expect(cards(page, "Crema catalana")).toHaveCount(0);

	await button(page, "Clear").click();
	await expect(cards(page, "Crema catalana")).toContainText("Milk");
	await cards(page, "Crema catalana").click();
	await expect(text(page, "Contains or may contain what you avoid: milk")).toBeVisible();
	await expect(text(page, "De Sant Josep. (en)")).toBeVisible();
	await button(page, "Back").click();

	await expect(cards(page, "Vermut")).toHaveCount(0);
	await tab(page, "Drinks").click();
	await expect(cards(page, "Vermut")).toBeInViewport();
	await expect(tab(page, "Drinks")).toHaveAttribute("aria-selected", "true");
	await button(page, "Search this menu").click();
	await page.getByRole("searchbox").fill("aubergine");
	await expect(cards(page, "€")).toHaveText([/Escalivada/]);

	await button(page, "Back").click();
	await expect(heading(page, name)).toBeVisible();
	await button(page, "Menu").click();
	await expect(checkbox(page, "Milk")).toBeChecked();
});

test("the heart leads through sign-in, and the favourite is listed until it is removed", async ({
	server,
	phone,
}) => {
	const { id, name } = await addRestaurant(server);
	const user = await addUser(server);
	const page = await phone({ path: `/restaurants/${id}` });
	await button(page, "Add to favourites").click();
	await field(page, "E-mail").fill(user.email);
	await field(page, "Password").fill(user.password);
	await button(page, "Sign in").click();
	await expect(button(page, "Remove from favourites")).toBeVisible();

	await button(page, "Back").click();
	await tab(page, "Profile").click();
	await button(page, /^Favourites/).click();
	await cards(page, name).click();
	await button(page, "Remove from favourites").click();
	await button(page, "Back").click();
	await expect(text(page, "No favourites yet")).toBeVisible();
});

test("a carousel offers each card in view, turns by keys, and follows a drag without opening a card", async ({
	server,
	phone,
}) => {
	for (const letter of "ABCDE")
		await addRestaurant(server, {
			name: `Cal ${letter}`,
			collections: ["locals"],
			photoUrls: [INLINE_PHOTO, INLINE_PHOTO],
		});
	const page = await phone();
	const swipe = async (over) => {
		const { y } = await over.boundingBox();
		await page.mouse.move(340, y + 80);
		await page.mouse.down();
		await page.mouse.move(30, y + 80, { steps: 10 });
		// The finger comes to rest before it lifts.
		await page.mouse.move(25, y + 80, { steps: 25 });
		await page.mouse.up();
	};
	const pages = page.getByRole("slider", { name: "Pages: Where locals eat" });
	const offered = pages.locator("..").getByRole("button");
	const all = pages.locator("..").getByRole("button", { includeHidden: true });
	await expect(all.nth(4)).toBeAttached();
	const names = await all.allTextContents();
	await expect(offered).toHaveText(names.slice(0, 2));

	await swipe(offered.first());
	await expect(pages).toHaveAttribute("aria-valuenow", "2");
	await expect(all.nth(3)).toBeInViewport({ ratio: 0.9 });

	await pages.press("ArrowLeft");
	await expect(all.first()).toBeInViewport({ ratio: 0.9 });
	await pages.press("ArrowRight");
	await expect(offered).toHaveText(names.slice(2, 4));

	await offered.last().click();
	await swipe(page.getByRole("img", { name: /^Photo of / }).first());
	await expect(text(page, /^2 of \d+$/)).toBeVisible();
});
