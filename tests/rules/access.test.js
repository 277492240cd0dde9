import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import {
	EVERYONE,
	favouriteOf,
	PUBLIC_COLLECTIONS,
	SERVER_COLLECTIONS,
	SLOT,
	startRules,
} from "../support/rules.js";

const { allows, allowsWrite, stop } = await startRules();
after(stop);

const LIVING = [
	"visitor",
	"manager",
	"editor",
	"removedManager",
	"rolesWithdrawn",
	"rolesUnclaimed",
];
const STAFF = ["manager", "editor"];
const MANAGER = ["manager"];
const EDITOR = ["editor"];
const NOBODY = [];
const writers = (who) => ({ create: who, update: who, delete: who });

// Each kind of document, and who may do what to it. Whatever a row leaves out is denied to all.
// "ME" stands for the user who asks; `fresh` is a valid new document and `edit` a valid change.
const DOCUMENTS = {
	"users/ME": {
		get: [...LIVING, "beingDeleted", "deleted"],
		update: LIVING,
		edit: { language: "ko" },
		fresh: (uid) => [`users/${uid}`, { displayName: "Back again" }],
	},
	"users/stranger": { edit: { language: "ko" } },
	"favourites/ME_open": {
		get: LIVING,
		...writers(LIVING),
		edit: { createdAt: new Date(1) },
		fresh: (uid) => [`favourites/${uid}_rival`, favouriteOf(uid, "rival")],
	},
	"favourites/stranger_open": {
		edit: { createdAt: new Date(1) },
		fresh: () => ["favourites/stranger_rival", favouriteOf("stranger", "rival")],
	},
	"favourites/ME_absent": { get: LIVING, delete: LIVING },
	"favourites/stranger_absent": {},
	"restaurants/open": {
		get: EVERYONE,
		update: MANAGER,
		edit: { name: "New" },
		fresh: (uid) => ["restaurants/new", { name: "Mine", status: "draft", managerIds: [uid] }],
	},
	"restaurants/draft": { get: STAFF, update: MANAGER, edit: { name: "New" } },
	"restaurants/unpublished": { get: EDITOR, edit: { name: "New" } },
	"slots/one": {
		get: EVERYONE,
		...writers(MANAGER),
		edit: { covers: 9 },
		fresh: () => ["slots/new", SLOT],
	},
	"slots/draft": { get: STAFF, update: MANAGER, delete: MANAGER, edit: { covers: 9 } },
	"slots/absent": { get: EDITOR, delete: ["manager", "removedManager"] },
	"sections/one": { get: STAFF },
	"dishes/one": { get: STAFF, edit: { "name.en": "Mine" } },
	"dishes/bare": { get: STAFF },
	"bookings/ME": {
		get: LIVING,
		edit: { status: "confirmed" },
		fresh: (userId) => ["bookings/new", { userId, restaurantId: "open" }],
	},
	"bookings/one": { get: MANAGER, edit: { status: "confirmed" } },
	"bookings/byPhone": { get: MANAGER },
	"ledgers/one": { get: MANAGER, edit: { taken: {} } },
	"ledgers/absent": {},
	"menuOutlines/one": { get: EDITOR },
	"glossary/one": { get: EDITOR },
	...Object.fromEntries(PUBLIC_COLLECTIONS.map((name) => [`${name}/one`, { get: EVERYONE }])),
	...Object.fromEntries(SERVER_COLLECTIONS.map((name) => [`${name}/one`, {}])),
};

const OPEN = ["restaurantId", "==", "open"];
const PUBLISHED = ["status", "==", "published"];
const PRIVATE = ["users", "favourites", "bookings", "ledgers", ...SERVER_COLLECTIONS];

