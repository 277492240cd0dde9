import { glossaryId } from "../domain/translation.js";

/** Files translated ingredients (LocalizedTexts), so that they are offered wherever they recur. */
export const rememberIngredients = async ({ db }, ingredients) => {
	const entries = new Map();
	for (const ingredient of ingredients.filter((text) => text.es && Object.keys(text).length > 1)) {
		const id = glossaryId(ingredient.es);
		entries.set(id, { ...entries.get(id), ...ingredient });
	}
	if (entries.size === 0) return;
	const batch = db.batch();
	for (const [id, entry] of entries) batch.set(db.doc(`glossary/${id}`), entry, { merge: true });
	await batch.commit();
};
