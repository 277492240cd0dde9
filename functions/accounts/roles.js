import { isDeepStrictEqual } from "node:util";
import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import { toRecord } from "../domain/records.js";
import { Refusal } from "../domain/Refusal.js";
import { userRefOf } from "../server/access.js";
import { findAccount, unlessAccountGone } from "./lookUp.js";
import { ensureProfile } from "./profile.js";

const noSuchAccount = () => new Refusal("account-not-found", { field: "email" }, "not-found");

export const managedBy = (db, uid) =>
	db.collection("restaurants").where("managerIds", "array-contains", uid);

/** Copies a profile's roles into its claims, again if they changed meanwhile. */
export const syncClaims = async ({ db, auth }, uid) => {
	const ref = userRefOf(db, { uid });
	let written;
	for (;;) {
		const user = toRecord(await ref.get());
		if (!user || user.deleting || isDeepStrictEqual(user.roles, written)) return;
		written = user.roles;
		await auth.setCustomUserClaims(uid, { roles: written }).catch(unlessAccountGone);
		// The app fetches its claims when the profile changes, and may have been quicker than this.
		await ref.update({ claimsRevision: FieldValue.increment(1) }).catch((error) => {
			if (error.code !== GrpcStatus.NOT_FOUND) throw error;
		});
	}
};

/**
 * Gives a role to the account with this verified address, and returns its id. `alsoWrite` takes
 * the transaction and that id.
 */
export const grantRole = async (context, email, role, alsoWrite) => {
	const account = await findAccount(context.auth, { email });
	if (!account) throw noSuchAccount();
	if (!account.emailVerified) throw new Refusal("account-unverified", { field: "email" });
	await ensureProfile(context, account);
	await context.db.runTransaction(async (transaction) => {
		const ref = userRefOf(context.db, account);
		const user = toRecord(await transaction.get(ref));
		if (!user || user.deleting) throw noSuchAccount();
		transaction.update(ref, { roles: [...new Set([...user.roles, role])] });
		alsoWrite?.(transaction, account.uid);
	});
	await syncClaims(context, account.uid);
	return account.uid;
};
