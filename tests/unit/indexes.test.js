import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { TARGET_LANGUAGES } from "../../functions/domain/codes.js";
import { whereClausesOf } from "../../functions/domain/finder.js";
import { TEXT_FIELDS } from "../../functions/domain/translation.js";
import { compareWithIndexes } from "../support/indexNeeds.js";
import { sourceQueries } from "../support/sourceQueries.js";

// The emulator answers any query, while real Firestore refuses one that no index serves.
const DEPLOYED = JSON.parse(readFileSync(new URL("../../firestore.indexes.json", import.meta.url)));

const FINDER = [{}, { cuisines: ["tapas"] }, { mood: "cosy" }, { collection: "locals" }].flatMap(
	(filter) =>
		[2, 4].map((maxPrice) => whereClausesOf({ minPrice: 1, maxPrice, cuisines: [], ...filter })),
);

/** The values of the expressions in queries that the source does not spell out. */
const GIVEN = {
	"src/services/guide.js: whereClausesOf(filters).map((clause) => where(...clause))": FINDER,
	"src/services/editorial.js: language": TARGET_LANGUAGES,
	"src/services/staff.js: part": ["sections", "dishes", "slots"],
};

const { queries, unread, needless } = sourceQueries(["functions", "src/services"], GIVEN);
const { unserved, unused, exempt } = compareWithIndexes(queries, DEPLOYED);

test("every query is read whole", () => {
	assert.deepEqual({ unread, needless }, { unread: [], needless: [] });
});

test("every compound query has its index", () => assert.deepEqual(unserved, []));

test("every index has its query", () => assert.deepEqual(unused, []));

test("no query names a field that is exempt from indexing", () => assert.deepEqual(exempt, []));

test("the loss of any index is noticed, and so is the exemption of any queried field", () => {
	for (const lost of DEPLOYED.indexes) {
		const indexes = DEPLOYED.indexes.filter((index) => index !== lost);
		const without = compareWithIndexes(queries, { ...DEPLOYED, indexes });
		assert.ok(without.unserved.length > unserved.length, JSON.stringify(lost));
	}
	for (const query of queries) {
		for (const [field] of query.clauses) {
			const fieldOverrides = [
				{ collectionGroup: query.collection, fieldPath: field.split(".")[0] },
			];
			assert.deepEqual(compareWithIndexes([query], { indexes: [], fieldOverrides }).exempt, [
				query,
			]);
		}
	}
});

test("queries are followed through branches, helpers and imports, or else reported", (t) => {
	const folder = mkdtempSync(join(tmpdir(), "queries-"));
	t.after(() => rmSync(folder, { recursive: true }));
	writeFileSync(
		join(folder, "a.js"),
		`export const own = (db, name) => db.collection(name).where("uid", "==", 1);`,
	);
	writeFileSync(
		join(folder, "b.js"),
		`import { own } from "./a.js";
		own(db, "x").limit(1).orderBy("at", late ? "desc" : "asc").count();
		own(db, "x").aggregate({ total: AggregateField.sum("size") });
		query(collection(db, "y"), ...(open ? [where("open", "==", true)] : []), orderBy("name"));
		somewhere.where("a", "==", 1);
		clauses.push(where("b", "==", 1));`,
	);
	const found = sourceQueries([folder]);
	assert.deepEqual(
		new Set(found.queries.map(({ collection, clauses }) => [collection, ...clauses].join(" "))),
		new Set([
			"x uid,==",
			"x uid,== at,desc",
			"x uid,== at,asc",
			"x uid,== size,aggregate",
			"y open,== name,asc",
			"y name,asc",
		]),
	);
	assert.deepEqual(
		found.unread.map((name) => name.split(": ")[1]),
		["somewhere", 'where("b", "==", 1)'],
	);
});

test("translations, JSON strings and bytes are exempt", () => {
	const bulky = {
		restaurants: [...TEXT_FIELDS.restaurant, "translatedFrom", "menuSummary.allergenMasks"],
		sections: [...TEXT_FIELDS.section, "translatedFrom"],
		dishes: [...TEXT_FIELDS.dish, "translatedFrom", "ingredients"],
		dishCards: ["name"],
		publishedMenus: ["json"],
		menuOutlines: ["json"],
		guideIndex: ["json"],
		photos: ["bytes"],
	};
	for (const [collection, fields] of Object.entries(bulky)) {
		for (const field of fields) {
			const override = DEPLOYED.fieldOverrides.find(
				(each) => each.collectionGroup === collection && each.fieldPath === field,
			);
			assert.deepEqual(override?.indexes, [], `${collection}.${field}`);
		}
	}
});
