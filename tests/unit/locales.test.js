import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import { describe, test } from "node:test";
import { BOOKING_STATUSES } from "../../functions/domain/bookingStatus.js";
import * as codes from "../../functions/domain/codes.js";
import { LIMITS } from "../../functions/domain/limits.js";
import { sourceKeys, sourceReasons } from "../support/sourceTexts.js";

const LOCALES = new URL("../../src/locales/", import.meta.url);
const PLURAL = /_(zero|one|two|few|many|other)$/;

const NAMESPACES = readdirSync(new URL("en", LOCALES))
	.filter((file) => file.endsWith(".json"))
	.map((file) => basename(file, ".json"));

const flatten = (texts, prefix = "") =>
	Object.entries(texts).flatMap(([key, value]) =>
		typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
	);

const textsOf = (language, namespace) =>
	new Map(flatten(JSON.parse(readFileSync(new URL(`${language}/${namespace}.json`, LOCALES)))));

const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

/** Every English key as "namespace:key", a plural once and without its ending. */
const KEYS = new Set(
	NAMESPACES.flatMap((namespace) =>
		[...textsOf("en", namespace).keys()].map((key) => `${namespace}:${key.replace(PLURAL, "")}`),
	),
);

const absentFrom = (known, keys) => [...keys].filter((key) => !known.has(key));

for (const namespace of NAMESPACES) {
	describe(`the ${namespace} texts`, () => {
		const english = textsOf("en", namespace);
		const all = codes.LANGUAGES.flatMap((language) =>
			[...textsOf(language, namespace)].map(([key, text]) => ({
				id: `${language} ${key}`,
				key,
				text,
			})),
		);
		const idsOf = (texts) => texts.map(({ id }) => id);
		const assertNone = (isFaulty) => assert.deepEqual(idsOf(all.filter(isFaulty)), []);

		test("have English's keys in every language, in each of its plural forms", () => {
			const expected = new Set(
				codes.LANGUAGES.flatMap((language) => {
					const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
					return [...english.keys()].flatMap((key) =>
						pluralCategories.map((form) => `${language} ${key.replace(PLURAL, `_${form}`)}`),
					);
				}),
			);
			const found = new Set(idsOf(all));
			assert.deepEqual(
				{ missing: absentFrom(found, expected), extra: absentFrom(expected, found) },
				{ missing: [], extra: [] },
			);
		});

		test("are never empty", () => {
			assert.notEqual(english.size, 0);
			assertNone(({ text }) => text.trim() === "");
		});

		test("have English's placeholders", () => {
			assertNone(({ key, text }) => {
				// Russian's "one" is also 21 and French's also 0, so only English's may drop the count.
				const model = english.get(key.replace(PLURAL, "_other"));
				if (!model || text === english.get(key)) return false;
				return placeholdersOf(text).join() !== placeholdersOf(model).join();
			});
		});

		test("quote only limits that exist", () => {
			assertNone(({ text }) =>
				[...text.matchAll(/{{limits\.(\w+)/g)].some(([, name]) => !(name in LIMITS)),
			);
		});
	});
}

test("every key that the app asks for exists", () => {
	const exists = ({ key, partial, namespaces }) => {
		const [name, prefix] = key.split(":").reverse();
		return [...(prefix ? [prefix] : namespaces), "common"]
			.map((namespace) => `${namespace}:${name}`)
			.some((id) => (partial ? [...KEYS].some((known) => known.startsWith(id)) : KEYS.has(id)));
	};
	const asked = sourceKeys();
	assert.ok(asked.some(({ key }) => key === "welcome.continue"));
	assert.deepEqual(
		asked.filter((each) => !exists(each)).map(({ file, key }) => `${key} in ${file}`),
		[],
	);
});

test("every code and booking status has its label", () => {
	const labelled = {
		"common:languages": codes.LANGUAGES,
		"common:allergens": codes.ALLERGENS,
		"common:allergensInText": codes.ALLERGENS,
		"guide:afterWithout": codes.ALLERGENS,
		"common:moods": codes.MOODS,
		"common:collections": codes.COLLECTIONS,
		"common:cuisines": codes.CUISINES,
		"common:portions": codes.PORTIONS,
		"common:priceUnits": codes.PRICE_UNITS,
		"common:bookingStatus": BOOKING_STATUSES,
	};
	const labels = Object.entries(labelled).flatMap(([group, list]) =>
		list.map((code) => `${group}.${code}`),
	);
	assert.deepEqual(absentFrom(KEYS, labels), []);
});

test("no language gives two allergens the same name", () => {
	for (const language of codes.LANGUAGES) {
		const texts = textsOf(language, "common");
		const names = new Set(codes.ALLERGENS.map((code) => texts.get(`allergens.${code}`)));
		assert.equal(names.size, codes.ALLERGENS.length, language);
	}
});

describe("refusal reasons", () => {
	const raised = sourceReasons();
	const translated = [...KEYS].flatMap((key) => /^\w+:reasons\.(.+)/.exec(key)?.[1] ?? []);

	test("are found in calls, schemas, tables and guards", () => {
		const ofEachKind = ["busy", "no-app", "name-too-long", "dish-needs-photo", "slot-taken"];
		assert.deepEqual(absentFrom(raised, ofEachKind), []);
	});

	test("each have a text", () => {
		const missing = absentFrom(new Set(translated), raised.keys());
		assert.deepEqual(
			missing.map((reason) => `${reason} in ${raised.get(reason)}`),
			[],
		);
	});

	test("are in one namespace only", () => {
		assert.deepEqual(
			translated.filter((reason, at) => translated.indexOf(reason) !== at),
			[],
		);
	});
});
