import assert from "node:assert/strict";
import { test } from "node:test";
import { ALLERGENS, LANGUAGES } from "../../functions/domain/codes.js";
import { isTooLarge } from "../../functions/menus/menuSize.js";
import { aMenu, localized } from "../support/menus.js";

const withStatus = (menu, status) => ({ ...menu, restaurant: { ...menu.restaurant, status } });
const published = (count, dish) => withStatus(aMenu(Array(count).fill(dish)), "published");
const firstOf = (menu, count) => ({ ...menu, dishes: menu.dishes.slice(0, count) });

// Five long words in each language give a card 350 index entries.
const name = Object.fromEntries(
	LANGUAGES.map((code) => [code, [..."abcde"].map((word) => `${word}${code}`.repeat(4)).join(" ")]),
);
const wordy = published(240, { name });

test("400 dishes with ordinary names can be published, and deleted with their section", () => {
	const menu = published(400, {
		name: localized("Arroz caldoso de bogavante con almejas y alioli"),
	});
	assert.equal(isTooLarge(withStatus(menu, "draft"), menu), false);
	assert.equal(isTooLarge(menu, firstOf(menu, 1)), false);
});

test("a published menu cannot grow, dish by dish, past what one commit can take away", () => {
	assert.equal(isTooLarge(firstOf(wordy, 99), firstOf(wordy, 100)), false);
	assert.equal(isTooLarge(firstOf(wordy, 239), wordy), true);
});

test("deleted dishes and their cards count towards the commit", () => {
	assert.equal(isTooLarge(wordy, firstOf(wordy, 1)), true);
});

test("a menu already past the limit can shrink, declare allergens and be unpublished", () => {
	const declared = { ...wordy.dishes[0], allergens: ALLERGENS, noListedAllergens: false };
	for (const after of [
		firstOf(wordy, 239),
		{ ...wordy, dishes: wordy.dishes.with(0, declared) },
		withStatus(wordy, "unpublished"),
	])
		assert.equal(isTooLarge(wordy, after), false);
});
