import { act, screen } from "@testing-library/react-native";
import { Refusal } from "../../functions/domain/Refusal.js";
import { feed } from "./fakeServices";
import { aRestaurant, DISHES, guideOf, MENU } from "./guideData";
import { press, renderApp } from "./renderApp";

const GONE = { watchRestaurant: feed(null), watchMenu: feed(null) };
const TO_DISCOVER = ["Find a restaurant", "What's your mood?"];

test.each([
	["restaurants/remei", ...TO_DISCOVER, GONE],
	["restaurants/remei/book", ...TO_DISCOVER, GONE],
	[MENU, ...TO_DISCOVER, GONE],
	["favourites", ...TO_DISCOVER, {}],
	["bookings", ...TO_DISCOVER, {}],
	[`${MENU}/gone`, "See the whole menu", "Escalivada", {}],
	["bookings/gone", "See my bookings", "No bookings yet", {}],
	["finder/dishes?text=zzzz", "Change the search", "Find your table", {}],
])("with nothing to show, %s offers “%s”", async (path, way, arrival, guide) => {
	await renderApp({
		path,
		user: {},
		services: {
			guide: { ...guideOf([aRestaurant()], DISHES), readDishCards: async () => [], ...guide },
			bookings: { watchMine: feed([]), watchPast: feed([]), watchOne: feed(null) },
			favourites: { watchMine: feed([]) },
		},
	});
	await press(way);
	expect(await screen.findByText(arrival)).toBeOnTheScreen();
});

test("a gone dish leads to its own restaurant's menu, not to the one underneath", async () => {
	const guide = guideOf([aRestaurant(), aRestaurant({ id: "other", name: "Can Altre" })], DISHES);
	const { push } = await renderApp({ path: MENU, services: { guide } });
	await act(() => push.onOpen.next("taula://restaurants/other/menu/gone"));
	await press("See the whole menu");
	await screen.findByText("Escalivada");
	expect(screen.getByText(/Can Altre/)).toBeOnTheScreen();
});

test.each([
	["guide", "watchVersions"],
	["account", "watchProfile"],
])("found dishes that wait for a failed %s.%s offer to try it again", async (service, method) => {
	const silent = feed();
	const watch = jest.fn(silent);
	const services = { guide: { ...guideOf([aRestaurant()]), readDishCards: async () => [] } };
	services[service] = { ...services[service], [method]: watch };
	const { reconnect } = await renderApp({ path: "finder/dishes?text=paella", user: {}, services });
	await act(() => silent.fail(new Refusal("unreachable")));
	await press("Try again");
	expect(watch).toHaveBeenCalledTimes(2);
	expect(reconnect).toHaveBeenCalledTimes(1);
});
