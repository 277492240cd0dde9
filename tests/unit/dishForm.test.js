import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { declarationOf, fieldsOf, stalesTranslations, valuesOf } from "../../src/utils/dishForm.js";
import { changedParts, theirChanges } from "../../src/utils/dishMerge.js";
import { range } from "../../src/utils/lists.js";
import { aDish, localized, statuses } from "../support/menus.js";

const DISH = aDish({
	sectionId: "starters",
	ingredients: [localized("almendra")],
	allergens: ["nuts"],
});
const BASE = valuesOf(DISH, (cents) => (cents / 100).toFixed(2));
const edited = (changes) => ({ ...BASE, ...changes });

describe("what the dish form sends", () => {
	test("either decimal sign gives the same cents, for the second portion too", () => {
		const sent = fieldsOf(
			edited({ priceCents: "19,90", portion: { kind: "half", priceCents: "19.90" } }),
		);
		assert.deepEqual([sent.priceCents, sent.portion.priceCents], [1990, 1990]);
	});

	test("ingredients still in the input are sent, each once", () => {
		const typedIngredients = "Almendra, leche 3,5%; romesco (ñora, avellana)\r\n sal. ";
		assert.deepEqual(fieldsOf(edited({ typedIngredients })).ingredients, [
			"almendra",
			"leche 3,5%",
			"romesco (ñora, avellana)",
			"sal",
		]);
		assert.throws(() => fieldsOf(edited({ typedIngredients: range(60).join("; ") })), {
			reason: "too-many-ingredients",
		});
	});

	test("only an editor's form sends the speciality", () => {
		const managers = fieldsOf(BASE, false);
		assert.deepEqual(
			Object.keys(fieldsOf(BASE, true)).filter((name) => !(name in managers)),
			["isLocalSpeciality", "localNote"],
		);
	});

	test("it warns of stale translations for new Spanish only, and only where some are done", () => {
		const warns = (changes, dish = DISH) => stalesTranslations(dish, edited(changes));
		assert.equal(warns({ description: "Nuevo." }), true);
		assert.equal(warns({ typedIngredients: "cacahuete" }), true);
		assert.equal(warns({ priceCents: "1", originalName: "Nou", name: `${BASE.name} ` }), false);
		assert.equal(
			warns({ name: "Nuevo" }, { ...DISH, translationStatus: statuses("missing") }),
			false,
		);
	});
});

describe("two people's edits of one dish", () => {
	const sidesOf = (mine, theirs) =>
		Object.fromEntries(
			theirChanges(BASE, edited(mine), edited(theirs)).map(({ part, options }) => [
				part,
				options.map(({ side }) => side),
			]),
		);

	test("need a choice only where both changed a part, and differently", () => {
		assert.deepEqual(
			sidesOf(
				{ originalName: "Meu", name: "Mío", priceCents: "12,5", typedIngredients: "ajo" },
				{ description: "Suyo.", name: "Suyo", priceCents: "12.50", ingredients: ["sal"] },
			),
			{
				name: ["mine", "theirs"],
				description: ["theirs"],
				ingredients: ["both", "mine", "theirs"],
			},
		);
	});

	test("never put one's price with the other's unit", () => {
		assert.deepEqual(sidesOf({ priceCents: "12" }, { priceUnit: "kilo" }), {
			price: ["mine", "theirs"],
		});
	});

	test("ask about an allergen that only the other person removed", () => {
		const [{ options }] = theirChanges(BASE, BASE, edited({ allergens: [], traces: ["nuts"] }));
		assert.deepEqual(
			options.map(({ side, drops }) => [side, drops]),
			[
				["mine", []],
				["theirs", ["nuts"]],
			],
		);
	});

	const codes = fc.subarray(["gluten", "milk", "nuts"]);
	const version = fc
		.record({
			name: fc.constantFrom("Uno", "Dos", "Tres"),
			priceCents: fc.constantFrom("9,5", "9.50", "12"),
			ingredients: fc.shuffledSubarray(["ajo", "sal"]),
			allergens: codes,
			traces: codes,
			noListedAllergens: fc.boolean(),
		})
		.map((fields) => edited({ ...fields, ...declarationOf(fields) }));
	const always = (holds) =>
		fc.assert(fc.property(version, version, version, holds), { seed: 5, numRuns: 500 });

	test("never drop an allergen of mine without a choice that names it", () =>
		always((base, mine, theirs) => {
			const { options = [] } =
				theirChanges(base, mine, theirs).find(({ part }) => part === "allergens") ?? {};
			for (const { fields, drops } of options) {
				const lost = [
					...mine.allergens,
					...mine.traces.filter((code) => !fields.traces.includes(code)),
				].filter((code) => !fields.allergens.includes(code));
				assert.ok(lost.every((code) => drops.includes(code)));
				assert.ok(options.some((option) => option.drops.length === 0));
			}
		}));

	test("keep every part that only one of them changed", () =>
		always((base, mine, theirs) => {
			const taken = theirChanges(base, mine, theirs).map(({ options }) => options.at(-1).fields);
			const merged = Object.assign({ ...mine }, ...taken);
			const theirParts = changedParts(base, theirs);
			assert.ok(changedParts(merged, mine).every((part) => theirParts.includes(part)));
			assert.ok(changedParts(merged, theirs).every((part) => !theirParts.includes(part)));
		}));
});
