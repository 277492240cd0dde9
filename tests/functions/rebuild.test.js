import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import cancelBooking from "../../functions/bookings/cancelBooking.js";
import { isLive } from "../../functions/domain/bookingStatus.js";
import { glossaryId } from "../../functions/domain/translation.js";
import { rememberIngredients } from "../../functions/editorial/glossary.js";
import { rebuildDerived } from "../../functions/guide/rebuild.js";
import onRestaurantWritten, { refreshCard } from "../../functions/guide/refreshCard.js";
import { readMenu } from "../../functions/menus/readMenu.js";
import { addGuests, addVenue } from "../support/bookings.js";
import { handlerOf } from "../support/callables.js";
import { addUser } from "../support/fixtures.js";
import { addKitchen } from "../support/kitchen.js";
import { addSection } from "../support/menus.js";
import { histories, hoursUntil, OPERATIONS, TIMES } from "../support/operations.js";
import { differingKeys, documentsOf, restore } from "../support/projectState.js";
import { RUNS, SEED } from "../support/properties.js";
import { createTestContext, outcomeOf } from "../support/server.js";

// Whatever else is stored counts as derived, so a new collection cannot be forgotten.
const SOURCES = /^(users|restaurants|sections|dishes|slots|bookings|favourites|sweeps)\//;

const CHECK_EVERY = 12;

const only = (documents, keeps) =>
	Object.fromEntries(Object.entries(documents).filter(([path, fields]) => keeps(path, fields)));

const assertSame = (actual, expected) => {
	const paths = differingKeys(actual, expected);
	assert.deepEqual(...[actual, expected].map((all) => only(all, (path) => paths.includes(path))));
};

// A ledger with no covers says the same as none, and the glossary remembers more than the dishes do.
const rebuildable = (documents) =>
	only(
		documents,
		(path, { taken }) => !path.startsWith("glossary/") && (!taken || taken.mapValue.fields),
	);

const check = async (context) => {
	const { db } = context;
	const stored = await documentsOf(context);
	await rebuildDerived(context);
	assertSame(await documentsOf(context), stored);

	const copy = createTestContext();
	const sources = structuredClone(only(stored, (path) => SOURCES.test(path)));
	for (const fields of Object.values(sources)) delete fields.menuSummary;
	await restore(copy, { documents: sources, accounts: {} });
	await rebuildDerived(copy);
	const rebuilt = await documentsOf(copy);
	// Giving a restaurant its summary is an edit.
	for (const [path, { menuRevision, updatedAt }] of Object.entries(stored))
		if (menuRevision) Object.assign(rebuilt[path], { menuRevision, updatedAt });
	assertSame(rebuildable(rebuilt), rebuildable(stored));

	const { docs } = await db.collection("dishes").get();
	for (const { es, ...translations } of docs.flatMap((doc) => doc.get("ingredients")))
		for (const language of Object.keys(translations))
			assert.ok(rebuilt[`glossary/${glossaryId(es)}`]?.[language], `${es} in ${language}`);
};

/** Plays a history on two restaurants, and returns the names of the operations that succeeded. */
const play = async (context, history) => {
	const guests = await addGuests(context, 3);
	const kitchens = [];
	for (const id of ["first", "second"]) {
		const dishes = [{ id: `${id}-a`, allergens: ["milk"] }, { id: `${id}-b` }];
		const kitchen = await addKitchen(context, dishes, {
			id,
			times: TIMES,
			hours: hoursUntil("01:00"),
		});
		await addSection(context, id, [{ id: `${id}-c` }]);
		await rememberIngredients(context, kitchen.dishes[0].ingredients);
		await refreshCard(context, id);
		for (const guest of guests) await kitchen.book(guest);
		kitchens.push(kitchen);
	}

	const succeeded = [];
	const events = [];
	for (const [step, [[name, place], choices]] of history.entries()) {
		const { restaurantId, manager, editor, bookings } = kitchens[place];
		const ref = context.db.doc(`restaurants/${restaurantId}`);
		const [before, menu, booked] = await Promise.all([
			ref.get(),
			readMenu(context, restaurantId),
			bookings(),
		]);
		const guestOf = ({ userId }) => guests.findIndex(({ uid }) => uid === userId);
		const world = {
			context,
			guests,
			manager,
			editor,
			menu,
			newId: `new-${step}`,
			bookings: booked
				.filter(isLive)
				.sort((a, b) => a.slotTime - b.slotTime || guestOf(a) - guestOf(b))
				.map((booking) => ({ ...booking, guest: guests[guestOf(booking)] })),
			call: async (callable, caller, data) =>
				(await handlerOf(callable))(context, caller, { restaurantId, ...data }),
		};
		if ((await outcomeOf(OPERATIONS[name](world, choices))) === "ok") succeeded.push(name);

		// The trigger's events come late, out of order and more than once.
		events.push({ params: { restaurantId }, data: { before, after: await ref.get() } });
		await onRestaurantWritten(context, events[choices.number % events.length]);
		if (step % CHECK_EVERY === CHECK_EVERY - 1 || step === history.length - 1) {
			for (const event of events.splice(0).reverse()) await onRestaurantWritten(context, event);
			await check(context);
		}
	}
	return succeeded;
};

test("after any history, a rebuild changes nothing, and brings back all that was deleted", async () => {
	const succeeded = [];
	await fc.assert(
		fc.asyncProperty(histories(2), async (history) => {
			succeeded.push(...(await play({ ...createTestContext(), trustsPhoto: () => true }, history)));
		}),
		{ seed: SEED, numRuns: RUNS, endOnFailure: true },
	);
	assert.deepEqual(new Set(succeeded), new Set(Object.keys(OPERATIONS)));
});

test("a booking with no service day keeps the one that a rebuild found, whatever the hours become", async () => {
	const context = createTestContext();
	const venue = await addVenue(context, { times: TIMES, hours: hoursUntil("01:00") });
	const guest = await addUser(context);
	const [bookingId] = await venue.store({ slotTime: "2027-05-14T22:30Z", userId: guest.uid });
	await rebuildDerived(context);
	assert.deepEqual(await venue.taken(), { "00:30": 2 });
	await context.db.doc(`restaurants/${venue.restaurantId}`).update({ hours: hoursUntil("23:00") });
	await cancelBooking(context, guest, { bookingId });
	assert.deepEqual(await venue.taken(), {});
});
