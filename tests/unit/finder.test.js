import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createCatalogue, findRestaurants, NO_FILTERS } from "../../functions/domain/finder.js";
import { createTextIndex } from "../../functions/domain/textIndex.js";

const HERE = { lat: 41.39, lng: 2.17 };

const card = (name, { metres = 0, ...fields } = {}) => ({
	id: name,
	name,
	lat: HERE.lat + metres / 111_195,
	lng: HERE.lng,
	priceLevel: 2,
	cuisines: [],
	moods: [],
	collections: [],
	hours: [],
	closures: [],
	...fields,
});

const find = (cards, filters, options) =>
	findRestaurants(
		createCatalogue(cards, ({ name }) => [name]),
		{ ...NO_FILTERS, ...filters },
		options,
	);
const namesOf = ({ results }) => results.map((result) => result.card.name);

test("a restaurant passes every filter, with both ends of the price range and any of the cuisines", () => {
	const fitting = { cuisines: ["tapas"], moods: ["cosy"] };
	const cards = [
		...[1, 2, 3, 4].map((priceLevel) => card(`level ${priceLevel}`, { ...fitting, priceLevel })),
		card("other cuisine", { ...fitting, cuisines: ["thai"] }),
		card("other mood", { ...fitting, moods: ["lively"] }),
		card("second cuisine", { ...fitting, cuisines: ["japanese"] }),
	];
	assert.deepEqual(
		namesOf(
			find(cards, { minPrice: 2, maxPrice: 3, cuisines: ["tapas", "japanese"], mood: "cosy" }),
		),
		["level 2", "level 3", "second cuisine"],
	);
});

test("relevance is matched cuisines, then distance, then name", () => {
	const cards = [
		card("Zeta", { cuisines: ["tapas", "catalan"], metres: 900 }),
		card("Bar", { cuisines: ["tapas"], metres: 500 }),
		card("Àtic", { cuisines: ["tapas"], metres: 500 }),
		card("celler", { cuisines: ["catalan"], metres: 100 }),
	];
	const filters = { cuisines: ["tapas", "catalan"] };
	assert.deepEqual(namesOf(find(cards, filters)), ["Zeta", "Àtic", "Bar", "celler"]);
	assert.deepEqual(namesOf(find(cards, filters, { origin: HERE })), [
		"Zeta",
		"celler",
		"Àtic",
		"Bar",
	]);
	assert.deepEqual(namesOf(find(cards, filters, { origin: HERE, sort: "distance" })), [
		"celler",
		"Àtic",
		"Bar",
		"Zeta",
	]);
});

test("near me is 1.5 km, and 3 km where that gives fewer than five", () => {
	const near = (distances) => {
		const found = find(
			distances.map((metres) => card(String(metres), { metres })),
			{ near: true },
			{ origin: HERE },
		);
		return [found.radius, namesOf(found).map(Number)];
	};
	assert.deepEqual(near([100, 200, 300, 400, 1499, 1501]), [1500, [100, 200, 300, 400, 1499]]);
	assert.deepEqual(near([100, 200, 300, 1499, 2999, 3001]), [3000, [100, 200, 300, 1499, 2999]]);
});

test("open now counts Friday's late shift on Saturday morning, but not during a closure", () => {
	const hours = [{ weekday: 5, open: "20:00", close: "01:00" }];
	const cards = [
		card("late", { hours }),
		card("away", { hours, closures: [{ from: "2027-05-14", to: "2027-05-14" }] }),
	];
	const openAt = (time) => namesOf(find(cards, { openNow: true }, { now: Date.parse(time) }));
	assert.deepEqual(openAt("2027-05-14T22:59:00Z"), ["late"]);
	assert.deepEqual(openAt("2027-05-14T23:00:00Z"), []);
});

test("text ignores case, accents and punctuation, and a typo counts only where nothing else matches", () => {
	const search = createTextIndex(
		["Jamón Jamón", "L'Olivé", "Paral·lel", "Casa Paella", "Cosa Nostra", "Palacio", "Weißes Haus"],
		(name) => [name],
		["restaurant"],
	);
	const cases = {
		jamon: "Jamón Jamón",
		" OLIVE ": "L'Olivé",
		lolive: "L'Olivé",
		"l’olive": "L'Olivé",
		parallel: "Paral·lel",
		paela: "Casa Paella",
		"pae cas": "Casa Paella",
		casa: "Casa Paella",
		"restaurant nostra": "Cosa Nostra",
		weisses: "Weißes Haus",
	};
	for (const [text, name] of Object.entries(cases)) assert.deepEqual(search(text), [name], text);
	for (const text of ["pxxlla", "paella jamon", "cxs"]) assert.deepEqual(search(text), [], text);
});

test("any one typo in a word of five letters or more still finds it", () => {
	const typos = [
		(word, at, letter) => word.slice(0, at) + letter + word.slice(at + 1),
		(word, at, letter) => word.slice(0, at) + letter + word.slice(at),
		(word, at) => word.slice(0, at) + word.slice(at + 1),
		(word, at) => word.slice(0, at) + word.charAt(at + 1) + word[at] + word.slice(at + 2),
	];
	fc.assert(
		fc.property(
			fc.stringMatching(/^[a-z]{5,12}$/),
			fc.nat(),
			fc.stringMatching(/^[a-z]$/),
			fc.constantFrom(...typos),
			(word, at, letter, typo) => {
				assert.deepEqual(
					createTextIndex([word], (name) => [name])(typo(word, at % word.length, letter)),
					[word],
				);
			},
		),
		{ seed: 3, numRuns: 1000 },
	);
});

test("a filler loses no result, also where some name holds it", () => {
	const search = createTextIndex(["Restaurant Kai sushi", "Umi sushi"], (name) => [name], [
		"restaurant",
	]);
	assert.equal(search("sushi restaurant").length, 2);
});

test("a Korean word is found inside a compound", () => {
	assert.deepEqual(createTextIndex(["오징어튀김", "감자 구이"], (name) => [name])("튀김"), [
		"오징어튀김",
	]);
});
