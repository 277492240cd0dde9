import { act, screen } from "@testing-library/react-native";
import { Refusal } from "../../functions/domain/Refusal.js";
import { createI18n } from "../../src/config/i18n";
import { range } from "../../src/utils/lists";
import { feed, memoryStore } from "./fakeServices";
import { aDish, aMenu, aRestaurant, guideOf } from "./guideData";
import { press, renderApp, type } from "./renderApp";

const MENU = "restaurants/remei/menu";
const DISHES = [
	aDish("Almond cake", { allergens: ["nuts"] }),
	aDish("Sorbet", { traces: ["nuts"] }),
	aDish("Escalivada", { ingredients: ["Aubergine"] }),
];

const silentGuide = () => ({
	watchVersions: feed(),
	watchMenu: feed(),
	queryCards: () => new Promise(() => {}),
});

const closeApp = async ({ persisted }) => {
	await screen.unmount();
	await persisted.copies.forget(() => false);
};

const keysOf = (store) => [...store.items.keys()];

describe("languages", () => {
	test("the first launch preselects the phone's language and keeps the choice", async () => {
		const store = memoryStore();
		await renderApp({
			store,
			settings: null,
			services: { device: { languages: () => ["ca", "ko"] } },
		});
		expect(screen.getByRole("radio", { name: /한국어/ })).toBeChecked();
		await press(/English/, "radio");
		await press("Continue");
		expect(await screen.findByText("What's your mood?")).toBeOnTheScreen();
		expect(JSON.parse(store.items.get("taula/settings")).data.language).toBe("en");
	});

	test("Russian plurals are right without the Intl parts that Hermes lacks", async () => {
		const { t } = await createI18n("ru");
		expect([1, 2, 5, 21].map((count) => t("guide:results.count", { count }))).toEqual([
			"1 ресторан",
			"2 ресторана",
			"5 ресторанов",
			"21 ресторан",
		]);
	});
});

