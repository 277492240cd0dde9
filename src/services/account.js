import { arrayRemove, arrayUnion, doc, updateDoc } from "firebase/firestore";
import { watch, write } from "./firestore";
import { createSignInService } from "./signIn";

export const createAccountService = ({ auth, db, call, callables }) => {
	const updateProfile = (uid, fields) => write(updateDoc(doc(db, "users", uid), fields));
	return {
		...createSignInService({ auth, call }),
		...callables("createProfile", "requestCode", "deleteAccount"),
		...callables("registerPushToken", "clearPushToken"),

		watchProfile: (uid, observer) => watch(doc(db, "users", uid), observer),
		updateProfile,
		// By item, so that an allergen added on another phone is never written over.
		saveAllergens: (uid, codes) => updateProfile(uid, { allergens: arrayUnion(...codes) }),
		removeAllergens: (uid, codes) => updateProfile(uid, { allergens: arrayRemove(...codes) }),
	};
};