// Who may list a collection with these filters.
const QUERIES = [
	[EVERYONE, "restaurants", PUBLISHED],
	[
		EVERYONE,
		"restaurants",
		PUBLISHED,
		["priceLevel", "in", [1, 2]],
		["cuisines", "array-contains-any", ["japanese", "tapas"]],
	],
	[["manager", "editor", "removedManager"], "restaurants", ["managerIds", "array-contains", "ME"]],
	[STAFF, "restaurants", ["managerIds", "array-contains", "manager"]],
	[EDITOR, "restaurants", ["status", "==", "draft"]],
	[EDITOR, "restaurants", ["status", "in", ["draft", "published"]]],
	[EDITOR, "restaurants", ["menuSummary.untranslated.fr", ">", 0]],
	[EVERYONE, "slots", OPEN],
	[STAFF, "slots", ["restaurantId", "==", "draft"]],
	[STAFF, "sections", OPEN],
	[STAFF, "dishes", OPEN],
	[STAFF, "dishes", ["sectionId", "==", "one"]],
	[LIVING, "bookings", ["userId", "==", "ME"]],
	[NOBODY, "bookings", ["userId", "==", "stranger"]],
	[MANAGER, "bookings", OPEN],
	[MANAGER, "bookings", OPEN, ["status", "in", ["pending"]], ["slotTime", ">=", new Date(0)]],
	[NOBODY, "bookings", ["restaurantId", "in", ["open", "rival"]]],
	[MANAGER, "ledgers", OPEN, ["date", ">=", "2027-05-14"]],
	[NOBODY, "ledgers", ["restaurantId", "in", ["open", "rival"]]],
	[LIVING, "favourites", ["userId", "==", "ME"]],
	[NOBODY, "favourites", ["userId", "==", "stranger"]],
	[NOBODY, "favourites", OPEN],
	[EVERYONE, "dishCards", ["words", "array-contains", "pulpo"]],
	...["restaurants", "slots", "sections", "dishes", "glossary", "menuOutlines"].map((name) => [
		EDITOR,
		name,
	]),
	...PUBLIC_COLLECTIONS.map((name) => [EVERYONE, name]),
	...PRIVATE.map((name) => [NOBODY, name]),
];

const admitted = (answers) => EVERYONE.filter((_, index) => answers[index]);

const readersOf = async (read) =>
	admitted(await Promise.all(EVERYONE.map((uid) => allows(uid, (db) => read(db, uid)))));

// In turn, so that each finds the document as it was.
const writersOf = async (tryAs) => {
	const answers = [];
	for (const uid of EVERYONE) answers.push(await tryAs(uid));
	return admitted(answers);
};

describe("documents", () => {
	for (const [pattern, { edit = { position: 1 }, fresh, ...expected }] of Object.entries(
		DOCUMENTS,
	)) {
		test(pattern, async () => {
			const pathFor = (uid) => pattern.replace("ME", uid);
			const create = (uid) => {
				const [path, fields] = fresh?.(uid) ?? [`${pathFor(uid)}-new`, { restaurantId: "open" }];
				return allowsWrite(uid, path, (ref) => ref.set(fields));
			};
			const actual = {
				get: await readersOf((db, uid) => db.doc(pathFor(uid)).get()),
				create: await writersOf(create),
				update: await writersOf((uid) => allowsWrite(uid, pathFor(uid), (ref) => ref.update(edit))),
				delete: await writersOf((uid) => allowsWrite(uid, pathFor(uid), (ref) => ref.delete())),
			};
			assert.deepEqual(actual, { get: NOBODY, ...writers(NOBODY), ...expected });
		});
	}
});

describe("queries", () => {
	for (const [expected, collection, ...filters] of QUERIES) {
		test(`${collection} ${JSON.stringify(filters)}`, async () => {
			const list = (db, uid) =>
				filters
					.reduce(
						(query, [field, operator, value]) =>
							query.where(field, operator, value === "ME" ? uid : value),
						db.collection(collection),
					)
					.get();
			assert.deepEqual(await readersOf(list), expected);
		});
	}
});
