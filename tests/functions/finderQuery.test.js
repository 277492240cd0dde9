import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { COLLECTIONS, CUISINES, MOODS, PRICE_LEVELS } from "../../functions/domain/codes.js";
import {
	createCatalogue,
	findRestaurants,
	NO_FILTERS,
	whereClausesOf,
} from "../../functions/domain/finder.js";
import { cardOf, unpackCards } from "../../functions/domain/guideIndex.js";
import { toRecord } from "../../functions/domain/records.js";
import { rebuildIndex } from "../../functions/guide/rebuild.js";
import { addRestaurant } from "../support/fixtures.js";
import { createTestContext } from "../support/server.js";

const level = fc.constantFrom(...PRICE_LEVELS);

const restaurant = fc.record({
	status: fc.constantFrom("published", "published", "published", "draft", "unpublished"),
	priceLevel: level,
	cuisines: fc.subarray(CUISINES, { minLength: 1, maxLength: 4 }),
	moods: fc.subarray(MOODS),
	collections: fc.subarray(COLLECTIONS),
});

const anyFilters = fc
	.record({
		levels: fc.tuple(level, level),
		cuisines: fc.oneof(fc.constant([]), fc.subarray(CUISINES)),
		mood: fc.constantFrom(null, null, ...MOODS),
		collection: fc.constantFrom(null, null, null, ...COLLECTIONS),
	})
	.map(({ levels, ...filters }) => ({
		...NO_FILTERS,
		...filters,
		minPrice: Math.min(...levels),
		maxPrice: Math.max(...levels),
	}));

test("the where query and the index give the same list for any filters", async () => {
	const context = createTestContext();
	const { db } = context;
	await Promise.all(
		fc.sample(restaurant, { seed: 7, numRuns: 80 }).map((fields) => addRestaurant(context, fields)),
	);
	await rebuildIndex(context);
	const indexed = (await db.collection("guideIndex").get()).docs.flatMap((doc) =>
		unpackCards(doc.get("json") ?? "[]"),
	);

	let listed = 0;
	await fc.assert(
		fc.asyncProperty(anyFilters, async (filters) => {
			const clauses = whereClausesOf(filters);
			assert.ok(
				clauses.reduce((count, [, , value]) => count * [value].flat().length, 1) <= 30,
				"Firestore allows 30 disjunctions",
			);
			const { docs } = await clauses
				.reduce((query, clause) => query.where(...clause), db.collection("restaurants"))
				.get();
			const [fromQuery, fromIndex] = [docs.map(toRecord).map(cardOf), indexed].map((cards) =>
				findRestaurants(createCatalogue(cards), filters),
			);
			assert.deepEqual(fromQuery, fromIndex);
			listed += fromIndex.results.length;
		}),
		{ seed: 7, numRuns: 60 },
	);
	assert.ok(listed > 200, "the filters found too little to compare");
});
