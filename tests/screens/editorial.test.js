import { act, fireEvent, screen } from "@testing-library/react-native";
import { withDefaults } from "../../functions/domain/records.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { range } from "../../src/utils/lists";
import { feed } from "./fakeServices";
import { aRestaurant, guideOf } from "./guideData";
import { press, renderApp, type } from "./renderApp";

const SECTION = { id: "starters", title: { es: "Entrantes", en: "Starters" }, position: 0 };
const DISH = withDefaults("dishes", {
	id: "romesco",
	sectionId: SECTION.id,
	originalName: "Romesco",
	name: { es: "Salsa de almendra" },
	priceCents: 450,
	position: 0,
});

const open = async (path, { editorial, roles = ["visitor", "editor"], ...others } = {}) => {
	const parts = { sections: feed([SECTION]), dishes: feed([DISH]), slots: feed([]) };
	const staff = {
		watchRestaurant: feed(aRestaurant({ status: "draft" })),
		watchPart: (part, ...rest) => parts[part](...rest),
	};
	const services = await renderApp({
		path: `editorial${path}`,
		user: { roles },
		services: { staff, editorial, ...others },
	});
	return { ...services, dishes: parts.dishes };
};

const refusing = (reason) => jest.fn().mockRejectedValueOnce(new Refusal(reason));

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

test("a manager is not let into Editorial", async () => {
	const { editorial } = await open("", { roles: ["visitor", "manager"] });
	await expectText("No access");
	expect(editorial.readRestaurants).not.toHaveBeenCalled();
});

test("3,000 restaurants are read a page at a time, and searched without reading more", async () => {
	const all = range(3000).map((index) => aRestaurant({ id: `r${index}`, name: `Can ${index}` }));
	const readRestaurants = jest.fn(async (_filter, after, count) =>
		all.slice(all.indexOf(after) + 1).slice(0, count),
	);
	await open("", { editorial: { readRestaurants, watchUnlisted: feed([]) }, guide: guideOf(all) });
	await fireEvent(await screen.findByText("Can 0"), "endReached");
	await type("Name, neighbourhood or cuisine", "can 2999");
	await expectText("Can 2999");
	expect(readRestaurants.mock.calls.map(([, after, count]) => [after?.id, count])).toEqual([
		[undefined, 25],
		["r24", 25],
	]);
});

test("a draft is found while nothing is published, also past the drafts that are read at once", async () => {
	const draft = (name) => aRestaurant({ id: name, name, status: "draft" });
	await open("", {
		editorial: {
			readRestaurants: async () => [],
			watchUnlisted: feed(range(300).map((index) => draft(`Bodega Núria ${index}`))),
			readNamesStarting: async (prefix) => (prefix === "Zona" ? [draft("Zona Alta")] : []),
		},
	});
	await type("Name, neighbourhood or cuisine", "nuria 299");
	await expectText("Bodega Núria 299");
	await type("Name, neighbourhood or cuisine", "zona");
	await expectText("Zona Alta");
});

test("without a map, a restaurant is created from pasted coordinates, once however often it is sent", async () => {
	const createRestaurant = refusing("unreachable");
	await open("/new", {
		editorial: { createRestaurant, watchUnlisted: feed([]) },
		guide: guideOf([aRestaurant()]),
	});
	await type("Restaurant name", "ca la remei");
	await expectText(/“Ca la Remei” already exists/);
	await press(/Choose a neighbourhood/);
	await press(/Raval/, "radio");
	await type("Address", "Carrer Nou, 2");
	await type("Coordinates", "41,38 2,175");
	await press(/Raval/);
	await press(/Gòtic/, "radio");
	await press("Tapas", "checkbox");
	await press("Create draft");
	await expectText(/couldn't reach Taula/);
	await press("Create draft");
	await expectText("Publish checklist");

	const [[first], [second]] = createRestaurant.mock.calls;
	expect(second).toEqual(first);
	expect(first).toMatchObject({
		neighbourhood: "el Barri Gòtic",
		address: "Carrer Nou, 2",
		lat: 41.38,
		lng: 2.175,
	});
});

test("the moods and the place send only what was changed", async () => {
	const { staff } = await open("/remei");
	await press(/Moods and collections/);
	await press("Fine dining", "checkbox");
	await press("Save");
	await press(/^Place/);
	await type("Address", "Carrer Nou, 2");
	await press("Save");
	expect(staff.saveRestaurant.mock.calls).toEqual([
		[{ restaurantId: "remei", collections: ["fine_dining"] }],
		[{ restaurantId: "remei", address: "Carrer Nou, 2" }],
	]);
});

test("an address without an account is explained and kept", async () => {
	await open("/remei/managers", { editorial: { assignManager: refusing("account-not-found") } });
	await type("Manager's e-mail", "nobody@taula.test");
	await press("Assign");
	await expectText(/No account has this address/);
	expect(screen.getByLabelText("Manager's e-mail")).toHaveDisplayValue("nobody@taula.test");
});

test("a save that crosses a Spanish edit carries the Spanish that was seen", async () => {
	const saveTranslation = refusing("source-changed");
	const { dishes } = await open("/remei/translate", { editorial: { saveTranslation } });
	await type("Name", "Almond sauce");
	await press("Save and next");
	await expectText(/so this was not saved/);

	await act(() => dishes.next([{ ...DISH, name: { es: "Salsa de cacahuete" } }]));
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
	const { dishes, device } = await open("/remei/translate");
	await type("Name", "Almond sauce");
	await act(() => device.watchConnection.next(false));
	expect(screen.getByRole("button", { name: "Save and next" })).toBeDisabled();

	const name = { ...DISH.name, en: "Nut sauce" };
	await act(() => dishes.next([{ ...DISH, name, translationStatus: { en: "done" } }]));
	await expectText(/translated meanwhile/);
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Almond sauce");
	await press("Discard");
	await expectText("English is up to date");
});

test("the checklist offers every fix, and the preview leaves the app's language alone", async () => {
	await open("/remei/publish");
	expect(await screen.findAllByRole("button", { name: /· Romesco$/ })).toHaveLength(4);
	await expectText("No table slots yet");
	await press("Preview");
	await press("German", "radio");
	await press(/Salsa de almendra/);
	await expectText("Zutaten");
	await press("Schließen");
	await press("Back");
	await expectText("1 of 5 checks passed");
});
