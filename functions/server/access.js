import { toRecord } from "../domain/records.js";
import { notAllowed, notFound, signInRequired } from "../domain/Refusal.js";

// An ID token outlives a removed role or a deleted account, so the live records decide.

export const userRefOf = (db, caller) => {
	if (!caller) throw signInRequired();
	return db.doc(`users/${caller.uid}`);
};

/** The caller's account, unless it is gone, being deleted, or has ended this sign-in. */
export const liveUser = (snapshot, caller) => {
	const user = toRecord(snapshot);
	if (!user || user.deleting || caller.token.auth_time < user.signInsValidFrom)
		throw signInRequired();
	return user;
};

export const isEditor = (user) => user.roles.includes("editor");

export const manages = (user, restaurant) =>
	user.roles.includes("manager") && restaurant.managerIds.includes(user.id);

export const isStaff = (user, restaurant) => isEditor(user) || manages(user, restaurant);

export const requireUser = async ({ db }, caller) =>
	liveUser(await userRefOf(db, caller).get(), caller);

export const requireEditor = async (context, caller) => {
	const user = await requireUser(context, caller);
	if (!isEditor(user)) throw notAllowed();
	return user;
};

/** Returns `{user, restaurant}` if `may` (`manages`, `isEditor` or `isStaff`) holds for them. */
export const requireAccess = async ({ db }, caller, restaurantId, may) => {
	const snapshots = await db.getAll(userRefOf(db, caller), db.doc(`restaurants/${restaurantId}`));
	const user = liveUser(snapshots[0], caller);
	const restaurant = toRecord(snapshots[1]);
	if (!restaurant) throw notFound("restaurant-not-found");
	if (!may(user, restaurant)) throw notAllowed();
	return { user, restaurant };
};
