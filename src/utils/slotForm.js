import { boolean, number, object, string } from "yup";
import { coversRule } from "../../functions/domain/restaurantSchemas.js";
import { timesBetween } from "./slotPlan.js";
import { readTime, typedTimeRule } from "./typedTime.js";

export const SLOT_STEPS = [15, 30, 60];

export const slotFormSchema = object({
	several: boolean(),
	from: typedTimeRule,
	to: string().when("several", ([several], anything) => (several ? typedTimeRule : anything)),
	step: number().oneOf(SLOT_STEPS),
	// "1.000" is a thousand to a Spanish manager, and must not be read as one.
	covers: coversRule.transform((covers, typed) => (/^\s*\d+\s*$/.test(typed) ? covers : NaN)),
});

/** The times that the form describes. None while one of its times cannot be read. */
export const timesOf = ({ several, from, to, step }) => {
	const [first, last] = [from, several ? to : from].map(readTime);
	return first && last ? timesBetween(first, last, step) : [];
};
