import {
	createUserWithEmailAndPassword,
	onIdTokenChanged,
	signInWithCustomToken,
	signInWithEmailAndPassword,
	signOut,
} from "firebase/auth";
import { arrayRemove, arrayUnion, doc, updateDoc } from "firebase/firestore";
import { Refusal } from "../../functions/domain/Refusal.js";
import { watch, write } from "./firestore";
import { rethrowAsRefusal, toRefusal } from "./refusals";

const AUTH_REASONS = {
	// One message for all three, so that it does not tell whether the address has an account.
	"auth/invalid-credential": "wrong-login",
	"auth/user-not-found": "wrong-login",
	"auth/wrong-password": "wrong-login",
	"auth/email-already-in-use": "email-taken",
	"auth/invalid-email": "email-invalid",
	"auth/weak-password": "password-weak",
	"auth/password-does-not-meet-requirements": "password-weak",
	"auth/too-many-requests": "too-many-attempts",
	"auth/user-disabled": "account-disabled",
};

const summaryOf = (user) =>
	user && { uid: user.uid, email: user.email, emailVerified: user.emailVerified };

const userOf = (signingIn) =>
	signingIn.then(
		({ user }) => summaryOf(user),
		(error) => {
			throw AUTH_REASONS[error.code] ? new Refusal(AUTH_REASONS[error.code]) : toRefusal(error);
		},
	);

export const createAccountService = ({ auth, db, call, callables }) => {
	const updateProfile = (uid, fields) => write(updateDoc(doc(db, "users", uid), fields));
	return {
		...callables("createProfile", "requestCode", "deleteAccount"),
		...callables("registerPushToken", "clearPushToken"),

		watchUser: (listener) => onIdTokenChanged(auth, (user) => listener(summaryOf(user))),
		readRoles: (refresh) =>
			auth.currentUser
				.getIdTokenResult(refresh)
				.then(({ claims }) => claims.roles ?? [], rethrowAsRefusal),

		signIn: ({ email, password }) => userOf(signInWithEmailAndPassword(auth, email, password)),
		signUp: ({ email, password }) => userOf(createUserWithEmailAndPassword(auth, email, password)),
		recover: async (form) => {
			const { customToken } = await call("recoverAccount", form);
			return userOf(signInWithCustomToken(auth, customToken));
		},
		verifyAddress: async (form) => {
			await call("verifyAddress", form);
			await auth.currentUser?.reload().catch(rethrowAsRefusal);
		},
		signOut: () => signOut(auth).catch(rethrowAsRefusal),

		watchProfile: (uid, observer) => watch(doc(db, "users", uid), observer),
		updateProfile,
		// By item, so that an allergen added on another phone is never written over.
		saveAllergens: (uid, codes) => updateProfile(uid, { allergens: arrayUnion(...codes) }),
		removeAllergens: (uid, codes) => updateProfile(uid, { allergens: arrayRemove(...codes) }),
	};
};
