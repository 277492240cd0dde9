import { LIMITS } from "../domain/limits.js";
import { DAY, HOUR, madridDate } from "../domain/time.js";
import { pagesOf, writeEach } from "../server/pages.js";
import { eraseContacts } from "./eraseContacts.js";
import { moveIfStillDue } from "./moveBooking.js";
import { remindGuests } from "./remindGuests.js";

/** Moves the bookings of one status whose slot is no later than `until`. */
const moveDue = async (context, { from, to, until }, onFailure) => {
	const due = context.db
		.collection("bookings")
		.where("status", "==", from)
		.where("slotTime", "<=", new Date(until))
		.orderBy("slotTime")
		.select("slotTime", "restaurantId");
	const move = ({ id }) =>
		moveIfStillDue(context, id, { by: "server", to }).catch((cause) =>
			onFailure(new Error(`Booking ${id} was not ${to}.`, { cause })),
		);
	for await (const page of pagesOf(due)) {
		// A restaurant's bookings share a ledger, so they take turns.
		const moveAllOf = async (restaurantId) => {
			for (const doc of page) if (doc.get("restaurantId") === restaurantId) await move(doc);
		};
		await Promise.all([...new Set(page.map((doc) => doc.get("restaurantId")))].map(moveAllOf));
	}
};

const dropLedgers = ({ db }, before) =>
	writeEach(db.collection("ledgers").where("date", "<", madridDate(before)), (batch, ref) =>
		batch.delete(ref),
	);

/**
 * Marks reminders, declines unanswered requests, completes meals and erases what has grown old.
 * Failures are thrown last, so that none holds up the rest.
 */
export default async function sweepBookings(context) {
	const now = context.clock.now();
	const mealsEnded = now - LIMITS.completeHours * HOUR;
	const longAgo = now - LIMITS.contactDays * DAY;
	const failures = [];
	const note = (failure) => failures.push(failure);
	const steps = [
		() => remindGuests(context, now),
		() => moveDue(context, { from: "pending", to: "declined", until: now }, note),
		() => moveDue(context, { from: "confirmed", to: "completed", until: mealsEnded }, note),
		() => eraseContacts(context, longAgo),
		() => dropLedgers(context, longAgo),
	];
	for (const step of steps) await step().catch(note);
	if (failures.length > 0) throw new AggregateError(failures, failures[0].message);
}
