import { inMenuOrder } from "../domain/menu.js";
import { toRecord } from "../domain/records.js";
import { notFound } from "../domain/Refusal.js";

const VALUES_PER_QUERY = 30;

/** A restaurant with its sections and dishes in menu order, read in one transaction. */
export const readMenuIn = async (transaction, db, restaurantId) => {
	const restaurant = toRecord(await transaction.get(db.doc(`restaurants/${restaurantId}`)));
	if (!restaurant) throw notFound("restaurant-not-found");
	const records = async (query) => (await transaction.get(query)).docs.map(toRecord);
	const sections = await records(
		db.collection("sections").where("restaurantId", "==", restaurantId),
	);

	// A dish belongs to its section; its own `restaurantId` is a copy that it may lack.
	const queries = [];
	for (let first = 0; first < sections.length; first += VALUES_PER_QUERY) {
		const sectionIds = sections.slice(first, first + VALUES_PER_QUERY).map(({ id }) => id);
		queries.push(db.collection("dishes").where("sectionId", "in", sectionIds));
	}
	return inMenuOrder({
		restaurant,
		sections,
		dishes: (await Promise.all(queries.map(records))).flat(),
	});
};

export const readMenu = ({ db }, restaurantId) =>
	db.runTransaction((transaction) => readMenuIn(transaction, db, restaurantId), { readOnly: true });
