import { LANGUAGES } from "../domain/codes.js";
import { targetLanguageRule } from "../domain/menuSchemas.js";
import { invalid } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { rememberTranslations } from "../editorial/glossary.js";
import { isEditor } from "../server/access.js";
import { importSchema, runImport } from "./runImport.js";
import { planTranslations } from "./translations/planTranslations.js";
import { readRowId } from "./translations/units.js";
import { readTranslationWorkbook } from "./translations/workbook.js";
import { readXliff } from "./translations/xliff.js";

const schema = importSchema.shape({ language: targetLanguageRule });

const readRows = async (upload, language) => {
	const isXml = upload.text?.trimStart().startsWith("<");
	const all = isXml ? readXliff(upload.text) : await readTranslationWorkbook(upload);
	const rows = all.filter(({ id, target }) => id || target);
	if (rows.length === 0) throw invalid("file-empty");
	const isForAnother = ({ id, targetLanguage }) =>
		[readRowId(id).language, targetLanguage].some(
			(named) => LANGUAGES.includes(named) && named !== language,
		);
	if (rows.some(isForAnother)) throw invalid("file-of-other-language");
	return { language, rows };
};

/** Takes in a translator's XLSX or XLIFF file. */
export default async function importTranslations(context, caller, data) {
	const { language, ...input } = parse(schema, data);
	const result = await runImport(context, caller, input, {
		may: isEditor,
		read: (upload) => readRows(upload, language),
		plan: planTranslations,
	});
	if (result.applied) await rememberTranslations(context, language, result.translations);
	return result;
}
