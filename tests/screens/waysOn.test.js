import { screen } from "@testing-library/react-native";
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
