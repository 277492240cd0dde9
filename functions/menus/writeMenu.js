import { isDeepStrictEqual } from "node:util";
import { LANGUAGES } from "../domain/codes.js";
import { isShown } from "../domain/completeness.js";
import { dishCardOf } from "../domain/dishSearch.js";
import { menuIn, publishedMenuId } from "../domain/publishedMenu.js";

const isPublished = (menu) => menu.restaurant.status === "published";

/** Calls `write(ref, item, old)` for each new or changed item and deletes the ones that are gone. */
const writeDifferences = (transaction, collection, before, after, write) => {
	const gone = new Map(before.map((item) => [item.id, item]));
	for (const item of after) {
		const old = gone.get(item.id);
		gone.delete(item.id);
		if (!isDeepStrictEqual(item, old)) write(collection.doc(item.id), item, old);
	}
	for (const id of gone.keys()) transaction.delete(collection.doc(id));
};

/** Writes the fields that differ between two states of a restaurant, its sections and dishes. */
export const writeSources = (transaction, { db, clock }, before, after) => {
	const updatedAt = new Date(clock.now());
	const write = (ref, item, old) => {
		const fields = Object.entries(item).filter(
			([name, value]) => name !== "id" && !isDeepStrictEqual(value, old?.[name]),
		);
		// Forms choose new ids, so `create` is what keeps them off another restaurant's documents.
		transaction[old ? "update" : "create"](ref, { ...Object.fromEntries(fields), updatedAt });
	};
	writeDifferences(
		transaction,
		db.collection("restaurants"),
		[before.restaurant],
		[after.restaurant],
		write,
	);
	writeDifferences(transaction, db.collection("sections"), before.sections, after.sections, write);
	writeDifferences(transaction, db.collection("dishes"), before.dishes, after.dishes, write);
};

export const dishesWithCards = (menu) => (isPublished(menu) ? menu.dishes.filter(isShown) : []);

/** Writes what visitors read. `carded` are the dishes that have a card now, as it was made. */
export const writePublished = (transaction, { db }, carded, menu) => {
	const restaurantId = menu.restaurant.id;
	for (const language of LANGUAGES) {
		const ref = db.doc(`publishedMenus/${publishedMenuId(restaurantId, language)}`);
		if (isPublished(menu))
			transaction.set(ref, {
				restaurantId,
				json: JSON.stringify({ sections: menuIn(menu, language) }),
			});
		else transaction.delete(ref);
	}
	writeDifferences(
		transaction,
		db.collection("dishCards"),
		carded,
		dishesWithCards(menu),
		(ref, dish) => transaction.set(ref, dishCardOf(dish)),
	);
};
