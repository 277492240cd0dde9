import assert from "node:assert/strict";
import { after, test } from "node:test";
import { deleteField, serverTimestamp } from "firebase/firestore";
import { ALLERGENS, CUISINES } from "../../functions/domain/codes.js";
import { timeOfMinutes } from "../../functions/domain/time.js";
import { favouriteOf, SLOT, startRules } from "../support/rules.js";

const { allows, allowsWrite, stop } = await startRules();
after(stop);

const GONE = deleteField();
const NAME = { allowed: ["김".repeat(60)], denied: ["x".repeat(61), "", " ", 5, GONE] };
const PHONE = {
	allowed: ["+34612345678", null, GONE],
	denied: ["612345678", "+346123", "+34612345678 x", ""],
};
const never = (value) => ({ denied: [value] });

/** Tries each value of each field by itself, as the owner of the document. */
const testFields = (uid, path, write, fields) => {
	for (const [field, { allowed = [], denied }] of Object.entries(fields)) {
		test(`${path}: ${field}`, async () => {
			const accepted = [];
			for (const value of [...allowed, ...denied]) {
				if (await allowsWrite(uid, path, (ref) => write(ref, { [field]: value })))
					accepted.push(value);
			}
			assert.deepEqual(accepted, allowed);
		});
	}
};
const update = (ref, change) => ref.update(change);
const createFrom = (valid) => (ref, change) => ref.set({ ...valid, ...change });

testFields("visitor", "users/visitor", update, {
	displayName: NAME,
	phone: PHONE,
	language: { allowed: ["ko"], denied: ["ca", GONE] },
	allergens: { allowed: [[], ALLERGENS], denied: [["kiwi"], ["milk", "milk"], "milk"] },
	notifications: { allowed: [false], denied: ["no"] },
	roles: { denied: [["visitor", "editor"], GONE] },
	pushToken: never("token"),
	pushPlatform: never("ios"),
	signInsValidFrom: never(0),
	deleting: never(false),
	bookingRevision: never(0),
});

testFields("manager", "restaurants/open", update, {
	name: NAME,
	phone: PHONE,
	address: { allowed: ["x".repeat(200)], denied: ["x".repeat(201), ""] },
	priceLevel: { allowed: [1, 4], denied: [0, 5, 2.5, "2", GONE] },
	cuisines: { allowed: [CUISINES], denied: [[], ["martian"], ["tapas", "tapas"], "tapas"] },
	updatedAt: { allowed: [serverTimestamp()], denied: ["now"] },
	status: never("unpublished"),
	moods: never(["cosy"]),
	collections: never(["locals"]),
	managerIds: never(["manager", "visitor"]),
	"description.en": never("The best"),
	translationStatus: never({ en: "done" }),
	hours: never([]),
	closures: never([]),
	photoUrls: never(["https://example.test/a.jpg"]),
	lat: never(41.4),
	menuSummary: never({}),
	menuRevision: never(0),
});

const SLOT_FIELDS = {
	weekday: { allowed: [0, 6], denied: [-1, 7, 1.5, "1"] },
	time: { allowed: ["00:00", "23:59"], denied: ["24:00", "9:00", "21:00:00"] },
	covers: { allowed: [1, 5000], denied: [0, 5001, 2.5, "4", null] },
	restaurantId: { denied: ["rival", "nowhere"] },
	id: never("other"),
	taken: never(0),
};
testFields("manager", "slots/one", update, SLOT_FIELDS);
testFields("manager", "slots/new", createFrom(SLOT), SLOT_FIELDS);

const FAVOURITE_FIELDS = {
	createdAt: { allowed: [serverTimestamp()], denied: ["today"] },
	userId: never("stranger"),
	restaurantId: never("draft"),
	note: never("x"),
};
testFields("visitor", "favourites/visitor_open", update, FAVOURITE_FIELDS);
testFields(
	"visitor",
	"favourites/visitor_rival",
	createFrom(favouriteOf("visitor", "rival")),
	FAVOURITE_FIELDS,
);

test("nobody takes over another's slot or favourite by writing their own over it", async () => {
	for (const [path, fields] of [
		["slots/one", { ...SLOT, restaurantId: "rival" }],
		["favourites/stranger_open", favouriteOf("removedManager")],
	]) {
		assert.equal(await allowsWrite("removedManager", path, (ref) => ref.set(fields)), false);
	}
});

test("a manager creates, changes and deletes 100 slots in one batch each", async () => {
	const inOneBatch = (write) => (db) => {
		const batch = db.batch();
		for (let index = 0; index < 100; index += 1) write(batch, db.doc(`slots/many-${index}`), index);
		return batch.commit();
	};
	for (const write of [
		(batch, ref, index) => batch.set(ref, { ...SLOT, id: ref.id, time: timeOfMinutes(index) }),
		(batch, ref) => batch.update(ref, { covers: 8 }),
		(batch, ref) => batch.delete(ref),
	]) {
		assert.equal(await allows("removedManager", inOneBatch(write)), false);
		assert.equal(await allows("manager", inOneBatch(write)), true);
	}
});
