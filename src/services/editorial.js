import {
	collection,
	doc,
	documentId,
	endAt,
	getCountFromServer,
	limit,
	orderBy,
	query,
	startAfter,
	startAt,
	where,
} from "firebase/firestore";
import { MOST_DISJUNCTIONS } from "../../functions/domain/limits.js";
import { dishesOfOutline } from "../../functions/domain/menuOutline.js";
import { glossaryId } from "../../functions/domain/translation.js";
import { chunks } from "../utils/lists";
import { PATIENCE_MS } from "../utils/waits";
import { read, watch } from "./firestore";
import { within } from "./refusals";
import { watchAll } from "./watchAll";

/** Follows a Map from each key to its document's record, or to null. */
const watchByKey = (keys, documentOf, { next, error }) =>
	watchAll(
		keys.map((key) => (observer) => watch(documentOf(key), observer)),
		{ next: (records) => next(new Map(keys.map((key, index) => [key, records[index]]))), error },
	);

const byName = (db, status, after) =>
	query(
		collection(db, "restaurants"),
		...(status ? [where("status", "==", status)] : []),
		orderBy("name"),
		orderBy(documentId()),
		...(after ? [startAfter(after.name, after.id)] : []),
	);

const byWorkLeft = (db, language, after) => {
	const left = `menuSummary.untranslated.${language}`;
	return query(
		collection(db, "restaurants"),
		where(left, ">", 0),
		orderBy(left, "desc"),
		orderBy(documentId(), "desc"),
		...(after ? [startAfter(after.menuSummary.untranslated[language], after.id)] : []),
	);
};

export const createEditorialService = ({ db, callables }) => ({
	...callables(
		"createRestaurant",
		"publishRestaurant",
		"unpublishRestaurant",
		"listStandingBookings",
		"saveTranslation",
		"listManagers",
		"assignManager",
		"removeManager",
	),

	/** A page of all restaurants, of those with a `status`, or of those to translate into a `language`. */
	readRestaurants: ({ status, language }, after, count) =>
		read(
			query(language ? byWorkLeft(db, language, after) : byName(db, status, after), limit(count)),
		),

	readNamesStarting: (prefix, count) =>
		read(query(byName(db), startAt(prefix), endAt(`${prefix}\uf8ff`), limit(count))),

	/** Follows the restaurants that the guide index does not hold. */
	watchUnlisted: (count, observer) =>
		watch(
			query(
				collection(db, "restaurants"),
				where("status", "in", ["draft", "unpublished"]),
				orderBy("name"),
				limit(count),
			),
			observer,
		),

	/** Follows a menu's `dishesOfOutline`, or null where it has no outline. */
	watchOutline: (restaurantId, { next, error }) =>
		watch(doc(db, "menuOutlines", encodeURIComponent(restaurantId)), {
			next: (outline) => next(outline && dishesOfOutline(outline)),
			error,
		}),

	countDishes: async (sections) => {
		let total = 0;
		for (const some of chunks(sections, MOST_DISJUNCTIONS)) {
			const ids = some.map(({ id }) => id);
			const dishes = query(collection(db, "dishes"), where("sectionId", "in", ids));
			total += (await within(PATIENCE_MS.answer, getCountFromServer(dishes))).data().count;
		}
		return total;
	},

	/** Follows a Map from every id to its dish, or to null. */
	watchDishes: (ids, observer) => watchByKey(ids, (id) => doc(db, "dishes", id), observer),

	/** Follows a Map from each Spanish ingredient to its known translations, or to null. */
	watchGlossary: (ingredients, observer) =>
		watchByKey(ingredients, (spanish) => doc(db, "glossary", glossaryId(spanish)), observer),
});
