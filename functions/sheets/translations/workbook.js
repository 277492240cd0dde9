import { invalid } from "../../domain/Refusal.js";
import { keyOf } from "../files/cells.js";
import { numberCell, textCell, writeWorkbook } from "../files/download.js";
import { readTables } from "../files/readTables.js";

const HEADINGS = { id: "ID", source: "Español", target: "Traducción" };

const text = (field, width, heading = HEADINGS[field]) => ({
	heading,
	width,
	cell: (row) => textCell(row[field]),
});

const COLUMNS = [
	text("context", 40, "Contexto"),
	text("source", 50),
	text("target", 50),
	{ heading: "Palabras", width: 10, cell: ({ words }) => numberCell(words) },
	text("earlierSource", 36, "Español anterior"),
	text("earlierTarget", 36, "Traducción anterior"),
	text("id", 60),
];

export const writeTranslationWorkbook = ({ language, notes, rows }) =>
	writeWorkbook([{ name: `es-${language}`, notes, columns: COLUMNS, items: rows }]);

const indexesIn = (cells) => {
	const keys = cells.map(keyOf);
	return Object.values(HEADINGS).map((heading) => keys.indexOf(keyOf(heading)));
};

const scoreHeadings = (cells) => (indexesIn(cells).includes(-1) ? 0 : 1);

/** A returned sheet's rows, as `{row, id, source, target}`. */
export const readTranslationWorkbook = async (upload) => {
	const tables = (await readTables(upload, scoreHeadings)).filter(({ score }) => score > 0);
	if (tables.length === 0) throw invalid("translation-columns-missing");
	return tables.flatMap(({ headings, rows }) => {
		const indexes = indexesIn(headings);
		return rows.map(({ row, cells }) => {
			const [id, source, target] = indexes.map((index) => cells[index] ?? "");
			return { row, id, source, target };
		});
	});
};
