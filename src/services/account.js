import { onIdTokenChanged, signInWithEmailAndPassword, signOut } from "firebase/auth";
import { doc, updateDoc } from "firebase/firestore";
import { watch, write } from "./firestore";
import { rethrowAsRefusal } from "./refusals";

export const createAccountService = ({ auth, db }) => ({
	watchUser: (listener) =>
		onIdTokenChanged(auth, (user) =>
			listener(user && { uid: user.uid, email: user.email, emailVerified: user.emailVerified }),
		),
	readRoles: (refresh) =>
		auth.currentUser
			.getIdTokenResult(refresh)
			.then(({ claims }) => claims.roles ?? [], rethrowAsRefusal),
	watchProfile: (uid, observer) => watch(doc(db, "users", uid), observer),
	updateProfile: (uid, fields) => write(updateDoc(doc(db, "users", uid), fields)),
	signIn: (email, password) =>
		signInWithEmailAndPassword(auth, email, password).catch(rethrowAsRefusal),
	signOut: () => signOut(auth),
});
