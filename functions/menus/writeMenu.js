import { isDeepStrictEqual } from "node:util";
import { LANGUAGES } from "../domain/codes.js";
import { isShown } from "../domain/completeness.js";
import { dishCardOf } from "../domain/dishSearch.js";
import { outlineOf } from "../domain/menuOutline.js";
import { menuIn, publishedMenuId } from "../domain/publishedMenu.js";
import { saveIfUnchanged } from "../server/optimistic.js";

export const isPublished = (menu) => menu.restaurant.status === "published";

export const changedFields = (item, old) =>
	Object.fromEntries(
		Object.entries(item).filter(
			([name, value]) => name !== "id" && !isDeepStrictEqual(value, old?.[name]),
		),
	);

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

/**
 * Writes the fields that differ between two states of a restaurant, its sections and dishes. The
 * commit fails if the restaurant has been written since `snapshot`, as it is by every edit.
 */
export const writeSources = (transaction, { db, clock }, snapshot, before, after) => {
	const updatedAt = new Date(clock.now());
	const changesOf = (item, old) => ({ ...changedFields(item, old), updatedAt });
	const { menuRevision } = before.restaurant;
	saveIfUnchanged(
		transaction,
		snapshot,
		after === before ? { menuRevision } : changesOf(after.restaurant, before.restaurant),
	);
	for (const name of ["sections", "dishes"]) {
		writeDifferences(
			transaction,
			db.collection(name),
			before[name],
			after[name],
			(ref, item, old) => transaction[old ? "update" : "create"](ref, changesOf(item, old)),
		);
	}
};

export const writeOutline = (transaction, { db }, menu) =>
	transaction.set(db.doc(`menuOutlines/${menu.restaurant.id}`), outlineOf(menu));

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
