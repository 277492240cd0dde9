import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { parse } from "../domain/validate.js";
import { isEditor, requireAccess } from "../server/access.js";
import { findAccount } from "./lookUp.js";

const describe = async ({ db, auth }, id) => {
	const [account, profile] = await Promise.all([
		findAccount(auth, { uid: id }),
		db.doc(`users/${id}`).get(),
	]);
	return { id, email: account?.email ?? "", displayName: profile.get("displayName") ?? "" };
};

export default async function listManagers(context, caller, data) {
	const { restaurantId } = parse(restaurantIdSchema, data);
	const { restaurant } = await requireAccess(context, caller, restaurantId, isEditor);
	return { managers: await Promise.all(restaurant.managerIds.map((id) => describe(context, id))) };
}
