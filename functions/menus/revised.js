import { isDeepStrictEqual } from "node:util";

/**
 * What to store for a save of `next` by a caller who had `seen` one revision, counted in `field`.
 * If the `stored` record has moved on since, the save fails with `refusal()`.
 */
export const revised = (stored, next, { field, seen, refusal }) => {
	// Even a save that changes nothing takes a revision, so no stalled one can land on top of it.
	if (!stored || stored[field] === seen) return { ...next, [field]: next[field] + 1 };
	// A save sent twice finds its own work, which is no conflict.
	if (isDeepStrictEqual(next, stored)) return stored;
	throw refusal();
};
