import { MOST_DISJUNCTIONS } from "../domain/limits.js";
import { inMenuOrder } from "../domain/menu.js";
import { toRecord } from "../domain/records.js";
import { notFound } from "../domain/Refusal.js";

const menuOf = async (reading, db, restaurant) => {
	const records = async (query) => (await reading.get(query)).docs.map(toRecord);
	const sections = await records(
		db.collection("sections").where("restaurantId", "==", restaurant.id),
	);

	// A dish belongs to its section; its own `restaurantId` is a copy that it may lack.
	const queries = [];
	for (let first = 0; first < sections.length; first += MOST_DISJUNCTIONS) {
		const sectionIds = sections.slice(first, first + MOST_DISJUNCTIONS).map(({ id }) => id);
		queries.push(db.collection("dishes").where("sectionId", "in", sectionIds));
	}
	return inMenuOrder({
		restaurant,
		sections,
		dishes: (await Promise.all(queries.map(records))).flat(),
	});
};

/**
 * Reads a restaurant with its sections and dishes at one instant, without locks, and returns
 * `use({menu, snapshot, reading})`. `snapshot` is the restaurant's; `reading` reads at that instant.
 */
export const withMenu = ({ db }, restaurantId, use) =>
	db.runTransaction(
		async (reading) => {
			const snapshot = await reading.get(db.doc(`restaurants/${restaurantId}`));
			if (!snapshot.exists) throw notFound("restaurant-not-found");
			return use({ menu: await menuOf(reading, db, toRecord(snapshot)), snapshot, reading });
		},
		{ readOnly: true },
	);

/** `{restaurant, sections, dishes}`, in menu order. */
export const readMenu = (context, restaurantId) =>
	withMenu(context, restaurantId, ({ menu }) => menu);
