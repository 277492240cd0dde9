import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { string } from "yup";

// Invisible, and wrapped round a number that is copied from a phone's contacts.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** A number as people type it, in E.164, or null. `country` places one typed without its "+". */
export const toE164 = (typed, country) => {
	const number = parsePhoneNumberFromString(typed.replace(DIRECTION_MARKS, "").trim(), {
		defaultCountry: country,
		extract: false,
	});
	return number?.isPossible() && /^\+\d{7,15}$/.test(number.number) ? number.number : null;
};

export const optionalPhoneRule = string()
	.trim()
	.ensure()
	.transform((typed) => (typeof typed === "string" && toE164(typed)) || typed)
	.test("phone", "phone-invalid", (phone) => !phone || toE164(phone) !== null);

export const phoneRule = optionalPhoneRule.required("phone-invalid");
