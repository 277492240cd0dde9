import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "../../src/utils/lists";
import { expectText, open, refusing } from "./editorialDesk";
import { feed } from "./fakeServices";
import { aRestaurant, guideOf } from "./guideData";
import { press, type } from "./renderApp";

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
		[undefined, 15],
		["r14", 15],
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
		[{ restaurantId: "remei", revision: 0, collections: ["fine_dining"] }],
		[{ restaurantId: "remei", revision: 0, address: "Carrer Nou, 2" }],
	]);
});

test("a change that got no answer is sent again after it is taken back", async () => {
	const { staff } = await open("/remei", { staff: { saveRestaurant: refusing("unconfirmed") } });
	await press(/Moods and collections/);
	for (const outcome of [/may have gone through/, "Saved"]) {
		await press("Fine dining", "checkbox");
		await press("Save");
		await expectText(outcome);
	}
	expect(staff.saveRestaurant).toHaveBeenLastCalledWith({
		restaurantId: "remei",
		revision: 0,
		collections: [],
	});
});

test("a change that was refused is not sent again after it is taken back", async () => {
	const { staff } = await open("/remei", {
		staff: { saveRestaurant: refusing("restaurant-changed") },
	});
	await press(/Moods and collections/);
	for (const outcome of [/restaurant has just been changed/, "Saved"]) {
		await press("Fine dining", "checkbox");
		await press("Save");
		await expectText(outcome);
	}
	expect(staff.saveRestaurant).toHaveBeenLastCalledWith({ restaurantId: "remei", revision: 0 });
});

test("an address without an account is explained and kept", async () => {
	await open("/remei/managers", { editorial: { assignManager: refusing("account-not-found") } });
	await type("Manager's e-mail", "nobody@taula.test");
	await press("Assign");
	await expectText(/No account has this address/);
	expect(screen.getByLabelText("Manager's e-mail")).toHaveDisplayValue("nobody@taula.test");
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
