import assert from "node:assert/strict";
import { test } from "node:test";
import { STOPS } from "../e2e/tour/stops.js";
import { scanSource } from "../support/scanSource.js";

test("the screen tour stops at every route", () => {
	// The language picker comes before the navigator.
	const routes = new Set(["Welcome"]);
	scanSource("src/navigation/routes", /Screen/, () => ({
		"Property Property[key.name=/^[A-Z]/]": ({ key }) => routes.add(key.name),
	}));
	const toured = new Set(STOPS.map(({ name }) => name.split("/")[0]));
	assert.deepEqual([...toured].sort(), [...routes].sort());
});
