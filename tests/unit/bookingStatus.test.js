import assert from "node:assert/strict";
import { test } from "node:test";
import {
	BOOKING_STATUSES,
	canMove,
	isReminderDue,
	isUpcoming,
	whyNot,
} from "../../functions/domain/bookingStatus.js";
import { HOUR } from "../../functions/domain/time.js";

// The slot is at 0. These lie on both sides of each boundary: 2 hours before, 0, 3 hours after.
const MOMENTS = [-2 * HOUR - 1, -2 * HOUR, -1, 0, 3 * HOUR - 1, 3 * HOUR];
const timeline = (holds) => MOMENTS.map((now) => (holds(now) ? "#" : ".")).join("");
const booking = (status, fields) => ({ status, slotTime: 0, userId: "guest", ...fields });

test("these moves are possible, at these times, and no others", () => {
	const possible = {};
	for (const by of ["guest", "manager", "server", "deletion", "editor"]) {
		for (const from of BOOKING_STATUSES) {
			for (const to of BOOKING_STATUSES) {
				const when = timeline((now) => canMove(booking(from), by, to, now));
				if (when.includes("#")) possible[`${by}: ${from} > ${to}`] = when;
			}
		}
	}
	assert.deepEqual(possible, {
		"guest: pending > cancelled": "#.....",
		"guest: confirmed > cancelled": "#.....",
		"guest: pending > pending": "#.....",
		"guest: confirmed > pending": "#.....",
		"manager: pending > confirmed": "###...",
		"manager: pending > declined": "######",
		"manager: confirmed > cancelled": "#####.",
		"manager: confirmed > no_show": "...##.",
		"server: pending > declined": "...###",
		"server: confirmed > completed": ".....#",
		"deletion: pending > cancelled": "###...",
		"deletion: confirmed > cancelled": "###...",
	});
});

test("a refused move says why", () => {
	for (const [from, by, to, now, reason] of [
		["confirmed", "guest", "cancelled", -1.5 * HOUR, "too-late-to-cancel"],
		["confirmed", "guest", "pending", -1.5 * HOUR, "too-late-to-change"],
		["pending", "manager", "confirmed", 0, "booking-passed"],
		["confirmed", "manager", "no_show", -1, "booking-not-started"],
		["confirmed", "manager", "no_show", 3 * HOUR, "booking-passed"],
		["cancelled", "manager", "confirmed", -9 * HOUR, "status-changed"],
	]) {
		assert.equal(whyNot(booking(from), by, to, now), reason);
	}
});

test("a live booking is upcoming until its meal is over", () => {
	assert.equal(
		timeline((now) => isUpcoming(booking("confirmed"), now)),
		"#####.",
	);
	assert.equal(
		timeline((now) => isUpcoming(booking("cancelled"), now)),
		"......",
	);
});

test("a reminder is due once, to a confirmed guest who can still cancel", () => {
	assert.equal(
		timeline((now) => isReminderDue(booking("confirmed"), now)),
		"#.....",
	);
	assert.equal(isReminderDue(booking("confirmed"), -4 * HOUR - 1), false);
	for (const fields of [{ status: "pending" }, { remindedAt: 1 }, { userId: null }])
		assert.equal(isReminderDue(booking("confirmed", fields), -3 * HOUR), false);
});
