import { cardOf, packCards, SHARD_IDS } from "../../functions/domain/guideIndex.js";
import { withDefaults } from "../../functions/domain/records.js";
import { feed } from "./fakeServices";

export const aRestaurant = (fields) =>
	withDefaults("restaurants", {
		id: "remei",
		name: "Ca la Remei",
		description: { es: "Cocina de mercado.", en: "Market cooking." },
		address: "Carrer de la Prova, 1",
		phone: "+34930000001",
		lat: 41.4031,
		lng: 2.1569,
		neighbourhood: "la Vila de Gràcia",
		priceLevel: 2,
		cuisines: ["catalan"],
		moods: ["cosy"],
		hours: [{ weekday: 5, open: "20:00", close: "01:00" }],
		status: "published",
		...fields,
	});

/** A dish as a published menu holds it. */
export const aDish = (name, fields) => ({
	id: name.replaceAll(" ", "-"),
	name,
	originalName: `${name} de la casa`,
	description: "",
	priceCents: 950,
	priceUnit: "dish",
	minPersons: null,
	portion: null,
	soldOutOn: null,
	photoUrl: `photo:${name}`,
	ingredients: ["Olive oil"],
	allergens: [],
	traces: [],
	localNote: "",
	stale: false,
	...fields,
});

export const aMenu = (dishes) => ({ sections: [{ id: "starters", title: "Starters", dishes }] });

/** A guide service that answers with these restaurants, and for the first one with this menu. */
export const guideOf = (restaurants, dishes = []) => ({
	watchVersions: feed({ [SHARD_IDS[0]]: "v1" }),
	readShard: jest.fn(async () => ({ version: "v1", json: packCards(restaurants.map(cardOf)) })),
	watchRestaurant: feed(restaurants[0]),
	watchMenu: feed(aMenu(dishes)),
});

export const MENU = "restaurants/remei/menu";
export const DISHES = [
	aDish("Almond cake", { allergens: ["nuts"] }),
	aDish("Sorbet", { traces: ["nuts"] }),
	aDish("Escalivada", { ingredients: ["Aubergine"] }),
];

export const silentGuide = () => ({
	watchVersions: feed(),
	watchMenu: feed(),
	queryCards: () => new Promise(() => {}),
});
