import { FieldValue } from "firebase-admin/firestore";
import { canMove, isReminderDue, LIVE_STATUSES } from "../domain/bookingStatus.js";
import { LIMITS } from "../domain/limits.js";
import { toRecord } from "../domain/records.js";
import { DAY, HOUR } from "../domain/time.js";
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

const advanceLiveBookings = async (context, now) => {
	const near = context.db
		.collection("bookings")
		.where("status", "in", LIVE_STATUSES)
		.where("slotTime", "<=", new Date(now + LIMITS.reminderHours * HOUR))
		.orderBy("slotTime");
	for await (const page of pagesOf(near)) {
		// One at a time, since neighbours in time tend to share a ledger.
		for (const booking of page.map(toRecord)) {
			const to = ["declined", "completed"].find((status) =>
				canMove(booking, "server", status, now),
			);
			if (to) await moveIfStillDue(context, booking.id, { by: "server", to });
			else if (isReminderDue(booking, now)) await remind(context, booking.id);
		}
	}
};

// Every booking is made with a phone number, so the ones that still have it are the ones to erase.
const eraseOldContacts = async ({ db }, now) => {
	const old = db
		.collection("bookings")
		.where("guestPhone", ">", "")
		.where("slotTime", "<=", new Date(now - LIMITS.contactDays * DAY))
		.orderBy("guestPhone")
		.orderBy("slotTime");
	for await (const page of pagesOf(old)) {
		const batch = db.batch();
		for (const { ref } of page) batch.update(ref, ERASED_CONTACT);
		await batch.commit();
	}
};

/** Completes meals, declines unanswered requests, marks reminders and erases old contact data. */
export default async function sweepBookings(context) {
	const now = context.clock.now();
	await advanceLiveBookings(context, now);
	await eraseOldContacts(context, now);
}
