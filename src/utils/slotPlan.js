import { serviceMinutes, shiftsOn, spanOf } from "../../functions/domain/hours.js";
import { MINUTES_A_DAY, minutesOf, timeOfMinutes } from "../../functions/domain/time.js";
import { groupsOf, range } from "./lists.js";

// The slot editor keeps only its `edits`, by weekday and time, and lays them over the stored slots,
// so that it never undoes what a colleague saves meanwhile. An edit with null `covers` removes.

const LAST_TABLE_BEFORE_CLOSE = 60;

const keyOf = ({ weekday, time }) => `${weekday} ${time}`;

/** The slots as they will be once saved. Of two stored for one time, the larger counts. */
export const plannedSlots = (stored, edits = {}) => {
	const inOrder = [...[...stored].sort((a, b) => a.covers - b.covers), ...Object.values(edits)];
	return groupsOf(inOrder, keyOf)
		.map(([, versions]) => versions.at(-1))
		.filter(({ covers }) => covers !== null);
};

/** `edits` with further changes. One that restores what is stored is no longer an edit. */
export const withChanges = (stored, edits, changes, newId) => {
	const storedCovers = new Map(plannedSlots(stored).map((slot) => [keyOf(slot), slot.covers]));
	const next = { ...edits };
	for (const { weekday, time, covers } of changes) {
		const key = keyOf({ weekday, time });
		if (covers === (storedCovers.get(key) ?? null)) delete next[key];
		else next[key] = { id: edits[key]?.id ?? newId(), weekday, time, covers };
	}
	return next;
};

export const removalOf = (slot) => ({ ...slot, covers: null });

/** The documents to write or delete, which leave at most one for each edited time. */
export const slotWrites = (stored, edits) => {
	const documents = new Map(groupsOf(stored, keyOf));
	return Object.entries(edits).flatMap(([key, edit]) => {
		const [{ id }, ...doubles] = documents.get(key) ?? [edit];
		return [{ ...edit, id }, ...doubles.map(removalOf)];
	});
};

/** The changes that make the `targets` weekdays the same as the `source`. */
export const copyOfDay = (slots, source, targets) => [
	...slots.filter(({ weekday }) => targets.includes(weekday)).map(removalOf),
	...slots
		.filter(({ weekday }) => weekday === source)
		.flatMap((slot) => targets.map((weekday) => ({ ...slot, weekday }))),
];

export const isOutsideHours = (hours, { weekday, time }) =>
	serviceMinutes(hours, weekday, time) === null;

/** The times of day that `isOutsideHours`, as `{from, until}` with the `weekdays` that share them. */
export const rangesOutside = (hours) => {
	const gaps = range(7).flatMap((weekday) => {
		const shifts = shiftsOn(hours, weekday);
		const edges = [...new Set(["00:00", ...shifts.flatMap(({ open, close }) => [open, close])])];
		return edges
			.sort()
			.map((time, index) => ({ weekday, time, until: edges[index + 1] }))
			.filter((gap) => isOutsideHours(hours, gap));
	});
	return groupsOf(gaps, ({ time, until }) => `${time} ${until}`).map(([, same]) => ({
		from: same[0].time,
		until: same[0].until,
		weekdays: same.map(({ weekday }) => weekday),
	}));
};

/** A weekday's slots in the order of its service, with those after midnight last. */
export const slotsOn = (hours, slots, weekday) => {
	const placeOf = ({ time }) => serviceMinutes(hours, weekday, time) ?? minutesOf(time);
	return slots.filter((slot) => slot.weekday === weekday).sort((a, b) => placeOf(a) - placeOf(b));
};

/** Every `step` minutes from one time up to and including another, which may be after midnight. */
export const timesBetween = (from, to, step) => {
	const length = (minutesOf(to) - minutesOf(from) + MINUTES_A_DAY) % MINUTES_A_DAY;
	return range(Math.floor(length / step) + 1).map((index) =>
		timeOfMinutes(minutesOf(from) + index * step),
	);
};

/** The times to propose for a weekday: those of its first shift that has no slot yet. */
export const suggestedRange = (hours, slots, weekday) => {
	const shift = shiftsOn(hours, weekday).find((each) =>
		slots.every((slot) => isOutsideHours([each], slot)),
	);
	if (!shift) return { from: "", to: "" };
	const { start, end } = spanOf(shift);
	return { from: shift.open, to: timeOfMinutes(Math.max(start, end - LAST_TABLE_BEFORE_CLOSE)) };
};

/** The edits that were made while the `saved` ones were on their way. */
export const withoutSaved = (edits, saved) =>
	Object.fromEntries(Object.entries(edits).filter(([key, edit]) => edit !== saved[key]));
