import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { timeOfMinutes } from "../../functions/domain/time.js";
import { clashes, differences } from "../../src/utils/profileForm.js";
import { slotFormSchema, timesOf } from "../../src/utils/slotForm.js";
import {
	copyOfDay,
	plannedSlots,
	slotsOn,
	slotWrites,
	suggestedRange,
	withChanges,
	withoutSaved,
} from "../../src/utils/slotPlan.js";
import { readTime } from "../../src/utils/typedTime.js";
import { uniqueId } from "../support/fixtures.js";

const HOURS = [
	{ weekday: 5, open: "13:00", close: "16:00" },
	{ weekday: 5, open: "20:00", close: "01:00" },
];
const slot = (weekday, time, covers = 10) => ({ id: uniqueId(), weekday, time, covers });
const listed = (slots) => slots.map((each) => `${each.weekday} ${each.time} ${each.covers}`).sort();

test("a time is read as people type it", () => {
	const spellings = {
		"20:30": [
			"20:30",
			"20.30",
			"20,30",
			"2030",
			" 20 30 ",
			"20h30",
			"20:30 h",
			"8:30 PM",
			"20시 30분",
		],
		"20:00": ["20", "20h", "20 Uhr", "8pm"],
		"08:00": ["8:00", "8", "800", "0800", "8 a.m."],
		"00:00": ["0", "24", "24:00", "12am"],
		"00:30": ["0.30", "030"],
		"01:30": ["130"],
		"12:00": ["12", "12pm"],
	};
	for (const [time, typed] of Object.entries(spellings))
		for (const text of typed) assert.equal(readTime(text), time, text);
});

test("what is no time, or could be two, is not guessed", () => {
	for (const text of [
		"",
		"noon",
		"25",
		"24:30",
		"20:60",
		"8.5",
		"20:3",
		"20300",
		"13pm",
		"-8",
		"20-23",
	])
		assert.equal(readTime(text), null, text);
});

test("every minute of the day is read with and without its separator and leading zero", () => {
	for (let minutes = 0; minutes < 24 * 60; minutes += 1) {
		const time = timeOfMinutes(minutes);
		for (const text of [":", ".", ""].map((mark) => time.replace(":", mark)))
			assert.deepEqual([text, text.replace(/^0/, "")].map(readTime), [time, time]);
	}
});

test("a range of slots includes its end and runs past midnight", () => {
	const range = (from, to) => timesOf({ several: true, from, to, step: 30 });
	assert.deepEqual(range("23", "0.30"), ["23:00", "23:30", "00:00", "00:30"]);
	assert.deepEqual(range("13", "13:45"), ["13:00", "13:30"]);
	assert.deepEqual(range("13", "13"), ["13:00"]);
	assert.deepEqual(range("13", ""), []);
});

test("covers are plain whole numbers within the limit", () => {
	const accepts = (covers) => slotFormSchema.isValidSync({ from: "20", step: 30, covers });
	const typed = ["1", " 20 ", "5000", "5001", "0", "2.5", "1.000", "1e2", "", undefined];
	assert.deepEqual(typed.filter(accepts), ["1", " 20 ", "5000"]);
});

test("the first shift without slots is proposed, and slots after midnight come last", () => {
	assert.deepEqual(suggestedRange(HOURS, [slot(4, "13:00")], 5), { from: "13:00", to: "15:00" });
	assert.deepEqual(suggestedRange(HOURS, [slot(5, "13:00")], 5), { from: "20:00", to: "00:00" });
	const inOrder = slotsOn(HOURS, [slot(5, "00:30"), slot(5, "21:00"), slot(5, "17:00")], 5);
	assert.deepEqual(
		inOrder.map(({ time }) => time),
		["17:00", "21:00", "00:30"],
	);
});

test("copying a day replaces the chosen days' slots and no others", () => {
	const stored = [slot(5, "21:00", 20), slot(6, "21:00"), slot(6, "13:00"), slot(0, "13:00")];
	const edits = withChanges(stored, {}, copyOfDay(stored, 5, [6, 1]), uniqueId);
	assert.deepEqual(listed(plannedSlots(stored, edits)), [
		"0 13:00 10",
		"1 21:00 20",
		"5 21:00 20",
		"6 21:00 20",
	]);
});

test("an edit that is taken back is none, and one made during a save outlives it", () => {
	const stored = [slot(5, "21:00")];
	const edits = withChanges(stored, {}, [slot(5, "21:00", 4)], uniqueId);
	assert.deepEqual(withChanges(stored, edits, stored, uniqueId), {});
	const later = withChanges(stored, edits, [slot(5, "22:00")], uniqueId);
	assert.deepEqual(listed(Object.values(withoutSaved(later, edits))), ["5 22:00 10"]);
});

test("saving stores just what the editor shows, also over doubled slots and when repeated", () => {
	const slotsOf = (...covers) =>
		fc.array(
			fc
				.tuple(fc.constantFrom(5, 6), fc.constantFrom("13:00", "21:00"), fc.constantFrom(...covers))
				.map((fields) => slot(...fields)),
		);
	const afterSaving = (stored, edits) =>
		[
			...new Map([...stored, ...slotWrites(stored, edits)].map((each) => [each.id, each])).values(),
		].filter(({ covers }) => covers !== null);
	fc.assert(
		fc.property(slotsOf(4, 10), slotsOf(4, 10, null), (stored, changes) => {
			const edits = withChanges(stored, {}, changes, uniqueId);
			const once = afterSaving(stored, edits);
			assert.deepEqual(listed(plannedSlots(once)), listed(plannedSlots(stored, edits)));
			assert.deepEqual(listed(afterSaving(once, edits)), listed(once));
		}),
		{ seed: 1 },
	);
});

test("a profile clashes only in fields that both people changed differently", () => {
	const opened = { name: "A", address: "A", phone: "A", cuisines: ["tapas"] };
	const mine = { ...opened, name: "B", address: "B", cuisines: ["thai"] };
	const stored = { name: "C", address: "B", phone: "C", cuisines: ["tapas"] };
	assert.deepEqual(differences(opened, mine), ["name", "address", "cuisines"]);
	assert.deepEqual(clashes(differences(opened, mine), [opened, mine], stored), ["name"]);
});
