import { collection, doc, query, where } from "firebase/firestore";
import { watch } from "./firestore";

/** A restaurant and its menu as its managers and the editors see and change them. */
export const createStaffService = ({ db, callables }) => ({
	...callables(
		"saveRestaurant",
		"saveSection",
		"deleteSection",
		"moveSection",
		"saveDish",
		"deleteDish",
		"moveDish",
		"setSoldOut",
	),
	watchRestaurant: (id, observer) => watch(doc(db, "restaurants", id), observer),
	/** `part` is "sections", "dishes" or "slots". A long menu in seven languages weighs as much as a file. */
	watchPart: (part, restaurantId, observer) =>
		watch(query(collection(db, part), where("restaurantId", "==", restaurantId)), observer, {
			isTransfer: part === "dishes",
		}),
});
