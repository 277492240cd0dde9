import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { ALLERGENS, CUISINES, LANGUAGES, PRICE_LEVELS } from "../../functions/domain/codes.js";
import { LIMITS } from "../../functions/domain/limits.js";

// Rules cannot import, so they repeat these values.
const rules = readFileSync(new URL("../../firestore.rules", import.meta.url), "utf8");

for (const [precedingText, expected] of [
	["user.language in ", LANGUAGES],
	["isSetOf(user.allergens, ", ALLERGENS],
	["isSetOf(restaurant.cuisines, ", CUISINES],
	["restaurant.priceLevel in ", PRICE_LEVELS],
	["isText(user.displayName, ", LIMITS.nameLength],
	["isText(restaurant.name, ", LIMITS.nameLength],
	["isText(restaurant.address, ", LIMITS.titleLength],
	["slot.covers <= ", LIMITS.covers],
]) {
	test(`the rules' "${precedingText}…" equals the domain's`, () => {
		const [literal] = rules.split(precedingText)[1].match(/^(\[[^\]]*\]|\d+)/);
		assert.deepEqual(JSON.parse(literal), expected);
	});
}
