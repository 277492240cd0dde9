import { isReminderDue } from "../domain/bookingStatus.js";
import { LIMITS } from "../domain/limits.js";
import { toRecord } from "../domain/records.js";
import { HOUR, MINUTE } from "../domain/time.js";
import { updateIfDue } from "../server/optimistic.js";
import { pagesOf } from "../server/pages.js";

// A booking's `updatedAt` is taken before its commit, by a function that runs for a minute at most.
const COMMIT_LAG = 2 * MINUTE;

const confirmedBetween = (db, from, until) =>
	db
		.collection("bookings")
		.where("status", "==", "confirmed")
		.where("slotTime", ">", new Date(from))
		.where("slotTime", "<=", new Date(until))
		.orderBy("slotTime");

const confirmedSince = (db, from, until, since) =>
	db
		.collection("bookings")
		.where("status", "==", "confirmed")
		.where("updatedAt", ">=", new Date(since))
		.where("slotTime", ">", new Date(from))
		.where("slotTime", "<=", new Date(until))
		.orderBy("slotTime")
		.orderBy("updatedAt");

/**
 * Sets `remindedAt`, which is the event that the push trigger answers. No query finds a missing
 * field, so each run records its time, and the next reads only the bookings that have come near
 * since then, and those that were near already and have been confirmed since.
 */
export const remindGuests = async ({ db }, now) => {
	const record = db.doc("sweeps/reminders");
	const { ranAt } = toRecord(await record.get()) ?? {};
	const lastRun = ranAt <= now ? ranAt : 0;
	const tooLate = now + LIMITS.cancelHours * HOUR;
	const [wasNear, isNear] = [lastRun, now].map((time) => time + LIMITS.reminderHours * HOUR);

	const queries = [confirmedBetween(db, Math.max(tooLate, wasNear), isNear)];
	if (wasNear > tooLate) queries.push(confirmedSince(db, tooLate, wasNear, lastRun - COMMIT_LAG));
	const reminder = (booking) => isReminderDue(booking, now) && { remindedAt: new Date(now) };
	for (const query of queries) {
		for await (const page of pagesOf(query))
			await Promise.all(page.map((doc) => updateIfDue(doc, reminder)));
	}
	await record.set({ ranAt: new Date(now) });
};
