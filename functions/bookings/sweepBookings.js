import { FieldValue } from "firebase-admin/firestore";
import { canMove, isReminderDue, LIVE_STATUSES } from "../domain/bookingStatus.js";
import { LIMITS } from "../domain/limits.js";
import { toRecord } from "../domain/records.js";
import { DAY, HOUR, madridDate } from "../domain/time.js";
import { commitOptimistically, unchanged } from "../server/optimistic.js";
import { pagesOf } from "../server/pages.js";
import { moveIfStillDue } from "./moveBooking.js";
import { readBooking } from "./records.js";

export const ERASED_CONTACT = {
	guestPhone: FieldValue.delete(),
	note: FieldValue.delete(),
	allergens: FieldValue.delete(),
};

// Setting `remindedAt` is the event that the push trigger answers.
const remind = ({ db, clock }, bookingId) =>
	commitOptimistically(db, async () => {
		const { snapshot, booking } = await readBooking(db, bookingId);
		const now = clock.now();
		if (!isReminderDue(booking, now)) return {};
		return {
			write: (transaction) =>
				transaction.update(snapshot.ref, { remindedAt: new Date(now) }, unchanged(snapshot)),
		};
	});

const advance = async (context, booking, now) => {
	const to = ["declined", "completed"].find((status) => canMove(booking, "server", status, now));
	if (to) await moveIfStillDue(context, booking.id, { by: "server", to });
	else if (isReminderDue(booking, now)) await remind(context, booking.id);
};

/** Returns what failed, so that one faulty booking holds up none of those after it. */
const advanceLiveBookings = async (context, now) => {
	const near = context.db
		.collection("bookings")
		.where("status", "in", LIVE_STATUSES)
		.where("slotTime", "<=", new Date(now + LIMITS.reminderHours * HOUR))
		.orderBy("slotTime");
	const failures = [];
	for await (const page of pagesOf(near)) {
		// One at a time, since neighbours in time tend to share a ledger.
		for (const doc of page) {
			await advance(context, toRecord(doc), now).catch((cause) =>
				failures.push(new Error(`Booking ${doc.id} was not advanced.`, { cause })),
			);
		}
	}
	return failures;
};

const writeEach = async (query, write) => {
	for await (const page of pagesOf(query)) {
		const batch = query.firestore.batch();
		for (const { ref } of page) write(batch, ref);
		await batch.commit();
	}
};

// Every booking is made with a phone number, and ordering by it leaves out those that have lost it.
const eraseContacts = ({ db }, before) =>
	writeEach(
		db
			.collection("bookings")
			.where("slotTime", "<=", new Date(before))
			.orderBy("slotTime")
			.orderBy("guestPhone"),
		(batch, ref) => batch.update(ref, ERASED_CONTACT),
	);

const dropLedgers = ({ db }, before) =>
	writeEach(db.collection("ledgers").where("date", "<", madridDate(before)), (batch, ref) =>
		batch.delete(ref),
	);

/** Completes meals, declines unanswered requests, marks reminders and erases what has grown old. */
export default async function sweepBookings(context) {
	const now = context.clock.now();
	const failures = await advanceLiveBookings(context, now);
	const longAgo = now - LIMITS.contactDays * DAY;
	await eraseContacts(context, longAgo);
	await dropLedgers(context, longAgo);
	if (failures.length > 0) throw new AggregateError(failures, failures[0].message);
}
