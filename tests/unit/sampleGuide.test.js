import assert from "node:assert/strict";
import { describe, test } from "node:test";
import sharp from "sharp";
import {
	DISH_ENTRIES as dishEntries,
	DISHES as dishes,
	INGREDIENTS as ingredients,
	RESTAURANTS as restaurants,
	SECTIONS as sections,
} from "../../dev/sample/content.js";
import { hasEmoji } from "../../dev/sample/pictures/emoji.js";
import { drawDish, drawVenue } from "../../dev/sample/pictures/index.js";
import { RECIPES } from "../../dev/sample/pictures/recipes/index.js";
import * as codes from "../../functions/domain/codes.js";

const published = restaurants.filter(({ status }) => status === "published");

const TELL_TALES = {
	gluten: /trigo|^pan\b|^pasta|bulgur|salsa de soja/i,
	crustaceans: /gambas|bogavante|cangrejo|marisco/i,
	eggs: /huevo|mayonesa|alioli/i,
	fish: /pescado|atún|salmón|sardinas|boquerones|rape|dashi/i,
	soy: /soja|tofu|miso|gochujang/i,
	milk: /leche|queso|mantequilla|nata|yogur|helado|mozzarella|mascarpone|ricota|paneer/i,
	nuts: /almendras|avellanas|nueces|pistachos|anacardos/i,
	celery: /caldo/i,
	mustard: /mostaza/i,
	sesame: /sésamo|tahina/i,
	sulphites: /vino|vinagre|sidra/i,
	molluscs: /pulpo|sepia|calamar|mejillones|almejas|ostras|vieiras/i,
};

const assertTranslated = (text, label, languages = codes.LANGUAGES) => {
	assert.deepEqual(Object.keys(text).sort(), [...languages].sort(), label);
	for (const language of languages) assert.ok(text[language].trim(), `${label}: ${language}`);
	assert.match(text.ru, /\p{Script=Cyrillic}/u, label);
	assert.match(text.ko, /\p{Script=Hangul}/u, label);
};
const assertAmong = (values, known, label) =>
	assert.deepEqual(
		values.filter((value) => !known.includes(value)),
		[],
		label,
	);
const assertDistinct = (values) => assert.deepEqual([...new Set(values)], values);

describe("sample dishes", () => {
	test("there are about a hundred, with notes on the local specialities", () => {
		assertDistinct(dishEntries.map(([slug]) => slug));
		assert.ok(dishEntries.length >= 100);
		assert.ok(dishEntries.filter(([, dish]) => dish.localNote).length >= 15);
	});

	test("every text is in seven languages", () => {
		for (const [course, title] of Object.entries(sections)) assertTranslated(title, course);
		for (const [spanish, text] of Object.entries(ingredients)) {
			assertTranslated(text, spanish, codes.TARGET_LANGUAGES);
		}
		for (const [slug, dish] of dishEntries) {
			assertTranslated(dish.name, slug);
			assertTranslated(dish.description, slug);
			if (dish.localNote) assertTranslated(dish.localNote, slug);
			assert.ok(dish.originalName && dish.ingredients.length > 0, slug);
			assertAmong(dish.ingredients, Object.keys(ingredients), slug);
		}
	});

	test("codes are known and a smaller portion costs less", () => {
		for (const [slug, dish] of dishEntries) {
			const declared = [...dish.allergens, ...(dish.traces ?? [])];
			assertAmong(declared, codes.ALLERGENS, slug);
			assertDistinct(declared);
			assertAmong([dish.course], Object.keys(sections), slug);
			assertAmong([dish.priceUnit ?? "dish"], codes.PRICE_UNITS, slug);
			assert.ok(Number.isInteger(dish.priceCents) && dish.priceCents > 0, slug);
			if (!dish.portion) continue;
			assertAmong([dish.portion.kind], codes.PORTIONS, slug);
			assert.ok(dish.portion.priceCents < dish.priceCents, slug);
		}
	});

	test("a tell-tale ingredient implies its allergen", () => {
		for (const [slug, dish] of dishEntries) {
			const implied = Object.keys(TELL_TALES).filter((allergen) =>
				dish.ingredients.some((name) => TELL_TALES[allergen].test(name)),
			);
			assertAmong(implied, dish.allergens, `${slug} must declare ${implied}`);
		}
	});

	test("pine nuts are an ingredient but not one of the 14 allergens", () => {
		const spinach = dishes["espinacs-a-la-catalana"];
		assert.ok(spinach.ingredients.includes("Piñones"));
		assert.ok(!spinach.allergens.includes("nuts"));
	});

	test("names hold the words that visitors search for", () => {
		assert.match(dishes.fideua.originalName, /Fideuà/);
		for (const [slug, dish] of dishEntries) {
			if (slug.startsWith("paella")) assert.match(dish.name.ru, /паэлья/);
			if (dish.ingredients.includes("Pulpo")) assert.match(dish.name.ko, /문어/);
		}
	});
});

