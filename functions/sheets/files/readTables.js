import { CsvError, parse } from "csv-parse/sync";
import { invalid } from "../../domain/Refusal.js";
import { isBlank, MOST_COLUMNS, tidy } from "./cells.js";
import { readWorkbook } from "./readWorkbook.js";

const DELIMITERS = [";", ",", "\t", "|"];
const HEADINGS_WITHIN = { rows: 30, characters: 20_000 };
const MOST_ROWS = 20_000;

const CSV = {
	record_delimiter: ["\r\n", "\n", "\r"],
	relax_column_count: true,
	relax_quotes: true,
	trim: true,
};

const best = (items, scoreOf) => {
	const scores = items.map(scoreOf);
	return items[scores.indexOf(Math.max(...scores))];
};

const tableOf = ({ name, isHidden, delimiter, rows }, scoreHeadings) => {
	const filled = rows
		.map((cells, index) => ({ row: index + 1, cells: cells.map((cell) => cell && tidy(cell)) }))
		.filter(({ cells }) => !cells.every(isBlank));
	const scoreOf = ({ cells }) => scoreHeadings(cells.slice(0, MOST_COLUMNS));
	const header = best(filled.slice(0, HEADINGS_WITHIN.rows), scoreOf) ?? { cells: [] };
	return {
		name,
		delimiter,
		score: isHidden ? 0 : scoreOf(header),
		above: filled.filter(({ row }) => row < header.row),
		headings: header.cells.slice(0, MOST_COLUMNS),
		rows: filled.filter(({ row }) => row > header.row),
	};
};

const readCsv = (text, scoreHeadings) => {
	// Counting separators misleads where prices and ingredients hold commas; the headings do not.
	const start = text.slice(0, HEADINGS_WITHIN.characters);
	const delimiter = best(DELIMITERS, (each) => {
		const rows = parse(start, { ...CSV, delimiter: each, skip_records_with_error: true });
		return tableOf({ rows }, scoreHeadings).score;
	});
	try {
		const rows = parse(text, { ...CSV, delimiter, to: MOST_ROWS + 1 });
		if (rows.length > MOST_ROWS) throw invalid("sheet-too-large");
		return [{ name: null, delimiter, rows }];
	} catch (error) {
		throw error instanceof CsvError ? invalid("file-quote", { row: error.records + 1 }) : error;
	}
};

/**
 * An upload's sheets as `{name, delimiter, score, above, headings, rows}`. The headings are the early
 * row to which `scoreHeadings(cells)` gives most; a hidden sheet scores nothing. `above` and `rows`
 * are the filled rows around them, as `{row, cells}`, numbered as a spreadsheet program shows them.
 */
export const readTables = async ({ zip, text }, scoreHeadings) => {
	const sheets = zip ? await readWorkbook(zip) : readCsv(text, scoreHeadings);
	const tables = sheets
		.map((sheet) => tableOf(sheet, scoreHeadings))
		.filter(({ headings }) => headings.length > 0);
	if (tables.length === 0) throw invalid("file-empty");
	return tables;
};
