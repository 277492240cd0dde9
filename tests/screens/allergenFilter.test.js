import { act, screen } from "@testing-library/react-native";
import { Refusal } from "../../functions/domain/Refusal.js";
import { feed, memoryStore } from "./fakeServices";
import { aDish, aMenu, aRestaurant, DISHES, guideOf, MENU, silentGuide } from "./guideData";
import { closeApp, press, renderApp } from "./renderApp";

test("the filter holds the menu back until the profile's allergens are known", async () => {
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
	expect(
		await screen.findByText("Earlier bookings appear when you are back online."),
	).toBeOnTheScreen();
});

test("the filter stays on when a sign-in ends by itself, while the personal copies go", async () => {
	const store = memoryStore();
	const services = await renderApp({
		path: MENU,
		store,
		user: { allergens: ["nuts"] },
		services: { guide: guideOf([aRestaurant()], DISHES), bookings: { watchMine: feed([]) } },
	});
	await screen.findByText("Escalivada");
	expect([...store.items.keys()]).toContain("taula/user/user-1/bookings");
	await act(() => services.account.watchUser.next(null));
	expect(screen.getByText("2 dishes hidden · nuts")).toBeOnTheScreen();
	await closeApp(services);
	expect([...store.items.keys()].filter((key) => key.startsWith("taula/user/"))).toEqual([]);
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

test("a profile that fails to load is an error, not an empty filter", async () => {
	const { account } = await renderApp({
		path: MENU,
		user: {},
		services: { guide: guideOf([aRestaurant()], DISHES), account: { watchProfile: feed() } },
	});
	await act(() => account.watchProfile.fail(new Refusal("unreachable")));
	expect(await screen.findByText(/couldn't reach Taula/)).toBeOnTheScreen();
	expect(screen.queryByText("Almond cake")).toBeNull();
});

test("an allergen whose removal was reported as failed stays, even if the write lands later", async () => {
	const removeAllergens = () => Promise.reject(new Refusal("unreachable"));
	const { account } = await renderApp({
		path: "allergens",
		user: { allergens: ["milk"] },
		services: { account: { removeAllergens } },
	});
	await press("Milk", "checkbox");
	await screen.findByText(/couldn't reach Taula/);
	await act(() =>
		account.watchProfile.next({ id: "user-1", language: "en", roles: ["visitor"], allergens: [] }),
	);
	expect(screen.getByRole("checkbox", { name: "Milk" })).toBeChecked();
});

test("with the filter cleared, each card that it would hide says so", async () => {
	await renderApp({
		path: MENU,
		settings: { allergens: ["nuts"] },
		services: { guide: guideOf([aRestaurant()], DISHES) },
	});
	await press("Clear");
	const warned = screen.getAllByRole("button", { name: /what you avoid: nuts/ });
	expect(warned).toHaveLength(2);
	expect(warned[0]).toHaveTextContent(/^Almond cake/);
	expect(warned[1]).toHaveTextContent(/^Sorbet/);
});
