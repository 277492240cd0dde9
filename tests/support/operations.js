import fc from "fast-check";
import { ALLERGENS, MOODS, TARGET_LANGUAGES } from "../../functions/domain/codes.js";
import { addDays, HOUR, madridDate } from "../../functions/domain/time.js";
import { itemsOf } from "../../functions/domain/translation.js";
import sweepBookings from "../../functions/bookings/sweepBookings.js";
import { REQUEST } from "./bookings.js";
import { addUser, WEEKDAYS } from "./fixtures.js";
import { formOf } from "./kitchen.js";
import { aDish, entriesFor } from "./menus.js";
import { base64Of, bytesOf, translatedXliff } from "./sheets.js";

export const TIMES = ["21:00", "00:30"];
export const hoursUntil = (close) => WEEKDAYS.map((weekday) => ({ weekday, open: "20:00", close }));

/** All that an operation may leave to chance. */
const choices = fc.record({
	number: fc.nat(5039),
	flag: fc.boolean(),
	word: fc.constantFrom("Pulpo", "Flan", "Pa amb tomàquet", "Arròs negre", "Crema"),
	language: fc.constantFrom(...TARGET_LANGUAGES),
	allergens: fc.subarray(ALLERGENS, { maxLength: 3 }),
	ingredients: fc.shuffledSubarray(["sal", "Sal", "ajo/perejil", "aceite de oliva"], {
		minLength: 1,
	}),
});

const oneOf = (list, { number }) => list[number % list.length];

const dishFields = ({ word, number, flag, allergens, ingredients }) => ({
	name: word,
	priceCents: number,
	portion: flag ? { kind: "half", priceCents: 300 } : null,
	allergens,
	noListedAllergens: true,
	ingredients,
});

const tableOf = ({ context }, { number, flag }) => ({
	date: addDays(madridDate(context.clock.now()), 1 + (number % 3)),
	time: TIMES[Number(flag)],
	partySize: 1 + (number % 4),
});

/**
 * What people and the server do to a guide. Each takes a world and its choices. In the world,
 * `menu` and `bookings` are one restaurant's, and `call(name, caller, data)` is aimed at it.
 */
export const OPERATIONS = {
	addDish: ({ call, manager, menu, newId }, c) =>
		call("saveDish", manager, {
			...formOf(aDish({ id: newId, originalName: c.word })),
			...dishFields(c),
			sectionId: oneOf(menu.sections, c)?.id,
			revision: null,
		}),
	editDish: ({ call, manager, menu }, c) =>
		call("saveDish", manager, { ...formOf(oneOf(menu.dishes, c) ?? aDish()), ...dishFields(c) }),
	moveDish: ({ call, manager, menu }, c) =>
		call("moveDish", manager, {
			dishId: oneOf(menu.dishes, c)?.id,
			sectionId: menu.sections.at(-c.flag)?.id,
			index: 0,
		}),
	sellOut: ({ call, manager, menu }, c) =>
		call("setSoldOut", manager, { dishId: oneOf(menu.dishes, c)?.id, soldOut: c.flag }),
	deleteDish: ({ call, manager, menu }, c) =>
		call("deleteDish", manager, { dishId: oneOf(menu.dishes, c)?.id }),
	saveSection: ({ call, manager, menu, newId }, c) =>
		call("saveSection", manager, {
			sectionId: c.flag ? newId : oneOf(menu.sections, c)?.id,
			title: c.word,
		}),
	moveSection: ({ call, manager, menu }, c) =>
		call("moveSection", manager, { sectionId: oneOf(menu.sections, c)?.id, index: Number(c.flag) }),
	deleteSection: ({ call, manager, menu }) =>
		call("deleteSection", manager, { sectionId: menu.sections[1]?.id }),
	importMenu: ({ call, manager }, { word, number, ingredients }) =>
		call("importMenu", manager, {
			fileBase64: base64Of(
				`Sección;Plato;Precio;Ingredientes;Alérgenos\nDel día;${word};${1 + (number % 30)};${ingredients};gluten`,
			),
		}),
	translate: ({ call, editor, menu }, c) => {
		const { kind, item } = oneOf(itemsOf(menu), c);
		const language = c.flag ? "en" : c.language;
		const entries = entriesFor(kind, item, language).map((entry) => ({
			...entry,
			target: `${entry.target} ${c.number}`,
		}));
		return call("saveTranslation", editor, { kind, itemId: item.id, language, entries });
	},
	importTranslations: async ({ call, editor }, c) => {
		const language = c.flag ? "en" : c.language;
		const file = bytesOf(await call("exportTranslations", editor, { language, format: "xliff" }));
		const fileBase64 = base64Of(translatedXliff(file, (spanish) => `${spanish} ${c.number}`));
		return call("importTranslations", editor, { language, fileBase64 });
	},
	publish: ({ call, editor }) => call("publishRestaurant", editor),
	unpublish: ({ call, editor }) => call("unpublishRestaurant", editor),
	createRestaurant: ({ call, editor, menu, newId }) =>
		call("createRestaurant", editor, { ...menu.restaurant, restaurantId: newId }),
	saveRestaurant: ({ call, editor }, c) =>
		call("saveRestaurant", editor, {
			description: c.word,
			moods: [oneOf(MOODS, c)],
			hours: hoursUntil(c.flag ? "01:00" : "23:00"),
		}),
	rename: ({ context, menu }, { word }) =>
		context.db.doc(`restaurants/${menu.restaurant.id}`).update({ name: word }),

	book: (world, c) =>
		world.call("createBooking", oneOf(world.guests, c), { ...REQUEST, ...tableOf(world, c) }),
	bookByPhone: (world, c) =>
		world.call("createPhoneBooking", world.manager, {
			...REQUEST,
			...tableOf(world, c),
			bookingId: world.newId,
		}),
	changeBooking: (world, c) => {
		const { id, guest } = oneOf(world.bookings, c) ?? {};
		return world.call("changeBooking", guest, { ...tableOf(world, c), bookingId: id });
	},
	cancelBooking: ({ call, bookings }, c) =>
		call("cancelBooking", oneOf(bookings, c)?.guest, { bookingId: oneOf(bookings, c)?.id }),
	decide: ({ call, manager, bookings }, c) =>
		call("setBookingStatus", manager, {
			bookingId: oneOf(bookings, c)?.id,
			status: c.flag ? "confirmed" : "declined",
		}),
	deleteAccount: async ({ call, context, guests }) => {
		await call("deleteAccount", guests.shift());
		guests.push(await addUser(context));
	},
	passTime: ({ context }, { number }) => {
		context.clock.set(context.clock.now() + (number % 48) * HOUR);
		return sweepBookings(context);
	},
};

const NAMES = Object.keys(OPERATIONS);

/** Every operation once on each of `count` restaurants, in any order: `[[name, restaurant], choices]`. */
export const histories = (count) => {
	const steps = NAMES.flatMap((name) => Array.from({ length: count }, (_, place) => [name, place]));
	const length = { minLength: steps.length, maxLength: steps.length };
	return fc
		.noBias(fc.tuple(fc.shuffledSubarray(steps, length), fc.array(choices, length)))
		.map(([order, chosen]) => order.map((step, index) => [step, chosen[index]]));
};
