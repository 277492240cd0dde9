import { GrpcStatus } from "firebase-admin/firestore";
import { signInRequired } from "../domain/Refusal.js";
import { userRefOf } from "../server/access.js";

/** Gives a living account its `users` document, unless it has one. */
export const ensureProfile = async (
	{ db, auth, clock },
	caller,
	{ displayName = "", language = "en" } = {},
) => {
	const ref = userRefOf(db, caller);
	const [account] = (await auth.getUsers([{ uid: caller.uid }])).users;
	if (!account || account.disabled) throw signInRequired();
	const roles = account.customClaims?.roles ?? ["visitor"];
	if (!account.customClaims?.roles) await auth.setCustomUserClaims(caller.uid, { roles });
	try {
		await ref.create({
			authSubject: caller.uid,
			displayName,
			language,
			roles,
			allergens: [],
			createdAt: new Date(clock.now()),
		});
	} catch (error) {
		if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
	}
};
