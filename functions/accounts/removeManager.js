import { FieldValue } from "firebase-admin/firestore";
import { removeManagerSchema } from "../domain/accountSchemas.js";
import { parse } from "../domain/validate.js";
import { isEditor, requireAccess } from "../server/access.js";
import { managedBy, syncClaims } from "./roles.js";

/** The role goes with the last restaurant. */
export default async function removeManager(context, caller, data) {
	const { db } = context;
	const { restaurantId, userId } = parse(removeManagerSchema, data);
	await requireAccess(context, caller, restaurantId, isEditor);
	await db.runTransaction(async (transaction) => {
		// Every change to a person's restaurants locks their profile first, so they take turns.
		const profile = await transaction.get(db.doc(`users/${userId}`));
		const managed = await transaction.get(managedBy(db, userId).select());
		transaction.update(db.doc(`restaurants/${restaurantId}`), {
			managerIds: FieldValue.arrayRemove(userId),
		});
		if (profile.exists && managed.docs.every(({ id }) => id === restaurantId))
			transaction.update(profile.ref, { roles: FieldValue.arrayRemove("manager") });
	});
	await syncClaims(context, userId);
	return { id: userId };
}
