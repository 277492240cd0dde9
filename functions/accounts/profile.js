import { GrpcStatus } from "firebase-admin/firestore";
import { signInRequired } from "../domain/Refusal.js";
import { userRefOf } from "../server/access.js";
import { findAccount, requireAccount } from "./lookUp.js";

/** Gives a living account its `users` document, unless it has one. */
export const ensureProfile = async (
	{ db, auth, clock },
	caller,
	{ displayName = "", language = "en" } = {},
) => {
	const { uid, customClaims } = await requireAccount(auth, caller);
	const ref = userRefOf(db, caller);
	const roles = customClaims?.roles ?? ["visitor"];
	if (!customClaims?.roles) await auth.setCustomUserClaims(uid, { roles });
	try {
		await ref.create({
			authSubject: uid,
			displayName,
			language,
			roles,
			allergens: [],
			createdAt: new Date(clock.now()),
		});
	} catch (error) {
		if (error.code === GrpcStatus.ALREADY_EXISTS) return;
		throw error;
	}
	// The account may have been deleted since it was looked up.
	if (await findAccount(auth, { uid })) return;
	await ref.delete();
	throw signInRequired();
};
