import { act, screen } from "@testing-library/react-native";
import { findById } from "../../functions/domain/menu.js";
import { dishesOfOutline, outlineOf } from "../../functions/domain/menuOutline.js";
import { summaryOf } from "../../functions/domain/publishedMenu.js";
import { withDefaults } from "../../functions/domain/records.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { feed } from "./fakeServices";
import { aRestaurant } from "./guideData";
import { renderApp } from "./renderApp";

const SECTION = { id: "starters", title: { es: "Entrantes", en: "Starters" }, position: 0 };

export const DISH = withDefaults("dishes", {
	id: "romesco",
	sectionId: SECTION.id,
	originalName: "Romesco",
	name: { es: "Salsa de almendra" },
	priceCents: 450,
	position: 0,
});

const menuOf = (dishes) => {
	const menu = {
		restaurant: aRestaurant({ status: "draft", description: {} }),
		sections: [SECTION],
		dishes,
	};
	return { ...menu, slots: [], restaurant: { ...menu.restaurant, menuSummary: summaryOf(menu) } };
};

/**
 * Opens Editorial at a path, on a draft restaurant with these `dishes`. Beside the services, it
 * returns `setDishes`, which is a colleague's edit.
 */
export const open = async (
	path,
	{ dishes = [DISH], roles = ["visitor", "editor"], store, editorial, staff, ...others } = {},
) => {
	const menus = feed(menuOf(dishes));
	const watching = (pick) =>
		jest.fn((...args) => menus((menu) => args.at(-1).next(pick(menu, args[0]))));
	const services = await renderApp({
		path: `editorial${path}`,
		user: { roles },
		store,
		services: {
			staff: {
				watchRestaurant: watching(({ restaurant }) => restaurant),
				watchPart: watching((menu, part) => menu[part]),
				...staff,
			},
			manage: { watchSlots: watching(({ slots }) => slots) },
			editorial: {
				watchOutline: watching((menu) => dishesOfOutline(outlineOf(menu))),
				watchDishes: watching((menu, ids) =>
					ids.map((id) => [id, findById(menu.dishes, id) ?? null]),
				),
				countDishes: async () => dishes.length,
				...editorial,
			},
			...others,
		},
	});
	return { ...services, setDishes: (next) => act(() => menus.next(menuOf(next))) };
};

export const refusing = (reason) => jest.fn().mockRejectedValueOnce(new Refusal(reason));

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
