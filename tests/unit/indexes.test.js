import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { TARGET_LANGUAGES } from "../../functions/domain/codes.js";
import { whereClausesOf } from "../../functions/domain/finder.js";
import { TEXT_FIELDS } from "../../functions/domain/translation.js";
import { sourceQueries } from "../support/sourceQueries.js";

// The emulator answers any query, while real Firestore refuses one that no index serves.
const { indexes, fieldOverrides } = JSON.parse(
	readFileSync(new URL("../../firestore.indexes.json", import.meta.url)),
);

// These three are put together at run time, so the source does not show all their clauses.
const FINDER = [{}, { cuisines: ["tapas"] }, { mood: "cosy" }, { collection: "locals" }].flatMap(
	(filter) =>
		[2, 4].map((maxPrice) => ({
			file: "src/services/guide.js",
			collection: "restaurants",
			clauses: [
				...whereClausesOf({ minPrice: 1, maxPrice, cuisines: [], ...filter }),
				["name", "asc"],
			],
		})),
);

const INBOX = [[], [["status", "=="]]].flatMap((status) =>
	["asc", "desc"].map((direction) => ({
		file: "src/services/manage.js",
		collection: "bookings",
		clauses: [["restaurantId", "=="], ...status, ["slotTime", ">="], ["slotTime", direction]],
	})),
);

const QUEUE = TARGET_LANGUAGES.map((language) => ({
	file: "src/services/editorial.js",
	collection: "restaurants",
	clauses: [">", "desc"].map((mode) => [`menuSummary.untranslated.${language}`, mode]),
}));

const LISTED = [...FINDER, ...INBOX, ...QUEUE];
const FOUND = ["functions", "src/services"].flatMap(sourceQueries);
const isLegible = ({ clauses }) => clauses.every(([field]) => field);
const QUERIES = [...LISTED, ...FOUND.filter(isLegible)];

const FILTERS = {
	"==": "ASCENDING",
	in: "ASCENDING",
	"array-contains": "CONTAINS",
	"array-contains-any": "CONTAINS",
};
const ORDERS = { asc: "ASCENDING", desc: "DESCENDING" };

/** An index lists a query's equalities in any order, then its orderings, then its other ranges. */
const needsOf = ({ clauses }) => {
	const entries = (kinds) =>
		clauses.filter(([, mode]) => kinds[mode]).map(([field, mode]) => `${field} ${kinds[mode]}`);
	const isOrdered = (name) => clauses.some(([field, mode]) => field === name && ORDERS[mode]);
	const ranges = clauses.filter(([field, mode]) => !FILTERS[mode] && !isOrdered(field));
	return {
		filters: entries(FILTERS),
		order: [...entries(ORDERS), ...new Set(ranges.map(([field]) => `${field} ASCENDING`).sort())],
	};
};

const isOn = ({ collectionGroup }, { collection = collectionGroup }) =>
	collection === collectionGroup;

const serves = (index, query) => {
	const { filters, order } = needsOf(query);
	const head = index.fields.map(
		(field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
	);
	const tail = head.splice(-order.length);
	return (
		isOn(index, query) &&
		tail.join() === order.join() &&
		filters.every((filter) => head.includes(filter)) &&
		(query.partial || filters.length === head.length)
	);
};

const COMPOUND = QUERIES.filter((query) => {
	const { filters, order } = needsOf(query);
	return order.length > 0 && filters.length + order.length > 1;
});

test("every compound query has its index", () => {
	assert.deepEqual(
		COMPOUND.filter((query) => !indexes.some((index) => serves(index, query))),
		[],
	);
});

test("a file that computes a field's name has its queries listed here", () => {
	const isListed = (query) => LISTED.some(({ file }) => file === query.file);
	assert.deepEqual(
		FOUND.filter((query) => !isLegible(query) && !isListed(query)),
		[],
	);
});

test("every index has its query", () => {
	assert.deepEqual(
		indexes.filter((index) => !COMPOUND.some((query) => serves(index, query))),
		[],
	);
});

test("no query names a field that is exempt from indexing", () => {
	const names = (query, override) =>
		isOn(override, query) &&
		query.clauses.some(([field]) => `${field}.`.startsWith(`${override.fieldPath}.`));
	assert.deepEqual(
		QUERIES.filter((query) => fieldOverrides.some((override) => names(query, override))),
		[],
	);
});

test("translations, JSON strings and bytes are exempt", () => {
	const bulky = {
		restaurants: [...TEXT_FIELDS.restaurant, "translatedFrom", "menuSummary.allergenMasks"],
		sections: [...TEXT_FIELDS.section, "translatedFrom"],
		dishes: [...TEXT_FIELDS.dish, "translatedFrom", "ingredients"],
		dishCards: ["name"],
		publishedMenus: ["json"],
		guideIndex: ["json"],
		photos: ["bytes"],
	};
	for (const [collection, fields] of Object.entries(bulky)) {
		for (const field of fields) {
			const override = fieldOverrides.find(
				(each) => isOn(each, { collection }) && each.fieldPath === field,
			);
			assert.deepEqual(override?.indexes, [], `${collection}.${field}`);
		}
	}
});
