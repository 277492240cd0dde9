import {
	createUserWithEmailAndPassword,
	onIdTokenChanged,
	signInWithCustomToken,
	signInWithEmailAndPassword,
	signOut,
} from "firebase/auth";
import { Refusal } from "../../functions/domain/Refusal.js";
import { gotNoAnswer, PATIENCE_MS } from "../utils/waits.js";
import { rethrowAsUnconfirmed, within } from "./refusals.js";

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
	"auth/user-token-expired": "sign-in-required",
};

// On a phone the SDK waits a minute for each request, and a sign-in makes two.
const answerOf = (request) =>
	within(
		PATIENCE_MS.answer,
		request.catch((error) => {
			throw AUTH_REASONS[error.code] ? new Refusal(AUTH_REASONS[error.code]) : error;
		}),
	);

const summaryOf = (user) =>
	user && { uid: user.uid, email: user.email, emailVerified: user.emailVerified };

const userOf = async (signingIn) => summaryOf((await answerOf(signingIn)).user);

/** The part of the account service that talks to Firebase Authentication. */
export const createSignInService = ({ auth, call }) => {
	const signIn = ({ email, password }) => userOf(signInWithEmailAndPassword(auth, email, password));

	// A sign-up whose answer was lost may have made the account, and the next try then signs in to it.
	const unanswered = new Set();
	const signUp = ({ email, password }) =>
		userOf(createUserWithEmailAndPassword(auth, email, password)).catch((refusal) => {
			if (gotNoAnswer(refusal)) unanswered.add(email);
			if (refusal.reason !== "email-taken" || !unanswered.has(email)) throw refusal;
			return signIn({ email, password }).catch((failure) => {
				throw failure.reason === "wrong-login" ? refusal : failure;
			});
		});

	return {
		watchUser: (listener) => onIdTokenChanged(auth, (user) => listener(summaryOf(user))),
		readRoles: async (refresh) =>
			(await answerOf(auth.currentUser.getIdTokenResult(refresh))).claims.roles ?? [],

		signIn,
		signUp: (form) => signUp(form).catch(rethrowAsUnconfirmed),
		recover: async (form) => {
			const { customToken } = await call("recoverAccount", form);
			return userOf(signInWithCustomToken(auth, customToken)).catch(rethrowAsUnconfirmed);
		},
		verifyAddress: async (form) => {
			await call("verifyAddress", form);
			if (auth.currentUser) await answerOf(auth.currentUser.reload()).catch(rethrowAsUnconfirmed);
		},
		signOut: () => answerOf(signOut(auth)),
	};
};
