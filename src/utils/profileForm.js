import { CUISINES } from "../../functions/domain/codes.js";
import { shiftsOn } from "../../functions/domain/hours.js";
import { range } from "./lists.js";

const weekOf = (shiftsOfDay) =>
	range(7).flatMap((weekday) =>
		shiftsOfDay(weekday).map(({ open, close }) => ({ weekday, open, close })),
	);

/** A week's hours in which each of the `weekdays` has just these shifts. */
export const withShifts = (hours, weekdays, shifts) =>
	weekOf((weekday) => (weekdays.includes(weekday) ? shifts : shiftsOn(hours, weekday)));

/** A restaurant as the profile form holds it. */
export const profileOf = (restaurant) => ({
	photoUrls: restaurant.photoUrls,
	name: restaurant.name,
	address: restaurant.address,
	phone: restaurant.phone ?? "",
	description: restaurant.description.es ?? "",
	priceLevel: restaurant.priceLevel,
	cuisines: restaurant.cuisines.filter((code) => CUISINES.includes(code)),
	hours: weekOf((weekday) => shiftsOn(restaurant.hours, weekday)),
});

export const picked = (object, names) =>
	Object.fromEntries(names.map((name) => [name, object[name] ?? null]));

const asStored = (value) => (typeof value === "string" ? value.trim() : JSON.stringify(value));

/** The names of the fields in which two profiles differ. */
export const differences = (a, b) =>
	Object.keys(a).filter((name) => asStored(a[name]) !== asStored(b[name]));

/** Those of the `names` that someone else has changed: they are stored as in no `known` profile. */
export const clashes = (names, known, stored) =>
	names.filter((name) => known.every((profile) => differences(profile, stored).includes(name)));
