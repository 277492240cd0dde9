import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Refusal } from "../../functions/domain/Refusal.js";
import { range } from "../../src/utils/lists";
import { DISH, expectText, open, refusing } from "./editorialDesk";
import { feed, memoryStore } from "./fakeServices";
import { closeApp, press, type } from "./renderApp";

const QUEUE = "/remei/translate";

// In English, only every 150th needs work. No other language has a status at all.
const LARGE_MENU = range(400).map((position) => ({
	...DISH,
	id: `d${position}`,
	position,
	originalName: `Plat ${position}`,
	name: { es: `Plato ${position}`, en: `Dish ${position}` },
	translationStatus: { en: position % 150 === 99 ? "stale" : "done" },
}));

const dishesRead = ({ editorial, staff }) =>
	staff.watchPart.mock.calls.some(([part]) => part === "dishes")
		? "all"
		: editorial.watchDishes.mock.calls.flatMap(([ids]) => ids);

const keptDrafts = async (store) =>
	(await store.getAllKeys()).filter((key) => key.includes("/translations/"));

test("of 400 dishes, the restaurant's page reads none and the queue only those that it lists", async () => {
	const app = await open("/remei", { dishes: LARGE_MENU });
	await expectText("400 dishes to fix");
	expect(dishesRead(app)).toEqual([]);

	await press(/Translation queue/);
	await expectText("Plat 399");
	expect(screen.getByRole("radio", { name: "English: 398 of 401 done" })).toBeChecked();
	const stale = ["d99", "d249", "d399"];
	expect(dishesRead(app)).toEqual(stale);

	const first = (count) => LARGE_MENU.slice(0, count).map(({ id }) => id);
	await press(/^French/, "radio");
	await expectText("French · 401 to do");
	await expectText("Plat 0");
	expect(dishesRead(app)).toEqual([...stale, ...first(9)]);
	await fireEvent(screen.getByText("Plat 0"), "endReached");
	await press(/^German/, "radio");
	expect(dishesRead(app)).toEqual([...stale, ...first(19)]);
	expect(app.staff.saveRestaurant).not.toHaveBeenCalled();
});

test("finished translations are read a page at a time, and a search finds any of them", async () => {
	const app = await open(QUEUE, { dishes: LARGE_MENU });
	await press("Finished", "radio");
	await expectText("Plat 0");
	expect(dishesRead(app)).toHaveLength(3 + 9);
	await type("Dish or ingredient", "dish 398");
	await expectText("Plat 398");
});

test("dishes that cannot be read are not taken for a finished language", async () => {
	const watchDishes = feed();
	await open(QUEUE, { editorial: { watchDishes } });
	await expectText("English · 1 to do");
	await act(() => watchDishes.fail(new Refusal("unreachable")));
	expect(screen.queryByText("English is up to date")).toBeNull();
	await press("Try again");
	await act(() => watchDishes.next([[DISH.id, DISH]]));
	await expectText("Romesco");
});

test("a menu whose outline could not be made offers to try again", async () => {
	const saveRestaurant = refusing("unconfirmed");
	await open(QUEUE, { editorial: { watchOutline: feed(null) }, staff: { saveRestaurant } });
	await press("Try again");
	expect(saveRestaurant.mock.calls).toEqual(Array(2).fill([{ restaurantId: "remei" }]));
});

