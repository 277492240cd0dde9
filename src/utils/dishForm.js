import { string } from "yup";
import { uniteAllergens } from "../../functions/domain/allergens.js";
import { TARGET_LANGUAGES } from "../../functions/domain/codes.js";
import { splitIngredients } from "../../functions/domain/ingredients.js";
import { dishFieldsSchema } from "../../functions/domain/menuSchemas.js";
import { withDefaults } from "../../functions/domain/records.js";
import { statusOf, withSpanish } from "../../functions/domain/translation.js";
import { parse } from "../../functions/domain/validate.js";
import { groupsOf } from "./lists.js";

/** The form's values for a dish, or for the few fields of a new one. `amount` writes a price. */
export const valuesOf = (fields, amount) => {
	const dish = withDefaults("dishes", fields);
	return {
		sectionId: dish.sectionId ?? "",
		photoUrl: dish.photoUrl,
		originalName: dish.originalName ?? "",
		name: dish.name.es ?? "",
		description: dish.description.es ?? "",
		priceCents: "priceCents" in dish ? amount(dish.priceCents) : "",
		priceUnit: dish.priceUnit,
		minPersons: dish.minPersons,
		portion: dish.portion && {
			kind: dish.portion.kind,
			priceCents: amount(dish.portion.priceCents),
		},
		ingredients: dish.ingredients.map(({ es }) => es),
		typedIngredients: "",
		allergens: dish.allergens,
		noListedAllergens: dish.noListedAllergens,
		traces: dish.traces,
		isLocalSpeciality: dish.isLocalSpeciality,
		localNote: dish.localNote?.es ?? "",
	};
};

/** The listed ingredients and those still in the input, each once whatever its case. */
export const ingredientsOf = ({ ingredients, typedIngredients = "" }) =>
	groupsOf([...ingredients, ...splitIngredients(typedIngredients)], (name) =>
		name.toLowerCase(),
	).map(([, [first]]) => first);

/** A declaration that agrees with itself: what a dish contains is no mere trace, and is not "none". */
export const declarationOf = ({ allergens, traces, noListedAllergens }) => ({
	allergens: uniteAllergens(allergens),
	traces: uniteAllergens(traces).filter((code) => !allergens.includes(code)),
	noListedAllergens: noListedAllergens && allergens.length === 0,
});

export const dishFormSchema = dishFieldsSchema
	.shape({ sectionId: string().required("section-required") })
	.transform((values) => ({ ...values, ingredients: ingredientsOf(values) }));

/** What `saveDish` takes. It refuses a speciality's two fields from anyone but an editor. */
export const fieldsOf = (values, isEditor) => {
	const { isLocalSpeciality, localNote, ...fields } = parse(dishFormSchema, values);
	return isEditor ? { ...fields, isLocalSpeciality, localNote } : fields;
};

/** Whether saving these values would turn a finished translation of the dish stale. */
export const stalesTranslations = (dish, values) => {
	const edited = withSpanish("dish", dish, {
		name: values.name.trim(),
		description: values.description.trim(),
		localNote: values.localNote.trim(),
		ingredients: ingredientsOf(values),
	});
	return TARGET_LANGUAGES.some(
		(language) => statusOf("dish", edited, language) !== statusOf("dish", dish, language),
	);
};
