import {
	collection,
	deleteDoc,
	doc,
	query,
	serverTimestamp,
	setDoc,
	where,
} from "firebase/firestore";
import { watch, write } from "./firestore";

export const createFavouritesService = ({ db }) => {
	const favourites = collection(db, "favourites");
	return {
		watchMine: (userId, observer) =>
			watch(query(favourites, where("userId", "==", userId)), observer),
		add: (userId, restaurantId) =>
			write(
				setDoc(doc(favourites, `${userId}_${restaurantId}`), {
					userId,
					restaurantId,
					createdAt: serverTimestamp(),
				}),
			),
		remove: (favouriteId) => write(deleteDoc(doc(favourites, favouriteId))),
	};
};
