import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import * as bookings from "../../functions/domain/bookingSchemas.js";
import * as menus from "../../functions/domain/menuSchemas.js";
import { toE164 } from "../../functions/domain/phone.js";
import { parsePrice } from "../../functions/domain/price.js";
import * as restaurants from "../../functions/domain/restaurantSchemas.js";
import { timeOfMinutes } from "../../functions/domain/time.js";
import { parse } from "../../functions/domain/validate.js";
import { slotFormSchema } from "../../src/utils/slotForm.js";

const text = (length) => "x".repeat(length);
const list = (length, item) => Array(length).fill(item);
const shifts = (length) =>
	Array.from({ length }, (_, index) => ({
		weekday: 1,
		open: timeOfMinutes(index),
		close: timeOfMinutes(index + 1),
	}));

const TABLE = { restaurantId: "one", date: "2027-05-14", time: "21:00", partySize: 2 };
const BOOKING = { ...TABLE, guestName: "Ana", guestPhone: "+34612345678" };
const DISH = {
	sectionId: "s",
	originalName: "Pa",
	name: "Pan",
	priceCents: 1,
	ingredients: [],
	allergens: [],
};
const AUGUST = { from: "2027-08-01", to: "2027-08-31" };

/** Each row is a field, a reason, a value that only just passes, and those that are refused. */
const testFields = (schema, rows) => {
	for (const [field, reason, passing, ...refused] of rows) {
		test(`${field}: ${reason}`, () => {
			const check = (value) => parse(schema.pick([field]), { [field]: value });
			assert.deepEqual(check(passing)[field], passing);
			for (const value of refused) {
				assert.throws(
					() => check(value),
					(error) => error.reason === reason && error.details.field.startsWith(field),
					JSON.stringify(value),
				);
			}
		});
	}
};

describe("bookings", () => {
	testFields(bookings.bookingSchema, [
		["guestName", "name-too-long", text(60), text(61)],
		["guestName", "name-required", "김", "", "   ", null, undefined],
		["note", "note-too-long", text(200), text(201)],
		["partySize", "party-size-invalid", 12, 0, 13, 2.5, -1, "2", NaN, null, undefined],
		["date", "date-invalid", "2027-02-28", "2027-02-30", "14/05/2027", undefined, null],
		["time", "time-invalid", "00:00", "24:00", "9pm", undefined, null],
		[
			"guestPhone",
			"phone-invalid",
			"+6834002",
			"612345678",
			"+34 612",
			"+3461234567890123",
			"",
			null,
		],
		["allergens", "invalid-input", ["lupin"], ["pine nuts"]],
		["restaurantId", "invalid-input", text(128), text(129), "a/b", "..", "__x__", ""],
	]);
	testFields(bookings.tablesSchema, [
		["restaurantIds", "invalid-input", list(20, "a"), list(21, "a"), []],
	]);
});

describe("dishes", () => {
	testFields(menus.dishFieldsSchema, [
		["priceCents", "price-invalid", 100_000, 100_001, "1000,01", "gratis", "", null],
		["priceCents", "price-invalid", 0, -1, 19.9],
		["portion", "price-invalid", null, { kind: "tapa", priceCents: "" }],
		["originalName", "title-too-long", text(200), text(201)],
		["name", "name-required", "Té", " "],
		["description", "text-too-long", text(2000), text(2001)],
		["ingredients", "too-many-ingredients", list(60, "sal"), list(61, "sal")],
		["allergens", "invalid-input", [], ["lactose"], undefined, null],
	]);
	const entry = (field, target) => [{ field, source: "Pan", target }];
	testFields(menus.saveTranslationSchema, [
		["entries", "text-too-long", entry("localNote", text(2000)), entry("description", text(2001))],
		["entries", "title-too-long", entry("name", text(200)), entry("ingredient", text(201))],
		["entries", "translation-required", entry("name", "빵"), entry("name", " ")],
		["language", "invalid-input", "ko", "es", "ca"],
	]);
});

