import { glossaryId, INGREDIENT } from "../domain/translation.js";
import { commitOptimistically, saveIfUnchanged } from "../server/optimistic.js";

// The glossary offers an ingredient's latest translations wherever it recurs, even after the dish
// that they were made for is gone.

/** Translated ingredients (LocalizedTexts) as `[ref, entry]`, one for each document. */
const entriesOf = (db, ingredients) => {
	const entries = new Map();
	for (const ingredient of ingredients.filter((text) => text.es && Object.keys(text).length > 1)) {
		const id = glossaryId(ingredient.es);
		entries.set(id, { ...entries.get(id), ...ingredient });
	}
	return [...entries].map(([id, entry]) => [db.doc(`glossary/${id}`), entry]);
};

/** Files the ingredients among new translations, each `{field, source, target}`. */
export const rememberTranslations = async ({ db }, language, translations) => {
	const ingredients = translations
		.filter(({ field }) => field === INGREDIENT)
		.map(({ source, target }) => ({ es: source, [language]: target }));
	if (ingredients.length === 0) return;
	const batch = db.batch();
	for (const [ref, entry] of entriesOf(db, ingredients)) batch.set(ref, entry, { merge: true });
	await batch.commit();
};

/** Files what the glossary lacks of stored ingredients. What it holds may be newer, and stays. */
export const rememberIngredients = async ({ db }, ingredients) => {
	const entries = entriesOf(db, ingredients);
	if (entries.length === 0) return;
	await commitOptimistically(db, async () => {
		const gaps = (await db.getAll(...entries.map(([ref]) => ref)))
			.map((stored, index) => [stored, entries[index][1]])
			.filter(([stored, entry]) => Object.keys(entry).some((language) => !stored.get(language)));
		const write = (transaction) => {
			for (const [stored, entry] of gaps)
				saveIfUnchanged(transaction, stored, { ...entry, ...stored.data() });
		};
		return { write: gaps.length > 0 && write };
	});
};
