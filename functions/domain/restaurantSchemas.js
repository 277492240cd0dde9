import { array, number, object } from "yup";
import { COLLECTIONS, CUISINES, MOODS, PRICE_LEVELS } from "./codes.js";
import { BARCELONA } from "./geo.js";
import { shiftsOverlap } from "./hours.js";
import { LIMITS } from "./limits.js";
import { optionalPhoneRule } from "./phone.js";
import { isTime } from "./time.js";
import {
	codesRule,
	dateRule,
	nameRule,
	textRule,
	timeRule,
	titleRule,
	wholeNumberRule,
} from "./validate.js";

const weekday = number().required().integer().min(0).max(6);

const hours = array(object({ weekday, open: timeRule, close: timeRule }))
	.required()
	.max(LIMITS.shifts, "too-many-shifts")
	.test(
		"overlap",
		"shifts-overlap",
		(shifts = []) =>
			!shiftsOverlap(shifts.filter((shift) => isTime(shift?.open) && isTime(shift?.close))),
	);

export const closureSchema = object({
	from: dateRule,
	to: dateRule.test("order", "closure-backwards", (to, { parent }) => !(to < parent.from)),
});

const coordinate = (min, max) =>
	number()
		.typeError("coordinates-invalid")
		.required("coordinates-invalid")
		.min(min, "outside-barcelona")
		.max(max, "outside-barcelona");

/** What a restaurant's managers may change. `description` is its Spanish. */
export const profileSchema = object({
	name: nameRule,
	address: titleRule.required("address-required"),
	phone: optionalPhoneRule,
	priceLevel: number().required().oneOf(PRICE_LEVELS),
	cuisines: codesRule(CUISINES).required().min(1, "cuisine-required"),
	description: textRule.ensure(),
	hours,
	closures: array(closureSchema).required().max(LIMITS.closures, "too-many-closures"),
	photoUrls: array(textRule.required()).required().max(LIMITS.restaurantPhotos, "too-many-photos"),
});

/** What only editors may change. */
const curationSchema = object({
	neighbourhood: titleRule.required("neighbourhood-required"),
	lat: coordinate(BARCELONA.south, BARCELONA.north),
	lng: coordinate(BARCELONA.west, BARCELONA.east),
	placeRef: titleRule.nullable().default(null),
	moods: codesRule(MOODS).required(),
	collections: codesRule(COLLECTIONS).required(),
});

export const restaurantSchema = profileSchema.concat(curationSchema);

export const newRestaurantSchema = restaurantSchema.pick([
	"name",
	"neighbourhood",
	"address",
	"lat",
	"lng",
	"placeRef",
	"priceLevel",
	"cuisines",
]);

export const coversRule = wholeNumberRule(1, LIMITS.covers, "covers-invalid");