describe("restaurants", () => {
	testFields(restaurants.restaurantSchema, [
		["hours", "too-many-shifts", shifts(28), shifts(29)],
		["hours", "shifts-overlap", shifts(2), [...shifts(1), ...shifts(1)]],
		["hours", "time-invalid", [], [{ weekday: 1, open: "13", close: "16:00" }]],
		["closures", "too-many-closures", list(30, AUGUST), list(31, AUGUST)],
		[
			"closures",
			"closure-backwards",
			[{ ...AUGUST, to: AUGUST.from }],
			[{ ...AUGUST, to: "2027-07-31" }],
		],
		["photoUrls", "too-many-photos", list(10, "url"), list(11, "url")],
		["cuisines", "cuisine-required", ["catalan"], []],
		["lat", "outside-barcelona", 41.39, 2.17, 40.42],
		["priceLevel", "invalid-input", 4, 0, 5],
	]);
	testFields(slotFormSchema, [["covers", "covers-invalid", 5000, 5001, 0, 1.5]]);
});

test("an optional field may arrive as null, which is how a callable sends undefined", () => {
	for (const [schema, input] of [
		[bookings.bookingSchema, BOOKING],
		[bookings.decisionSchema, { bookingId: "b", status: "confirmed" }],
		[menus.dishFieldsSchema, DISH],
	]) {
		const nulls = Object.fromEntries(Object.keys(schema.fields).map((field) => [field, null]));
		assert.deepEqual(parse(schema, { ...nulls, ...input }), parse(schema, input));
	}
});

test("any JSON at all is accepted or refused with a reason, never with a crash", () => {
	const schemas = Object.values({ ...bookings, ...menus, ...restaurants }).filter(
		({ fields }) => fields,
	);
	let refusals = 0;
	for (const schema of schemas) {
		const key = fc.constantFrom(...Object.keys(schema.fields), "constructor", "__proto__");
		const value = fc.jsonValue({ maxDepth: 2 });
		const neverCrashes = (input) => {
			try {
				parse(schema, JSON.parse(JSON.stringify(input)));
			} catch (error) {
				assert.equal(error.code, "invalid-argument", error);
				refusals += 1;
			}
		};
		fc.assert(fc.property(fc.oneof(value, fc.dictionary(key, value)), neverCrashes), {
			seed: 5,
			numRuns: 60,
		});
	}
	assert.ok(refusals > 1000);
});

test("phone numbers become E.164, or null", () => {
	for (const [typed, country, expected] of [
		["06 12 34 56 78", "FR", "+33612345678"],
		["+82 10-1234-5678", "FR", "+821012345678"],
		["010-1234-5678", "KR", "+821012345678"],
		["8 (912) 345-67-89", "RU", "+79123456789"],
		["0033 6 12 34 56 78", "ES", "+33612345678"],
		["06 6982 1234", "IT", "+390669821234"],
		["\u202a+34 612\u00a034\u201156 78\u202c", "ES", "+34612345678"],
		["612 34 56", "ES", null],
		["call +34612345678", "ES", null],
	]) {
		assert.equal(toE164(typed, country), expected, typed);
	}
});

test("prices are read as people type them, and a doubtful one is not guessed", () => {
	const prices = [
		[
			1990,
			[
				"19,90",
				"19.90",
				"19,9",
				" 19,90\u00a0€",
				"€19.90",
				"19'90",
				"19€90",
				"19,90 euros",
				"EUR 19.90",
			],
		],
		[950, ["9€50"]],
		[100_000, ["1000", "1.000,00", "1,000.00", "1 000,00"]],
		[0, ["0"]],
		[null, ["", "€", "1.250", "19,999", "-5", "1e3", "12 50", "5/8", "1.000.00", "$5", "4€ 7€"]],
	];
	for (const [cents, spellings] of prices) {
		for (const typed of spellings) assert.equal(parsePrice(typed), cents, typed);
	}
	fc.assert(
		fc.property(fc.nat(100_000), (cents) => parsePrice((cents / 100).toFixed(2)) === cents),
		{ seed: 6 },
	);
});
