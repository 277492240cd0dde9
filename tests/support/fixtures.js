import { randomBytes } from "node:crypto";
import { toRecord } from "../../functions/domain/records.js";

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const uniqueId = () => randomBytes(6).toString("hex");

export const read = async ({ db }, path) => toRecord(await db.doc(path).get());

/** An account with its profile. The result is also the `caller` that handlers take. */
export const addUser = async ({ auth, db }, { emailVerified = true, ...profile } = {}) => {
	const uid = `user-${uniqueId()}`;
	const login = { email: `${uid}@taula.test`, password: uniqueId() };
	const roles = [...new Set(["visitor", ...(profile.roles ?? [])])];
	await auth.createUser({ uid, emailVerified, ...login });
	await auth.setCustomUserClaims(uid, { roles });
	await db.doc(`users/${uid}`).set({
		authSubject: uid,
		displayName: "Test Guest",
		language: "en",
		allergens: [],
		createdAt: new Date(),
		...profile,
		roles,
	});
	return { uid, ...login, token: { email: login.email, email_verified: emailVerified, roles } };
};

/** A published restaurant, open 13:00–16:00 and 20:00–23:30 daily, with no optional field. */
export const addRestaurant = async (context, { id = `place-${uniqueId()}`, ...fields } = {}) => {
	await context.db.doc(`restaurants/${id}`).set({
		name: `Can ${uniqueId()}`,
		description: { es: "Cocina de mercado.", en: "Market cooking." },
		address: "Carrer de la Prova, 1",
		lat: 41.40311,
		lng: 2.15688,
		neighbourhood: "la Vila de Gràcia",
		priceLevel: 2,
		cuisines: ["catalan"],
		moods: ["cosy"],
		collections: [],
		hours: WEEKDAYS.flatMap((weekday) => [
			{ weekday, open: "13:00", close: "16:00" },
			{ weekday, open: "20:00", close: "23:30" },
		]),
		photoUrls: [],
		managerIds: [],
		status: "published",
		updatedAt: new Date(),
		...fields,
	});
	return read(context, `restaurants/${id}`);
};

export const addSlots = (
	{ db },
	restaurantId,
	{ times = ["21:00"], covers = 20, weekdays = WEEKDAYS } = {},
) => {
	const batch = db.batch();
	for (const weekday of weekdays) {
		for (const time of times)
			batch.create(db.collection("slots").doc(), { restaurantId, weekday, time, covers });
	}
	return batch.commit();
};
