import { array, boolean, number, object, string } from "yup";
import { PORTIONS, PRICE_UNITS, TARGET_LANGUAGES } from "./codes.js";
import { LIMITS } from "./limits.js";
import { parsePrice } from "./price.js";
import { TEXT_FIELDS } from "./translation.js";
import {
	allergensRule,
	idRule,
	omittable,
	textRule,
	titleRule,
	wholeNumberRule,
} from "./validate.js";

/** Cents, or the text that a form holds: "19,90" becomes 1990. */
const priceRule = wholeNumberRule(0, LIMITS.priceCents, "price-invalid").transform(
	(cents, typed) => (typeof typed === "string" ? (parsePrice(typed) ?? NaN) : cents),
);

export const restaurantIdSchema = object({ restaurantId: idRule });
export const dishIdSchema = restaurantIdSchema.shape({ dishId: idRule });
export const sectionIdSchema = restaurantIdSchema.shape({ sectionId: idRule });

/** The dish form. Its texts are Spanish. Only editors may send the last two fields. */
export const dishFieldsSchema = object({
	sectionId: idRule,
	originalName: titleRule.required("name-required"),
	name: titleRule.required("name-required"),
	description: textRule.ensure(),
	priceCents: priceRule,
	priceUnit: omittable(string().oneOf(PRICE_UNITS)).default("dish"),
	minPersons: number().integer().min(1).max(LIMITS.partySize).nullable().default(null),
	portion: object({ kind: string().required().oneOf(PORTIONS), priceCents: priceRule })
		.nullable()
		.default(null),
	ingredients: array(titleRule.required())
		.required()
		.max(LIMITS.ingredients, "too-many-ingredients"),
	allergens: allergensRule.required(),
	noListedAllergens: omittable(boolean()).default(false),
	traces: omittable(allergensRule),
	photoUrl: textRule.ensure(),
	isLocalSpeciality: omittable(boolean()),
	localNote: omittable(textRule),
});

const revision = number().integer().nullable().default(null);

/** `revision` is that of the dish which the form was filled from, or null for a new dish. */
export const saveDishSchema = dishIdSchema.concat(dishFieldsSchema).shape({ revision });

/** `revision` is the `menuRevision` that the caller last saw, or null to save over any. */
export const seenRestaurantSchema = restaurantIdSchema.shape({ revision });

export const soldOutSchema = dishIdSchema.shape({ soldOut: boolean().required() });

export const sectionTitleSchema = object({ title: titleRule.required("name-required") });

export const saveSectionSchema = sectionIdSchema.concat(sectionTitleSchema);

const index = number().required().integer().min(0);
export const moveSectionSchema = sectionIdSchema.shape({ index });
export const moveDishSchema = dishIdSchema.concat(moveSectionSchema);

export const targetLanguageRule = string().required().oneOf(TARGET_LANGUAGES);

const LONG_FIELDS = ["description", "localNote"];

/** A translation is held to the limit of the text that it translates. */
export const targetRuleFor = (field) =>
	(LONG_FIELDS.includes(field) ? textRule : titleRule).required("translation-required");

export const translationEntriesSchema = object({
	entries: array(
		object({
			field: string().required(),
			source: string().required(),
			target: string().when("field", ([field]) => targetRuleFor(field)),
		}),
	)
		.required()
		.max(LIMITS.ingredients + TEXT_FIELDS.dish.length),
});

export const saveTranslationSchema = restaurantIdSchema.concat(translationEntriesSchema).shape({
	kind: string().required().oneOf(Object.keys(TEXT_FIELDS)),
	itemId: idRule,
	language: targetLanguageRule,
});