describe("finding", () => {
	test("location is asked for only on a tap, and without a fix the neighbourhoods are offered", async () => {
		const find = jest.fn().mockRejectedValue(new Refusal("location-unknown"));
		await renderApp({ services: { guide: guideOf([aRestaurant()]), location: { find } } });
		expect(find).not.toHaveBeenCalled();
		await press(/Near me/);
		expect(await screen.findByText(/couldn't find where you are/)).toBeOnTheScreen();
		await type("El Born, Gothic Quarter, Gràcia…", "gothic quarter");
		await press(/Barri Gòtic/, "radio");
		await press("See all: Near me");
		expect(await screen.findByText("Within 3 km")).toBeOnTheScreen();
		expect(screen.getByText("Gràcia · 3 km")).toBeOnTheScreen();
	});

	test("without a maps key the map says so, and the phone's apps call and give directions", async () => {
		const { device } = await renderApp({
			path: "restaurants/remei",
			services: { guide: guideOf([aRestaurant()]) },
		});
		expect(await screen.findByText("The map is unavailable")).toBeOnTheScreen();
		expect(screen.getByText("Opens today at 20:00")).toBeOnTheScreen();
		await press(/Call the restaurant/);
		await press(/Directions/);
		expect(device.call).toHaveBeenCalledWith("+34930000001");
		expect(device.directions).toHaveBeenCalledWith(
			expect.objectContaining({ lat: 41.4031, lng: 2.1569 }),
		);
	});
});

describe("the allergen filter", () => {
	test("holds the menu back until the profile's allergens are known", async () => {
		const watchProfile = feed();
		await renderApp({
			path: MENU,
			user: {},
			services: { guide: guideOf([aRestaurant()], DISHES), account: { watchProfile } },
		});
		expect(screen.queryByText("Escalivada")).toBeNull();
		await act(() =>
			watchProfile.next({ id: "user-1", language: "en", roles: ["visitor"], allergens: ["nuts"] }),
		);
		expect(await screen.findByText("2 dishes hidden · nuts")).toBeOnTheScreen();
		expect(screen.getByText("Escalivada")).toBeOnTheScreen();
	});

	test("after a restart offline the visitor is signed in, and no nut dish is ever rendered", async () => {
		const store = memoryStore();
		const first = await renderApp({
			path: MENU,
			store,
			user: { allergens: ["nuts"] },
			services: { guide: guideOf([aRestaurant()], DISHES), bookings: { watchMine: feed([]) } },
		});
		await screen.findByText("Escalivada");
		await closeApp(first);

		// Every card asks for its photo as it renders, so this sees each frame.
		const source = jest.fn((uri) => ({ uri }));
		await renderApp({
			path: MENU,
			store,
			settings: null,
			services: {
				guide: silentGuide(),
				account: { watchUser: feed() },
				device: { watchConnection: feed(false) },
				media: { source },
			},
		});
		expect(await screen.findByText("Escalivada")).toBeOnTheScreen();
		expect(screen.getByRole("checkbox", { name: "Nuts" })).toBeChecked();
		expect(screen.getByText(/^Saved copy · 14 May/)).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
		expect(new Set(source.mock.calls.map(([url]) => url))).toEqual(new Set(["photo:Escalivada"]));

		await press("Back");
		await press("My bookings", "tab");
		expect(await screen.findByText("No bookings yet")).toBeOnTheScreen();
	});

	test("stays on when a sign-in ends by itself, while the personal copies go", async () => {
		const store = memoryStore();
		const services = await renderApp({
			path: MENU,
			store,
			user: { allergens: ["nuts"] },
			services: { guide: guideOf([aRestaurant()], DISHES), bookings: { watchMine: feed([]) } },
		});
		await screen.findByText("Escalivada");
		expect(keysOf(store)).toContain("taula/user/user-1/bookings");
		await act(() => services.account.watchUser.next(null));
		expect(screen.getByText("2 dishes hidden · nuts")).toBeOnTheScreen();
		await closeApp(services);
		expect(keysOf(store).filter((key) => key.startsWith("taula/user/"))).toEqual([]);
	});

	test("choosing nuts offers peanuts and explains pine nuts, and writes no profile", async () => {
		const { account } = await renderApp({
			path: MENU,
			user: {},
			services: { guide: guideOf([aRestaurant()], DISHES) },
		});
		await press("Nuts", "checkbox");
		expect(screen.getByText(/^Pine nuts/)).toBeOnTheScreen();
		await press("Add peanuts");
		await press("Done");
		expect(screen.getByText("2 dishes hidden · peanuts, nuts")).toBeOnTheScreen();
		expect(account.updateProfile).not.toHaveBeenCalled();
	});

	test("a ticked dish that gains the visitor's allergen is flagged on the waiter's card", async () => {
		const paella = aDish("Paella", { priceCents: 2150, priceUnit: "person", minPersons: 2 });
		const turbot = aDish("Turbot", { priceCents: 7000, priceUnit: "kilo" });
		const { guide } = await renderApp({
			path: MENU,
			settings: { allergens: ["milk"] },
			services: { guide: guideOf([aRestaurant()], [paella, turbot]) },
		});
		await press(/waiter's card: Paella/, "checkbox");
		await press(/waiter's card: Turbot/, "checkbox");
		await press("Show the waiter · 2 dishes");
		expect(await screen.findByText("2 × Paella de la casa")).toBeOnTheScreen();
		expect(screen.getAllByText("€43.00")).toHaveLength(2);
		expect(screen.getByText("Without the dishes sold by weight")).toBeOnTheScreen();
		await act(() => guide.watchMenu.next(aMenu([{ ...paella, traces: ["milk"] }])));
		expect(screen.getByText("Contains or may contain what you avoid: milk")).toBeOnTheScreen();
	});
});

describe("saved copies", () => {
	test("a 90-dish menu shows whole while the server is out of reach, and stays saved", async () => {
		const store = memoryStore();
		const dishes = range(90).map((number) => aDish(`Dish ${number + 1}`, { allergens: ["milk"] }));
		const first = await renderApp({
			path: MENU,
			store,
			services: { guide: guideOf([aRestaurant()], dishes) },
		});
		await screen.findByText("Dish 1");
		await closeApp(first);
		const saved = store.items.get("taula/restaurant/remei/menu/en");

		const second = await renderApp({ path: MENU, store, services: { guide: silentGuide() } });
		await act(() => second.guide.watchMenu.fail(new Refusal("unreachable")));
		await press("Search this menu");
		await type("Dish or ingredient", "90");
		expect(await screen.findByText("Dish 90")).toBeOnTheScreen();
		await press("Close search");
		await press("Milk", "checkbox");
		expect(screen.getByText("90 dishes hidden · milk")).toBeOnTheScreen();
		expect(screen.getByText(/^Saved copy/)).toBeOnTheScreen();
		expect(store.items.get("taula/restaurant/remei/menu/en")).toBe(saved);

		await act(() => second.guide.watchMenu.next(aMenu(dishes)));
		expect(screen.queryByText(/^Saved copy/)).toBeNull();
	});

	test("a restaurant found unpublished leaves the guide and the phone", async () => {
		const store = memoryStore();
		const services = await renderApp({
			path: "results",
			store,
			services: { guide: guideOf([aRestaurant()], DISHES) },
		});
		await press(/Ca la Remei/);
		await press("Menu");
		await screen.findByText("Escalivada");
		await act(() => services.guide.watchMenu.next(null));
		expect(screen.getByText("This restaurant is no longer in the guide")).toBeOnTheScreen();
		await press("Back");
		await press("Back");
		expect(await screen.findByText("0 restaurants")).toBeOnTheScreen();
		await closeApp(services);
		expect(keysOf(store).filter((key) => key.includes("remei"))).toEqual([]);
	});

	const broken = () => Promise.reject(new Error("database or disk is full"));
	const entry = (data) => JSON.stringify({ version: 1, savedAt: 1, data });
	const holding = (text) => ({ ...memoryStore(), getItem: async () => text });

	test.each([
		[
			"that fails at everything",
			{ getItem: broken, setItem: broken, removeItem: broken, getAllKeys: broken },
		],
		["of cut-off text", holding('{"version":1,"sav')],
		[
			"of the wrong shapes",
			holding(entry({ sections: 7, allergens: 7, roles: 7, user: 7, json: "[7]" })),
		],
	])("a store %s does not stop the app", async (_kind, store) => {
		const guide = { ...guideOf([aRestaurant()]), watchMenu: feed() };
		await renderApp({ path: MENU, store, settings: null, services: { guide } });
		await press("Continue");
		await screen.findByText("Ca la Remei");
		await act(() => guide.watchMenu.next(aMenu(DISHES)));
		await press("Milk", "checkbox");
		expect(screen.getByText("Escalivada")).toBeOnTheScreen();
	});
});