describe("sample restaurants", () => {
	test("there are 26 different ones, and only the last is a draft", () => {
		assert.equal(restaurants.length, 26);
		assert.equal(published.length, 25);
		assert.equal(restaurants.at(-1).status, "draft");
		for (const field of ["id", "name", "phone"]) {
			assertDistinct(restaurants.map((restaurant) => restaurant[field]));
		}
		assertDistinct(restaurants.map(({ lat, lng }) => `${lat},${lng}`));
	});

	test("each has a valid profile and opening hours", () => {
		for (const { id, week, ...profile } of restaurants) {
			assertTranslated(profile.description, id);
			assertAmong(profile.cuisines, codes.CUISINES, id);
			assertAmong(profile.moods, codes.MOODS, id);
			assertAmong(profile.collections, codes.COLLECTIONS, id);
			assert.match(profile.phone, /^\+349300000\d\d$/);
			assert.ok(profile.covers >= 4 && profile.covers <= 20, id);
			const days = week.flatMap(({ weekdays }) => weekdays);
			assertDistinct(days);
			assertAmong(days, [0, 1, 2, 3, 4, 5, 6], id);
			for (const time of week.flatMap(({ shifts }) => shifts.flat())) {
				assert.match(time, /^([01]\d|2[0-3]):[0-5]\d$/);
			}
		}
	});

	test("each menu has 12 to 30 known dishes and every course", () => {
		for (const { id, dishes: slugs } of restaurants) {
			assert.ok(slugs.length >= 12 && slugs.length <= 30, id);
			assertDistinct(slugs);
			assertAmong(slugs, Object.keys(dishes), id);
			assertAmong(
				Object.keys(sections),
				slugs.map((slug) => dishes[slug].course),
				id,
			);
		}
	});

	test("every mood, price level and collection has results", () => {
		const having = (field, code) => published.filter((place) => place[field].includes(code));
		const levels = (places) => places.map(({ priceLevel }) => priceLevel);
		assertAmong(
			codes.MOODS,
			published.flatMap(({ moods }) => moods),
			"moods",
		);
		assertAmong(codes.PRICE_LEVELS, levels(published), "price levels");
		assertAmong([1, 4], levels(having("cuisines", "japanese")), "Japanese price levels");
		assert.ok(having("collections", "locals").length >= 8);
		assert.ok(having("collections", "fine_dining").length >= 5);
		assert.equal(having("name", "Jamón").length, 1);
	});

	test("five or more are within 1.5 km of the old town, the Eixample and Gràcia", () => {
		const centres = {
			gotic: [41.38129, 2.17731],
			eixample: [41.39389, 2.1682],
			gracia: [41.40311, 2.15688],
		};
		for (const [name, [lat, lng]] of Object.entries(centres)) {
			const kilometres = (place) => Math.hypot((place.lat - lat) * 111.2, (place.lng - lng) * 83.5);
			assert.ok(published.filter((place) => kilometres(place) <= 1.5).length >= 5, name);
		}
	});

	test("the first opens every day and has several dishes with milk", () => {
		const [first] = restaurants;
		assert.equal(first.week.flatMap(({ weekdays }) => weekdays).length, 7);
		assert.ok(first.dishes.filter((slug) => dishes[slug].allergens.includes("milk")).length >= 3);
	});
});

describe("sample pictures", () => {
	test("every icon exists and every recipe belongs to a dish", async () => {
		assertAmong(Object.keys(RECIPES), Object.keys(dishes), "recipes");
		for (const [slug, { art }] of dishEntries) {
			assert.ok(art.length >= 1 && art.length <= 4, slug);
			for (const name of art) assert.ok(await hasEmoji(name), `${slug}: ${name}`);
		}
	});

	test("a dish is the same 960x720 JPEG each time", async () => {
		const picture = await drawDish("fideua", dishes.fideua.art);
		const { format, width, height } = await sharp(picture).metadata();
		assert.deepEqual([format, width, height], ["jpeg", 960, 720]);
		assert.ok(picture.equals(await drawDish("fideua", dishes.fideua.art)));
	});

	test("a restaurant's three views differ", async () => {
		const views = await Promise.all([0, 1, 2].map((index) => drawVenue("any", index, ["pizza"])));
		assert.equal(new Set(views.map((view) => view.toString("base64"))).size, 3);
	});
});
