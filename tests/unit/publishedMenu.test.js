import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { countWithout, isHiddenBy, maskOf } from "../../functions/domain/allergens.js";
import { ALLERGENS } from "../../functions/domain/codes.js";
import { gapsOf, isShown } from "../../functions/domain/completeness.js";
import { dishCardOf, dishKeyOf, dishMatches } from "../../functions/domain/dishSearch.js";
import { cardOf, packCards, unpackCards } from "../../functions/domain/guideIndex.js";
import { menuIn, summaryOf } from "../../functions/domain/publishedMenu.js";
import { withDefaults } from "../../functions/domain/records.js";
import { aDish, aMenu, localized, statuses } from "../support/menus.js";

const read = (fields, language) => menuIn(aMenu([fields]), language)[0].dishes[0];

describe("completeness", () => {
	for (const [fields, gaps, shown] of [
		[{}, [], true],
		[{ allergens: ["milk"] }, [], true],
		[{ translationStatus: { en: "done" } }, [], true],
		[{ translationStatus: { en: "stale" } }, ["english"], true],
		[{ translationStatus: { fr: "done" } }, ["english"], false],
		[{ noListedAllergens: false }, ["allergens"], false],
		[{ noListedAllergens: false, traces: ["nuts"] }, ["allergens"], false],
		[{ photoUrl: "", ingredients: [] }, ["photo", "ingredients"], false],
	]) {
		test(`${JSON.stringify(fields)} lacks [${gaps}] and is ${shown ? "shown" : "hidden"}`, () => {
			assert.deepEqual([gapsOf(aDish(fields)), isShown(aDish(fields))], [gaps, shown]);
			assert.equal(menuIn(aMenu([fields]), "es").length, shown ? 1 : 0);
		});
	}
});

describe("the published menu", () => {
	const patchy = {
		name: { es: "Pulpo", en: "Octopus", fr: "Poulpe" },
		description: { es: "A la brasa.", en: "Grilled.", fr: "" },
		ingredients: [{ es: "pimentón" }],
	};

	test("falls back field by field: the reader's language, English, the original", () => {
		const { name, description, ingredients } = read(patchy, "fr");
		assert.deepEqual([name, description, ingredients], ["Poulpe", "Grilled.", ["pimentón"]]);
		assert.equal(read({ originalName: "Pop", name: {} }, "fr").name, "Pop");
	});

	test("notes stale English to those who read it, and to no one else", () => {
		const translationStatus = statuses("done", { en: "stale", de: "missing" });
		const dish = { description: localized("Brasa.", { de: "" }), translationStatus };
		assert.deepEqual(
			["en", "de", "fr", "es"].filter((language) => read(dish, language).stale),
			["en", "de"],
		);
		assert.deepEqual(dishCardOf(aDish(dish)).staleIn, ["en", "de"]);
	});

	test("gives the longer note only for a local speciality", () => {
		const localNote = localized("De Valls.");
		assert.equal(read({ localNote, isLocalSpeciality: true }, "it").localNote, localNote.it);
		assert.equal(read({ localNote }, "it").localNote, "");
	});

	test("the index's count and the menu's filter agree, on traces too", () => {
		const some = fc.subarray(ALLERGENS, { maxLength: 3 });
		fc.assert(
			fc.property(
				fc.array(fc.record({ allergens: some, traces: some })),
				some,
				(dishes, chosen) => {
					const left = dishes.filter(
						(dish) => ![...dish.allergens, ...dish.traces].some((code) => chosen.includes(code)),
					);
					assert.deepEqual(
						dishes.filter((dish) => !isHiddenBy(dish, chosen)),
						left,
					);
					const { allergenMasks } = summaryOf(aMenu([...dishes, { photoUrl: "" }]));
					assert.equal(countWithout(allergenMasks, chosen), left.length);
				},
			),
			{ seed: 4 },
		);
	});
});

describe("dish search keys", () => {
	const name = {
		es: "Paella de pulpo",
		en: "Octopus paella",
		fr: "Paëlla aux œufs",
		de: "Große Meeresfrüchtepfanne",
		ru: "Паэлья с осьминогом",
		ko: "숯불문어구이 밥",
	};
	const card = dishCardOf(aDish({ originalName: "Fideuà amb col·liflor a l'all", name }));
	const finds = (text) => card.words.includes(dishKeyOf(text)) && dishMatches(card, text);

	test("find a dish by the beginning of any word of any of its names", () => {
		const texts = [
			"fideua",
			"FIDEUÀ",
			"oct",
			"paella de pul",
			"паэлья",
			"oeufs",
			"grosse",
			"colliflor",
			"all",
		];
		const others = ["Meeresfrüchtepfanne", "문어", "문어".normalize("NFD"), "밥", "밥 de"];
		assert.deepEqual(
			[...texts, ...others].filter((text) => !finds(text)),
			[],
		);
	});

	test("need every word to match, and enough letters to mean something", () => {
		assert.deepEqual(["paella negra", "topus", "Meeresfrüchtesalat", "오징어"].filter(finds), []);
		assert.deepEqual(["", "pa", " ?! ", "a la"].map(dishKeyOf), [null, null, null, null]);
	});
});

describe("guide index cards", () => {
	const restaurant = withDefaults("restaurants", {
		id: "one",
		name: 'L\'"Àvia"',
		lat: 41.4,
		lng: 2.15,
		neighbourhood: "el Raval",
		priceLevel: 2,
	});

	test("come back from packing as they were, with or without optional fields", () => {
		const full = {
			...restaurant,
			cuisines: ["catalan"],
			hours: [{ weekday: 0, open: "20:00", close: "01:00" }],
			closures: [{ from: "2027-08-01", to: "2027-08-31" }],
			menuSummary: summaryOf(aMenu([{ allergens: ALLERGENS }])),
		};
		const cards = [restaurant, full].map(cardOf);
		assert.deepEqual(unpackCards(packCards(cards)), cards);
	});

	test("a row that a phone already holds keeps its meaning", () => {
		const row = [
			"one",
			restaurant.name,
			41.4,
			2.15,
			"el Raval",
			2,
			["tapas"],
			["cosy"],
			["locals"],
		];
		assert.deepEqual(unpackCards(JSON.stringify([[...row, "url", ["520:0001:00"], [], [8257]]])), [
			{
				...cardOf(restaurant),
				cuisines: ["tapas"],
				moods: ["cosy"],
				collections: ["locals"],
				photoUrl: "url",
				hours: [{ weekday: 5, open: "20:00", close: "01:00" }],
				allergenMasks: [maskOf(["gluten", "milk", "molluscs"])],
			},
		]);
	});
});
