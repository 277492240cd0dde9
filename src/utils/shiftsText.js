import { shiftsOn } from "../../functions/domain/hours.js";

/** A weekday's opening hours as "13:00–16:00, 20:00–01:00". Empty on a closed day. */
export const shiftsText = (hours, weekday, separator = ", ") =>
	shiftsOn(hours, weekday)
		.map(({ open, close }) => `${open}–${close}`)
		.join(separator);