test("an outline that could not be checked says so beside the work that it lists", async () => {
	const countDishes = refusing("unreachable").mockResolvedValue(1);
	await open(QUEUE, { editorial: { countDishes } });
	await expectText(/menu couldn't be checked/);
	await expectText("Romesco");
	await press("Try again");
	await waitFor(() => expect(screen.queryByText(/menu couldn't be checked/)).toBeNull());
	expect(countDishes).toHaveBeenCalledTimes(2);
});

test("a language is called up to date only once the server has gone through the dishes", async () => {
	const saveRestaurant = refusing("unconfirmed");
	await open(`${QUEUE}?language=en`, { dishes: [LARGE_MENU[0]], staff: { saveRestaurant } });
	await expectText("Try again");
	expect(screen.queryByText("English is up to date")).toBeNull();
	await press("Try again");
	await expectText("English is up to date");
	expect(saveRestaurant).toHaveBeenCalledTimes(2);
});

test("a save whose answer was lost is not taken for a colleague's", async () => {
	const { setDishes } = await open(QUEUE, {
		editorial: { saveTranslation: refusing("unconfirmed") },
	});
	await type("Name", "Almond sauce ");
	await press("Save and next");
	await expectText(/couldn't reach Taula/);
	const name = { ...DISH.name, en: "Almond sauce" };
	await setDishes([{ ...DISH, name, translationStatus: { en: "done" } }]);
	await expectText("Done");
	expect(screen.queryByText(/translated meanwhile/)).toBeNull();
});

test("a save that crosses a Spanish edit carries the Spanish that was seen", async () => {
	const saveTranslation = refusing("source-changed");
	const { setDishes } = await open(QUEUE, { editorial: { saveTranslation } });
	await type("Name", "Almond sauce");
	await press("Save and next");
	await expectText(/so this was not saved/);

	await setDishes([{ ...DISH, name: { es: "Salsa de cacahuete" } }]);
	await press("Continue with the new Spanish");
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Almond sauce");
	await type("Name", "Peanut sauce");
	await press("Save and next");
	await expectText("English is up to date");
	expect(saveTranslation.mock.calls.flatMap(([{ entries }]) => entries)).toEqual([
		{ field: "name", source: "Salsa de almendra", target: "Almond sauce" },
		{ field: "name", source: "Salsa de cacahuete", target: "Peanut sauce" },
	]);
});

test("typed text stays offline, and when a colleague finishes the dish first", async () => {
	const { setDishes, device } = await open(QUEUE);
	await type("Name", "Almond sauce");
	await act(() => device.watchConnection.next(false));
	expect(screen.getByRole("button", { name: "Save and next" })).toBeDisabled();

	const name = { ...DISH.name, en: "Nut sauce" };
	await setDishes([{ ...DISH, name, translationStatus: { en: "done" } }]);
	await expectText(/translated meanwhile/);
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Almond sauce");
	await press("Discard");
	await expectText("English is up to date");
});

describe("text typed before the app was closed", () => {
	let store;
	beforeEach(async () => {
		store = memoryStore();
		const app = await open(`${QUEUE}?language=de&itemId=d300`, { store, dishes: LARGE_MENU });
		await fireEvent.changeText((await screen.findAllByLabelText("Name"))[0], "Mandelsauce");
		await closeApp(app);
	});

	test("comes back first, on the Spanish that it was made from, until it is saved", async () => {
		const dishes = LARGE_MENU.map((dish) => ({ ...dish, name: { es: "Salsa de cacahuete" } }));
		const app = await open(QUEUE, { store, dishes });
		await expectText(/Your earlier text is back/);
		expect(screen.getByLabelText("Now: Salsa de cacahuete Before: Plato 300")).toBeOnTheScreen();
		expect(screen.getAllByLabelText("Name")[0]).toHaveDisplayValue("Mandelsauce");
		await press("Continue with the new Spanish");
		await fireEvent.press(screen.getAllByRole("button", { name: "Save and next" })[0]);
		await expectText("German · 400 to do");
		await closeApp(app);
		expect(await keptDrafts(store)).toEqual([]);
	});

	test("marks its language, and stays when the queue is left from another", async () => {
		const app = await open(`${QUEUE}?language=en`, { store, dishes: LARGE_MENU });
		await screen.findByRole("radio", { name: /^German.*Has unsaved text/ });
		await press("Back");
		await waitFor(() => expect(screen.queryByRole("radio", { name: /^German/ })).toBeNull());
		await closeApp(app);
		expect(await keptDrafts(store)).toHaveLength(1);
	});

	test.each([
		["discarding it", () => press("Discard")],
		["signing out", ({ account }) => act(() => account.watchUser.next(null))],
	])("is erased by %s", async (_way, erase) => {
		const app = await open(QUEUE, { store, dishes: LARGE_MENU.slice(300, 301) });
		await screen.findByDisplayValue("Mandelsauce");
		expect(await keptDrafts(store)).toHaveLength(1);
		await erase(app);
		expect(screen.queryByDisplayValue("Mandelsauce")).toBeNull();
		await closeApp(app);
		expect(await keptDrafts(store)).toEqual([]);
	});
});
