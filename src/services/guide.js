import {
	collection,
	doc,
	documentId,
	limit,
	orderBy,
	query,
	startAfter,
	where,
} from "firebase/firestore";
import { DISH_PAGE_SIZE } from "../../functions/domain/dishSearch.js";
import { whereClausesOf } from "../../functions/domain/finder.js";
import { cardOf, MANIFEST_ID } from "../../functions/domain/guideIndex.js";
import { publishedMenuId } from "../../functions/domain/publishedMenu.js";
import { read, watch, watchIfAllowed } from "./firestore";

// Ids are encoded because they may come from a link, and a slash in one would change the path.
export const createGuideService = ({ db }) => ({
	/** Follows the version of each shard of the guide index. */
	watchVersions: ({ next, error }) =>
		watch(doc(db, "guideIndex", MANIFEST_ID), {
			next: (manifest) => next(manifest?.versions ?? {}),
			error,
		}),

	readShard: (shardId) => read(doc(db, "guideIndex", shardId), { isTransfer: true }),

	/** A first page of cards for the filters that Firestore can apply. */
	queryCards: async (filters, count) => {
		const clauses = whereClausesOf(filters).map((clause) => where(...clause));
		return (
			await read(query(collection(db, "restaurants"), ...clauses, orderBy("name"), limit(count)))
		).map(cardOf);
	},

	/** Null for a restaurant that is not published. */
	watchRestaurant: (id, { next, error }) =>
		watchIfAllowed(doc(db, "restaurants", encodeURIComponent(id)), {
			next: (restaurant) => next(restaurant?.status === "published" ? restaurant : null),
			error,
		}),

	watchMenu: (id, language, { next, error }) =>
		watch(doc(db, "publishedMenus", publishedMenuId(encodeURIComponent(id), language)), {
			next: (menu) => next(menu && JSON.parse(menu.json)),
			error,
		}),

	readDishCards: (key, afterId) =>
		read(
			query(
				collection(db, "dishCards"),
				where("words", "array-contains", key),
				orderBy(documentId()),
				...(afterId ? [startAfter(afterId)] : []),
				limit(DISH_PAGE_SIZE),
			),
		),
});
