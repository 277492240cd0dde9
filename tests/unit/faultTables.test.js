import assert from "node:assert/strict";
import { basename } from "node:path";
import test from "node:test";
import { nameOf, scanSource } from "../support/scanSource.js";

const SUBMITS = /^use(\w*Form|Formik|Action|Mutation|FileImport|RestaurantFields)$/;

/** Forms and buttons that send nothing to the server, and the two hooks that all the rest share. */
const STAY_ON_THE_PHONE = [
	"AccountSection",
	"ContactCard",
	"InboxCard",
	"PhotoButtons",
	"PlaceModal",
	"PrivacyScreen",
	"ShiftsModal",
	"SlotsModal",
	"useNearMe",
	"useAction",
	"useForm",
];

/** Functions that the app calls by itself, to load or to tidy up. */
const SENT_UNASKED = /^(get|find|list)|^(createProfile|(register|clear)PushToken|removePhoto)$/;

const stringsAt = (folder, selector) => {
	const strings = new Set();
	scanSource(folder, /"/, () => ({ [selector]: ({ value }) => strings.add(value) }));
	return [...strings];
};

const inTables = (key) => stringsAt("tests/e2e/faults", `Property[key.name='${key}'] Literal`);

test("every form and button that reaches the server is in the tables of tests/e2e/faults", () => {
	const submitting = new Set();
	scanSource("src", /use\w*(Form|Action|Mutation|Import|Fields)/, (file) => ({
		CallExpression: (call) => SUBMITS.test(nameOf(call)) && submitting.add(basename(file, ".js")),
	}));
	assert.deepEqual([...inTables("source"), ...STAY_ON_THE_PHONE].sort(), [...submitting].sort());
});

test("every function that a user can send to is in those tables", () => {
	const called = stringsAt(
		"src/services",
		"CallExpression:matches([callee.name=/^call(ables)?$/], [callee.property.name='callables']) > Literal",
	);
	assert.ok(called.includes("createBooking"));
	const sent = inTables("sends");
	assert.deepEqual(
		called.filter((name) => !sent.includes(name) && !SENT_UNASKED.test(name)),
		[],
	);
});
