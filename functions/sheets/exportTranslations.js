import { string } from "yup";
import { SOURCE_LANGUAGE } from "../domain/codes.js";
import { restaurantIdSchema, targetLanguageRule } from "../domain/menuSchemas.js";
import { Refusal } from "../domain/Refusal.js";
import { glossaryId, INGREDIENT } from "../domain/translation.js";
import { parse } from "../domain/validate.js";
import { readMenu } from "../menus/readMenu.js";
import { requireEditor } from "../server/access.js";
import { download } from "./files/download.js";
import { dueRows } from "./translations/units.js";
import { writeTranslationWorkbook } from "./translations/workbook.js";
import { writeXliff } from "./translations/xliff.js";

const FORMATS = {
	xlsx: { extension: "xlsx", write: writeTranslationWorkbook },
	xliff: { extension: "xlf", write: writeXliff },
};

const schema = restaurantIdSchema.shape({
	language: targetLanguageRule,
	format: string().oneOf(Object.keys(FORMATS)).default("xlsx"),
});

/**
 * An ingredient translated before comes filled in, and counts no words. A stale translation does
 * not, so that a row which nobody looked at cannot come back as done.
 */
const withTargets = async ({ db }, rows, language) => {
	const ingredients = rows.filter(({ field }) => field === INGREDIENT);
	const refs = ingredients.map(({ source }) => db.doc(`glossary/${glossaryId(source)}`));
	const entries = refs.length > 0 ? await db.getAll(...refs) : [];
	const known = new Map(ingredients.map((row, index) => [row, entries[index].get(language)]));
	return rows.map((row) =>
		known.get(row) ? { ...row, target: known.get(row), words: 0 } : { ...row, target: "" },
	);
};

const notesFor = (restaurant, language, words) => {
	const languageName = new Intl.DisplayNames(SOURCE_LANGUAGE, { type: "language" }).of(language);
	return [
		`Carta de ${restaurant.name}, del español al ${languageName}. Palabras por traducir: ${words}.`,
		"Escribe solo la traducción, sin traducción automática. No cambies el español ni el ID.",
		"Los ingredientes ya traducidos vienen de otros platos: corrígelos si aquí no encajan.",
	];
};

/** What is missing or stale in one language, as a file for a translator. */
export default async function exportTranslations(context, caller, data) {
	const { restaurantId, language, format } = parse(schema, data);
	await requireEditor(context, caller);
	const menu = await readMenu(context, restaurantId);
	const rows = await withTargets(context, dueRows(menu, language), language);
	if (rows.length === 0) throw new Refusal("nothing-to-translate");

	const words = rows.reduce((sum, row) => sum + row.words, 0);
	const notes = notesFor(menu.restaurant, language, words);
	const { extension, write } = FORMATS[format];
	const bytes = await write({ restaurantId, language, notes, words, rows });
	const title = `${menu.restaurant.name} ${SOURCE_LANGUAGE} ${language}`;
	return { ...download(title, extension, bytes), texts: rows.length, words };
}
