import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { statusOf, withSpanish, withTranslation } from "../../functions/domain/translation.js";
import {
	changedWords,
	entriesOf,
	spanishChanges,
	tasksOf,
	withStoredSpanish,
	withStoredTargets,
} from "../../src/utils/translationQueue.js";
import { aDish, aMenu, localized, statuses } from "../support/menus.js";

const storedOf = (item) =>
	entriesOf({ kind: "dish", item, language: "fr", status: statusOf("dish", item, "fr") });

const typedOver = (entries) =>
	entries.map((entry) => ({ ...entry, target: `typed ${entry.source}`, typed: true }));

const ROMESCO = aDish({
	name: localized("Romesco"),
	description: localized("Con almendra."),
	ingredients: [localized("ajo"), localized("almendra")],
});

test("progress counts dishes and titles, and a description only once there is one", () => {
	const menu = aMenu([{}, { translationStatus: statuses("stale") }], { es: "Postres" });
	const seen = () => tasksOf(menu, "fr").map(({ kind, status }) => `${kind} ${status}`);
	assert.deepEqual(seen(), ["section missing", "dish done", "dish stale"]);
	menu.restaurant.description = { es: "De barrio." };
	assert.equal(seen()[0], "restaurant missing");
});

test("changed words are marked whole, accents and all", () => {
	const runs = changedWords({ translatedFrom: "Con jamón y ñora.", source: "Con limón y ñora." });
	const marked = ({ value, added, removed }) =>
		(added && `+${value}`) || (removed && `-${value}`) || value;
	assert.equal(runs.map(marked).join(""), "Con -jamón +limón y ñora.");
});

test("new Spanish keeps typed text, but never moves an ingredient's to another", () => {
	const entries = typedOver(storedOf(ROMESCO));
	const stored = storedOf(
		withSpanish("dish", ROMESCO, {
			description: "Con cacahuete.",
			ingredients: ["cacahuete", "ajo"],
		}),
	);
	assert.deepEqual(
		spanishChanges(entries, stored).map(({ translatedFrom, source }) => [translatedFrom, source]),
		[
			["almendra", ""],
			["Con almendra.", "Con cacahuete."],
			["", "cacahuete"],
		],
	);
	assert.deepEqual(
		withStoredSpanish(entries, stored).map((each) => [
			each.source,
			each.target,
			each.translatedFrom,
		]),
		[
			["Romesco", "typed Romesco", null],
			["Con cacahuete.", "typed Con almendra.", "Con almendra."],
			["cacahuete", "", ""],
			["ajo", "typed ajo", null],
		],
	);
});

test("a colleague's translation reaches only the fields that were not typed in", () => {
	const [name, ...others] = storedOf(ROMESCO);
	const theirs = storedOf(ROMESCO).map((entry) => ({ ...entry, target: "theirs" }));
	assert.deepEqual(
		withStoredTargets([...typedOver([name]), ...others], theirs).map(({ target }) => target),
		["typed Romesco", "theirs", "theirs", "theirs"],
	);
});

test("a form that shows no change can be marked done, and taking the changes always gets there", () => {
	const edits = fc.record(
		{
			name: fc.constantFrom("Romesco", "Salsa"),
			description: fc.constantFrom("Con almendra.", "Con nuez.", ""),
			localNote: fc.constantFrom("", "De Tarragona."),
			ingredients: fc.shuffledSubarray(["ajo", "almendra", "nuez"]),
		},
		{ requiredKeys: [] },
	);
	fc.assert(
		fc.property(edits, (edit) => {
			const entries = typedOver(storedOf(ROMESCO));
			const dish = withSpanish("dish", { ...ROMESCO, translationStatus: statuses("stale") }, edit);
			const stored = storedOf(dish);
			const isDoneBy = (sent) =>
				withTranslation("dish", dish, "fr", sent).translationStatus.fr === "done";

			assert.ok(isDoneBy(entries) || spanishChanges(entries, stored).length > 0);
			const taken = withStoredSpanish(entries, stored);
			assert.deepEqual(spanishChanges(taken, stored), []);
			assert.ok(isDoneBy(typedOver(taken)));
		}),
		{ seed: 5 },
	);
});
