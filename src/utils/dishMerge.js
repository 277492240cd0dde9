import { uniteAllergens } from "../../functions/domain/allergens.js";
import { parsePrice } from "../../functions/domain/price.js";
import { declarationOf, ingredientsOf } from "./dishForm.js";

const text = (name) => (values) => ({ [name]: values[name].trim() });

/** The parts in which a dish form is merged. Fields that qualify each other stay together. */
const PARTS = {
	photoUrl: text("photoUrl"),
	sectionId: text("sectionId"),
	originalName: text("originalName"),
	name: text("name"),
	description: text("description"),
	price: ({ priceCents, priceUnit, minPersons }) => ({
		priceCents,
		priceUnit,
		minPersons: priceUnit === "person" ? minPersons : null,
	}),
	portion: ({ portion }) => ({ portion }),
	ingredients: (values) => ({ ingredients: ingredientsOf(values), typedIngredients: "" }),
	allergens: declarationOf,
	speciality: ({ isLocalSpeciality, localNote }) => ({
		isLocalSpeciality,
		localNote: localNote.trim(),
	}),
};

const UNIONS = {
	ingredients: (mine, theirs) => ({ ingredients: [...ingredientsOf(mine), ...theirs.ingredients] }),
	allergens: (mine, theirs) => ({
		allergens: [...mine.allergens, ...theirs.allergens],
		traces: [...mine.traces, ...theirs.traces],
		noListedAllergens: mine.noListedAllergens && theirs.noListedAllergens,
	}),
};

const inCents = (name, value) => (name === "priceCents" ? (parsePrice(value) ?? value) : value);

const differIn = (part, a, b) =>
	JSON.stringify(PARTS[part](a), inCents) !== JSON.stringify(PARTS[part](b), inCents);

const differsFromAny = (part, values, others) =>
	others.some((other) => differIn(part, values, other));

/** The parts in which two sets of values mean something different. */
export const changedParts = (a, b) => Object.keys(PARTS).filter((part) => differIn(part, a, b));

/** The allergens of `other` that `kept` leaves out, or plays down to a trace. */
const allergensDropped = (kept, other) =>
	uniteAllergens(
		other.allergens,
		other.traces.filter((code) => !kept.traces.includes(code)),
	).filter((code) => !kept.allergens.includes(code));

const optionsFor = (part, bases, mine, theirs) => {
	// My ingredients may rely on an allergen that they removed, so that is never taken unasked.
	const dropsAllergen = part === "allergens" && allergensDropped(theirs, mine).length > 0;
	if (!differsFromAny(part, mine, bases) && !dropsAllergen) return { theirs };
	const both = UNIONS[part]?.(mine, theirs);
	const isThirdWay = both && differIn(part, both, mine) && differIn(part, both, theirs);
	return { ...(isThirdWay && { both }), mine, theirs };
};

/**
 * What someone else has changed since `base` that my form lacks, as `{part, options}`. An option is
 * `{side, fields, drops}`: the form's fields if it is taken, and the allergens that it gives up. A
 * part that only they changed has one option; where there are more, the user must choose.
 * They may also have started from any of the values that I `sent` without getting an answer.
 */
export const theirChanges = (base, mine, theirs, sent = []) =>
	Object.keys(PARTS)
		.filter((part) => differsFromAny(part, theirs, [base, ...sent]) && differIn(part, mine, theirs))
		.map((part) => ({
			part,
			options: Object.entries(optionsFor(part, [base, ...sent], mine, theirs)).map(
				([side, values]) => ({
					side,
					fields: PARTS[part](values),
					drops:
						part === "allergens" ? allergensDropped(values, UNIONS.allergens(mine, theirs)) : [],
				}),
			),
		}));
