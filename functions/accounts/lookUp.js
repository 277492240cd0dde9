import { signInRequired } from "../domain/Refusal.js";

/** The sign-in account with this `{uid}` or `{email}`, or null. A disabled one counts as none. */
export const findAccount = async (auth, identifier) => {
	const [account] = (await auth.getUsers([identifier])).users;
	return account && !account.disabled ? account : null;
};

/** The caller's account as it is now, which their ID token may not reflect. */
export const requireAccount = async (auth, caller) => {
	const account = caller && (await findAccount(auth, { uid: caller.uid }));
	if (!account) throw signInRequired();
	return account;
};

/** For a `catch`: an account can be deleted at any time, also in Firebase's console. */
export const unlessAccountGone = (error) => {
	if (error.code !== "auth/user-not-found") throw error;
};
