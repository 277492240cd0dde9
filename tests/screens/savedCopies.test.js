import { act, screen } from "@testing-library/react-native";
import { Refusal } from "../../functions/domain/Refusal.js";
import { range } from "../../src/utils/lists";
import { feed, memoryStore, NOW } from "./fakeServices";
import { aDish, aMenu, aRestaurant, DISHES, guideOf, MENU, silentGuide } from "./guideData";
import { closeApp, press, renderApp, type } from "./renderApp";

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
	expect([...store.items.keys()].filter((key) => key.includes("remei"))).toEqual([]);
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

test("a saved menu warns once the guide has heard of other allergens", async () => {
	const store = memoryStore();
	const listedWith = (allergenMasks) =>
		guideOf([aRestaurant({ menuSummary: { allergenMasks } })], [aDish("Flan")]);
	const first = await renderApp({ path: MENU, store, services: { guide: listedWith([0]) } });
	await screen.findByText("Flan");
	await closeApp(first);

	const { guide } = await renderApp({
		path: MENU,
		store,
		services: {
			clock: { now: () => NOW + 1000 },
			guide: { ...listedWith([64]), watchVersions: feed({ "shard-0": "v2" }), watchMenu: feed() },
		},
	});
	await screen.findByText("Flan");
	await act(() => guide.watchMenu.fail(new Refusal("unreachable")));
	expect(await screen.findByText(/allergens have changed since this copy/)).toBeOnTheScreen();
});

test("offline after a change of language, the newest saved menu opens, filtered, and says its language", async () => {
	const store = memoryStore();
	const save = (language, savedAt, dishes) =>
		store.items.set(
			`taula/restaurant/remei/menu/${language}`,
			JSON.stringify({ version: 1, savedAt, data: aMenu(dishes) }),
		);
	save("es", 1, [aDish("Sorbete")]);
	save("de", 2, [aDish("Mandelkuchen", { allergens: ["nuts"] }), aDish("Ofengemüse")]);
	const { guide, device } = await renderApp({
		path: MENU,
		store,
		settings: { allergens: ["nuts"] },
		services: { guide: silentGuide(), device: { watchConnection: feed(false) } },
	});
	expect(await screen.findByText("Ofengemüse")).toBeOnTheScreen();
	expect(screen.queryByText("Mandelkuchen")).toBeNull();
	expect(screen.getByText(/^Saved copy/)).toBeOnTheScreen();
	expect(screen.getByText(/in another language \(Deutsch\)/)).toBeOnTheScreen();

	await act(() => device.watchConnection.next(true));
	await act(() => guide.watchMenu.next(aMenu(DISHES)));
	expect(screen.getByText("Escalivada")).toBeOnTheScreen();
	expect(screen.queryByText(/in another language/)).toBeNull();
});
