import { LIMITS } from "./limits.js";
import { HOUR } from "./time.js";

/** The statuses that hold covers. */
export const LIVE_STATUSES = ["pending", "confirmed"];
export const BOOKING_STATUSES = [...LIVE_STATUSES, "declined", "cancelled", "completed", "no_show"];

const CANCEL_WINDOW = LIMITS.cancelHours * HOUR;
const MEAL = LIMITS.completeHours * HOUR;

// A guard takes the time left until the slot and gives the reason to refuse, if there is one.
const always = () => null;
const beforeSlot = (left) => (left > 0 ? null : "booking-passed");
const fromSlot = (left) => (left <= 0 ? null : "booking-not-started");
const afterMeal = (left) => (left <= -MEAL ? null : "booking-not-started");
const untilMealEnds = (left) => (left > -MEAL ? null : "booking-passed");
const duringMeal = (left) => fromSlot(left) ?? untilMealEnds(left);
const inTime = (reason) => (left) => (left > CANCEL_WINDOW ? null : reason);

/** Every change of status: who makes it, from what, to what and when. */
const TRANSITIONS = [
	{ by: "manager", from: ["pending"], to: "confirmed", guard: beforeSlot },
	{ by: "manager", from: ["pending"], to: "declined", guard: always },
	{ by: "manager", from: ["confirmed"], to: "cancelled", guard: untilMealEnds },
	{ by: "manager", from: ["confirmed"], to: "no_show", guard: duringMeal },
	{ by: "guest", from: LIVE_STATUSES, to: "cancelled", guard: inTime("too-late-to-cancel") },
	{ by: "guest", from: LIVE_STATUSES, to: "pending", guard: inTime("too-late-to-change") },
	{ by: "server", from: ["pending"], to: "declined", guard: fromSlot },
	{ by: "server", from: ["confirmed"], to: "completed", guard: afterMeal },
	{ by: "deletion", from: LIVE_STATUSES, to: "cancelled", guard: beforeSlot },
];

export const isLive = (booking) => LIVE_STATUSES.includes(booking.status);

export const isUpcoming = (booking, now) => isLive(booking) && now < booking.slotTime + MEAL;

/** Why `by` cannot move the booking to this status now, or null where they can. */
export const whyNot = (booking, by, to, now) => {
	const transition = TRANSITIONS.find(
		(row) => row.by === by && row.to === to && row.from.includes(booking.status),
	);
	return transition ? transition.guard(booking.slotTime - now) : "status-changed";
};

export const canMove = (booking, by, to, now) => whyNot(booking, by, to, now) === null;

/** A reminder goes out once, in the last hours in which the guest can still cancel. */
export const isReminderDue = (booking, now) =>
	booking.status === "confirmed" &&
	Boolean(booking.userId) &&
	!booking.remindedAt &&
	booking.slotTime - now <= LIMITS.reminderHours * HOUR &&
	canMove(booking, "guest", "cancelled", now);
