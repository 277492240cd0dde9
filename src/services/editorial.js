import {
	collection,
	doc,
	documentId,
	endAt,
	limit,
	orderBy,
	query,
	startAfter,
	startAt,
	where,
} from "firebase/firestore";
import { glossaryId } from "../../functions/domain/translation.js";
import { read, watch } from "./firestore";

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

	/** Follows a Map from each Spanish ingredient to its known translations, or to null. */
	watchGlossary: (ingredients, { next, error }) => {
		const known = new Map();
		const stops = ingredients.map((spanish) =>
			watch(doc(db, "glossary", glossaryId(spanish)), {
				next: (entry) => next(new Map(known.set(spanish, entry))),
				error,
			}),
		);
		return () => stops.forEach((stop) => stop());
	},
});
