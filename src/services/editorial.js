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
import { findById } from "../../functions/domain/menu.js";
import { dishesOfOutline } from "../../functions/domain/menuOutline.js";
import { glossaryId } from "../../functions/domain/translation.js";
import { chunks } from "../utils/lists";
import { PATIENCE_MS } from "../utils/waits";
import { read, watch } from "./firestore";
import { within } from "./refusals";

const asOne = (stops) => () => stops.forEach((stop) => stop());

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

	/** `next` hears `[id, dish]` pairs, some at a time. A dish that is gone is null. */
	watchDishes: (dishIds, { next, error }) =>
		asOne(
			chunks(dishIds, MOST_DISJUNCTIONS).map((ids) =>
				watch(query(collection(db, "dishes"), where(documentId(), "in", ids)), {
					next: (dishes) => next(ids.map((id) => [id, findById(dishes, id) ?? null])),
					error,
				}),
			),
		),

	/** Follows a Map from each Spanish ingredient to its known translations, or to null. */
	watchGlossary: (ingredients, { next, error }) => {
		const known = new Map();
		const stops = ingredients.map((spanish) =>
			watch(doc(db, "glossary", glossaryId(spanish)), {
				next: (entry) => next(new Map(known.set(spanish, entry))),
				error,
			}),
		);
		return asOne(stops);
	},
});
