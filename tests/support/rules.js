import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { EMULATOR_PORTS, LOOPBACK } from "../../dev/addresses.js";
import { createTestContext } from "./server.js";

const STAFF = ["manager", "editor"];
const SIGNED_IN_AT = 1000;

/**
 * By user id: the roles that the ID token claims, what the profile says otherwise (null for no
 * profile), and whether the restaurants "open" and "draft" list the account as a manager.
 */
const ACCOUNTS = {
	visitor: { claims: [] },
	manager: { claims: ["manager"], listed: true },
	editor: { claims: ["editor"] },
	// Still the manager of the restaurant "rival".
	removedManager: { claims: ["manager"] },
	rolesWithdrawn: { claims: STAFF, listed: true, profile: { roles: ["visitor"] } },
	rolesUnclaimed: { claims: [], listed: true, profile: { roles: STAFF } },
	signInEnded: { claims: STAFF, listed: true, profile: { signInsValidFrom: SIGNED_IN_AT + 1 } },
	beingDeleted: { claims: STAFF, listed: true, profile: { deleting: true } },
	deleted: { claims: STAFF, listed: true, profile: null },
};

export const EVERYONE = ["signedOut", ...Object.keys(ACCOUNTS)];
export const PUBLIC_COLLECTIONS = ["publishedMenus", "guideIndex", "dishCards"];
export const SERVER_COLLECTIONS = ["photos", "codes", "pushReceipts", "sweeps", "unheardOf"];
const STAFF_COLLECTIONS = ["glossary", "ledgers", "menuOutlines", "sections"];
export const SLOT = { restaurantId: "open", weekday: 5, time: "21:00", covers: 20 };

export const favouriteOf = (userId, restaurantId = "open") => ({
	userId,
	restaurantId,
	createdAt: new Date(0),
});

const accountDocuments = ([uid, { claims, profile }]) => {
	const user = { displayName: "Ana", language: "en", roles: ["visitor", ...claims], ...profile };
	return [
		...(profile === null ? [] : [[`users/${uid}`, user]]),
		[`favourites/${uid}_open`, favouriteOf(uid)],
		[`bookings/${uid}`, { userId: uid, restaurantId: "unpublished" }],
	];
};

const managerIds = EVERYONE.filter((uid) => ACCOUNTS[uid]?.listed);
const DOCUMENTS = {
	...Object.fromEntries(
		Object.entries({ ...ACCOUNTS, stranger: { claims: [] } }).flatMap(accountDocuments),
	),
	...Object.fromEntries(
		[...PUBLIC_COLLECTIONS, ...SERVER_COLLECTIONS, ...STAFF_COLLECTIONS].map((name) => [
			`${name}/one`,
			{ restaurantId: "open" },
		]),
	),
	"restaurants/open": { name: "Open", status: "published", priceLevel: 2, managerIds },
	"restaurants/draft": { name: "Draft", status: "draft", managerIds },
	"restaurants/rival": { name: "Rival", status: "published", managerIds: ["removedManager"] },
	"restaurants/unpublished": { name: "Gone", status: "unpublished", managerIds: [] },
	"slots/one": SLOT,
	"slots/draft": { ...SLOT, restaurantId: "draft" },
	"dishes/one": { restaurantId: "open", sectionId: "one" },
	"dishes/bare": { sectionId: "one" },
	"bookings/one": { restaurantId: "open", userId: "stranger" },
	"bookings/byPhone": { restaurantId: "open" },
};

/** firestore.rules on a project of its own that holds a document of every kind. */
export const startRules = async () => {
	setLogLevel("silent");
	const { db, projectId } = createTestContext();
	const rules = readFileSync(new URL("../../firestore.rules", import.meta.url), "utf8");
	const environment = await initializeTestEnvironment({
		projectId,
		firestore: { rules, host: LOOPBACK, port: EMULATOR_PORTS.firestore },
	});
	const clients = { signedOut: environment.unauthenticatedContext().firestore() };
	for (const [uid, { claims }] of Object.entries(ACCOUNTS)) {
		const token = { roles: ["visitor", ...claims], auth_time: SIGNED_IN_AT };
		clients[uid] = environment.authenticatedContext(uid, token).firestore();
	}
	const restore = (path) =>
		DOCUMENTS[path] ? db.doc(path).set(DOCUMENTS[path]) : db.doc(path).delete();
	await Promise.all(Object.keys(DOCUMENTS).map(restore));

	/** Whether the rules let `uid` make `request(firestore)`. */
	const allows = (uid, request) =>
		request(clients[uid]).then(
			() => true,
			(error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
		);
	return {
		db,
		clients,
		allows,
		/** Whether the rules let `uid` make `write(reference)`, which is then undone. */
		allowsWrite: async (uid, path, write) => {
			const allowed = await allows(uid, (firestore) => write(firestore.doc(path)));
			if (allowed) await restore(path);
			return allowed;
		},
		stop: () => environment.cleanup(),
	};
};
