import { string } from "yup";
import { isTime, MINUTES_A_DAY, timeOfMinutes } from "../../functions/domain/time.js";

const TYPED = /^(\d{1,2})\s*[:.,'h시]?\s*(\d\d)?\s*(?:h|uhr|분|([ap])\.?\s?m\.?)?$/;

/** A time as people type it ("20.30", "2030", "8:00", "20h", "8 pm") as "HH:mm", or null. */
export const readTime = (typed) => {
	const match = TYPED.exec(typed.trim().toLowerCase());
	if (!match) return null;
	const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
	if (minute > 59 || (half && (hour < 1 || hour > 12))) return null;
	const minutes = (half ? (hour % 12) + (half === "p" ? 12 : 0) : hour) * 60 + minute;
	return minutes > MINUTES_A_DAY ? null : timeOfMinutes(minutes);
};

export const typedTimeRule = string()
	.transform((typed) => readTime(typed) ?? typed)
	.test("time", "time-unreadable", isTime);
