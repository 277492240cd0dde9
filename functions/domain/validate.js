import { array, number, string, ValidationError } from "yup";
import { ALLERGENS } from "./codes.js";
import { LIMITS } from "./limits.js";
import { invalid } from "./Refusal.js";
import { isDate, isTime } from "./time.js";

/** A schema's messages are reason codes. Where a rule names none, Yup's English stands in. */
export const reasonOf = (message) => (/^[a-z0-9-]+$/.test(message) ? message : "invalid-input");

// Far past the limit of any list.
const LONGEST_LIST = 1000;

/**
 * Yup would cast NaN to the name "NaN" and 0 to false, quote a value of any depth in its message,
 * and check each of a million items. So kinds come first: only a number may arrive as a form's text.
 */
const requireKinds = (schema, value, field = "") => {
	if (value === undefined || value === null) return;
	const kind = Array.isArray(value) ? "array" : typeof value;
	const fits = kind === schema.type || (kind === "string" && schema.type === "number");
	if (!fits || (kind === "array" && value.length > LONGEST_LIST))
		throw invalid("invalid-input", { field });
	if (kind === "array")
		value.forEach((item, index) => requireKinds(schema.innerType, item, `${field}[${index}]`));
	for (const [name, rule] of Object.entries(schema.fields ?? {}))
		requireKinds(rule, value[name], field ? `${field}.${name}` : name);
};

/** Returns the input as the schema casts it, or refuses it by its first faulty field. */
export const parse = (schema, input) => {
	requireKinds(schema, input);
	try {
		return schema.validateSync(input ?? {}, { stripUnknown: true, abortEarly: false });
	} catch (error) {
		// Yup takes a key such as "constructor" for one of its rules, which ends in a TypeError.
		if (error instanceof TypeError) throw invalid("invalid-input");
		if (!ValidationError.isError(error)) throw error;
		const first = error.inner[0] ?? error;
		throw invalid(reasonOf(first.message), { field: first.path });
	}
};

/** For a field that may be left out: the callable protocol sends `undefined` as null. */
export const omittable = (rule) => rule.transform((value) => value ?? undefined);

export const idRule = string()
	.required()
	.matches(/^(?!__)[\w-]{1,128}$/);

// Half an emoji, as cutting a text short can leave, is no valid text to Firestore.
const HALF_CHARACTERS = /[\ud800-\udfff]/gu;

/** Text that a person typed. */
export const typedRule = string()
	.transform((text) => text && text.replace(HALF_CHARACTERS, ""))
	.trim();

export const nameRule = typedRule.required("name-required").max(LIMITS.nameLength, "name-too-long");

export const titleRule = typedRule.max(LIMITS.titleLength, "title-too-long");

export const textRule = typedRule.max(LIMITS.textLength, "text-too-long");

export const emailRule = string()
	.trim()
	.lowercase()
	.required("email-invalid")
	.max(254, "email-invalid")
	.email("email-invalid");

export const dateRule = string().required("date-invalid").test("date", "date-invalid", isDate);

export const timeRule = string().required("time-invalid").test("time", "time-invalid", isTime);

/** A list of known codes, each kept once. */
export const codesRule = (codes) =>
	array(string().required().oneOf(codes)).transform((list) =>
		Array.isArray(list) ? [...new Set(list)] : list,
	);

export const allergensRule = codesRule(ALLERGENS);

export const wholeNumberRule = (min, max, reason) =>
	number().typeError(reason).required(reason).integer(reason).min(min, reason).max(max, reason);
