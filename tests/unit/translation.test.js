import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { menuIn } from "../../functions/domain/publishedMenu.js";
import {
	statusOf,
	unitsOf,
	untranslatedItems,
	withSpanish,
	withTranslation,
} from "../../functions/domain/translation.js";
import { aDish, aMenu, entriesFor, localized, statuses } from "../support/menus.js";

const edit = (dish, ...edits) =>
	edits.reduce((item, spanish) => withSpanish("dish", item, spanish), dish);
const descriptionOf = (dish) =>
	unitsOf("dish", dish, "fr").find(({ field }) => field === "description");

test("new Spanish turns done into stale and leaves missing as it is", () => {
	const dish = aDish({ translationStatus: statuses("done", { ko: "missing" }) });
	for (const spanish of [
		{ name: "Otro" },
		{ description: "Otra" },
		{ localNote: "Nota" },
		{ ingredients: ["sal"] },
	])
		assert.deepEqual(edit(dish, spanish).translationStatus, statuses("stale", { ko: "missing" }));
});

test("the same Spanish, or ingredients reordered or dropped, stales nothing", () => {
	const [sal, ajo, pan] = ["sal", "ajo", "pan"].map((es) => localized(es));
	const dish = aDish({ ingredients: [sal, ajo, pan] });
	const edited = edit(dish, {
		name: dish.name.es,
		localNote: "",
		ingredients: ["pan", "sal", "pan"],
	});
	assert.deepEqual(edited, { ...dish, ingredients: [pan, sal] });
});

test("a reworded ingredient starts with no translation, and the others keep theirs", () => {
	const dish = aDish({ ingredients: [localized("almendra"), localized("sal")] });
	assert.deepEqual(edit(dish, { ingredients: ["cacahuete", "sal"] }).ingredients, [
		{ es: "cacahuete" },
		localized("sal"),
	]);
});

test("the Spanish that a translation was made from is kept as long as that translation", () => {
	const edited = edit(aDish(), { description: "Uno." }, { description: "Dos." });
	assert.equal(descriptionOf(edited).translatedFrom, "Hecho en casa.");
	const renewed = withTranslation("dish", edited, "fr", entriesFor("dish", edited, "fr"));
	assert.equal(descriptionOf(renewed).translatedFrom, null);
	assert.deepEqual(descriptionOf(edit(edited, { description: "" }, { description: "Tres." })), {
		field: "description",
		source: "Tres.",
		target: "",
		translatedFrom: null,
	});
});

test("a translation of earlier Spanish, or of a part, is not done", () => {
	const dish = aDish();
	const edited = edit(dish, { description: "Al horno." });
	for (const entries of [
		entriesFor("dish", dish, "fr"),
		entriesFor("dish", edited, "fr").slice(0, 1),
	]) {
		const translated = withTranslation("dish", edited, "fr", entries);
		assert.deepEqual(
			[statusOf("dish", translated, "fr"), translated.description],
			["stale", edited.description],
		);
	}
});

test("the queue lists what is missing or stale, in menu order", () => {
	const menu = aMenu(
		[
			{ id: "done" },
			{ id: "stale", translationStatus: statuses("done", { fr: "stale" }) },
			{ id: "unmarked", translationStatus: { en: "done" } },
		],
		{ es: "Tapas", en: "Tapas" },
	);
	const queue = (language) => untranslatedItems(menu, language).map(({ item }) => item.id);
	assert.deepEqual(
		[queue("fr"), queue("en"), queue("es")],
		[["section", "stale", "unmarked"], [], []],
	);
});

test("after any edits, no outdated text is done or is read without the note", () => {
	const word = fc.constantFrom("uno", "dos", "tres");
	const spanish = fc.record(
		{
			name: word,
			description: fc.oneof(word, fc.constant("")),
			ingredients: fc.array(word, { maxLength: 3 }),
		},
		{ requiredKeys: [] },
	);
	// A translator may have opened the dish `age` steps ago, and may send only some of its texts.
	const translation = fc.record({
		language: fc.constantFrom("en", "fr"),
		age: fc.nat(2),
		skipped: fc.nat(1),
	});
	fc.assert(
		fc.property(fc.array(fc.oneof(spanish, translation), { minLength: 8 }), (steps) => {
			const blank = aDish({
				name: { es: "uno" },
				description: {},
				ingredients: [],
				translationStatus: {},
			});
			const history = [blank, blank, blank];
			for (const { language, age, skipped, ...texts } of steps) {
				const entries = language && entriesFor("dish", history[age], language).slice(skipped);
				const dish = entries
					? withTranslation("dish", history[0], language, entries)
					: edit(history[0], texts);
				history.unshift(dish);

				const [shown] = menuIn(aMenu([dish]), "fr", () => true)[0].dishes;
				const sourceOf = (text) => text.split(" ")[0];
				assert.deepEqual(
					shown.ingredients.map(sourceOf),
					dish.ingredients.map(({ es }) => es),
				);
				for (const field of ["name", "description"])
					assert.ok(shown.stale || sourceOf(shown[field]) === (dish[field].es ?? ""));
				if (statusOf("dish", dish, "fr") !== "done") continue;
				assert.equal(shown.stale, false);
				for (const { source, target } of unitsOf("dish", dish, "fr"))
					assert.equal(target, `${source} [fr]`);
			}
		}),
		{ seed: 3, numRuns: 400 },
	);
});
