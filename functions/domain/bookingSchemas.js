import { array, boolean, number, object, string } from "yup";
import { BOOKING_STATUSES } from "./bookingStatus.js";
import { LIMITS } from "./limits.js";
import { phoneRule } from "./phone.js";
import {
	allergensRule,
	dateRule,
	idRule,
	nameRule,
	omittable,
	timeRule,
	typedRule,
	wholeNumberRule,
} from "./validate.js";

const partySize = wholeNumberRule(1, LIMITS.partySize, "party-size-invalid").strict();

export const noteRule = typedRule.ensure().max(LIMITS.noteLength, "note-too-long");

export const tableSchema = object({ date: dateRule, partySize, time: timeRule });

export const bookingSchema = tableSchema.shape({
	restaurantId: idRule,
	guestName: nameRule,
	guestPhone: phoneRule,
	note: noteRule,
	allergens: allergensRule.ensure(),
});

export const bookingIdSchema = object({ bookingId: idRule });

export const guestBookingSchema = bookingSchema.shape({ bookingId: omittable(idRule.optional()) });

export const phoneBookingSchema = bookingSchema.concat(bookingIdSchema);

export const changeSchema = tableSchema.concat(bookingIdSchema);

export const decisionSchema = bookingIdSchema.shape({
	status: string().required().oneOf(BOOKING_STATUSES),
	reason: noteRule,
	seen: object({ slotTime: number().required(), partySize }).nullable().default(null),
});

export const availabilitySchema = object({
	restaurantId: idRule,
	date: dateRule,
	partySize,
	bookingId: omittable(idRule.optional()),
	byPhone: omittable(boolean()),
});

export const tablesSchema = tableSchema.shape({
	restaurantIds: array(idRule).required().min(1).max(LIMITS.tablesPage),
});
