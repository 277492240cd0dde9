import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "../../functions/domain/codes.js";
import { bookingPush, codeMail, noAccountMail } from "../../functions/messaging/compose.js";
import en from "../../functions/messaging/texts/en.js";

const booking = { id: "b", restaurantId: "r", restaurantName: "Can Pere", partySize: 4 };

const pushAt = (language, name, time, fields) =>
	bookingPush(
		language,
		{ name, audience: "guest" },
		{ ...booking, slotTime: Date.parse(time), ...fields },
	);

test("every push and mail has its own words in every language", () => {
	const texts = LANGUAGES.flatMap((language) => {
		const pushes = Object.keys(en.push).map((name) => pushAt(language, name, "2027-05-14T19:00Z"));
		const codes = ["verify", "recover", "delete"].map((purpose) =>
			codeMail(language, purpose, "01234567"),
		);
		for (const { body } of pushes) assert.match(body, /^Can Pere · .*14.*21:00 · .*4.*\n.+$/);
		for (const { text } of codes) assert.match(text, /^.+\n\n01234567\n\n.*15.*\n\n.+$/);
		const mails = [...codes, noAccountMail(language)];
		return [...pushes.map(({ title }) => title), ...mails.flatMap(Object.values)];
	});
	assert.equal(new Set(texts.filter(Boolean)).size, texts.length);
});

test("a push gives Madrid's day and time across clock changes and midnight", () => {
	for (const [time, expected] of [
		["2027-03-27T20:00Z", /Sat.*27 March.*21:00/],
		["2027-03-28T19:00Z", /Sun.*28 March.*21:00/],
		["2027-10-31T20:00Z", /Sun.*31 October.*21:00/],
		["2027-05-14T22:30Z", /Sat.*15 May.*00:30/],
	])
		assert.match(pushAt("en", "confirmed", time).body, expected);
});

test("a push holds no phone number, note or allergen, and no earlier message", () => {
	const personal = {
		guestPhone: "+34612345678",
		note: "Proposal",
		allergens: ["nuts"],
		managerNote: "Hola",
	};
	assert.deepEqual(
		pushAt("en", "reminder", "2027-05-14T19:00Z", personal),
		pushAt("en", "reminder", "2027-05-14T19:00Z"),
	);
});
