import { FieldValue } from "firebase-admin/firestore";
import { assignManagerSchema } from "../domain/accountSchemas.js";
import { parse } from "../domain/validate.js";
import { isEditor, requireAccess } from "../server/access.js";
import { grantRole } from "./roles.js";

export default async function assignManager(context, caller, data) {
	const { restaurantId, email } = parse(assignManagerSchema, data);
	await requireAccess(context, caller, restaurantId, isEditor);
	const id = await grantRole(context, email, "manager", (transaction, uid) =>
		transaction.update(context.db.doc(`restaurants/${restaurantId}`), {
			managerIds: FieldValue.arrayUnion(uid),
		}),
	);
	return { id };
}
