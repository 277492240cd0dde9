import { uniteAllergens } from "../../domain/allergens.js";
import { ALLERGENS } from "../../domain/codes.js";
import { LIMITS } from "../../domain/limits.js";
import { invalid } from "../../domain/Refusal.js";
import { excerpt } from "../files/cells.js";
import { readTables } from "../files/readTables.js";
import { columnFor, columnsOf, isChart, isUnread } from "./columns.js";
import { dishRowsOf } from "./dishRows.js";
import { INSTRUCTIONS_SHEET } from "./instructions.js";
import { joinCharts } from "./joinCharts.js";
import { tablesIn } from "./sheetTables.js";

// Room for each dish to recur in a chart, and for titles, totals and repeated headings.
const MOST_ROWS = 5 * LIMITS.dishes;

// A title can say "Nombre" and a dish can be "Pescado", so the headings are the row that says most.
const scoreHeadings = (cells) => {
	const columns = columnsOf(cells);
	return columnFor(columns, "originalName")
		? columns.filter((column) => !isUnread(column)).length
		: 0;
};

/** `heading` is a row's section, else its sheet's name where the dishes are on several sheets. */
const rowsIn = (sheets) => {
	const read = sheets.flatMap((sheet) => [
		...dishRowsOf(sheet, sheets.length > 1 && { sheet: excerpt(sheet.name) }),
	]);
	const rows = joinCharts(read);
	const sheetsOf = (list) => new Set(list.map(({ at }) => at.sheet)).size;
	const joinedSheets = sheetsOf(read) - sheetsOf(rows);
	const isBySheet = sheets.length - joinedSheets > 1;
	return rows.map((row) => ({
		...row,
		heading: row.fields.section ?? (isBySheet ? row.at.sheet : null),
	}));
};

/** The allergens that a sheet has no way to declare: it has no list, and its chart lacks them. */
const missingFromChart = ({ columns }) =>
	columns.some(isChart) && !columnFor(columns, "allergens")
		? ALLERGENS.filter((code) => !columns.some((each) => each.allergen === code && !each.ofTraces))
		: [];

/** A menu file's dish rows, from every sheet that has them, and what of it was not read. */
export const readMenuFile = async (upload) => {
	const all = await readTables(upload, scoreHeadings);
	const least = all.some(({ score }) => score > 1) ? 2 : 1;
	const menuSheets = all.filter(({ score }) => score >= least);
	if (menuSheets.length === 0) throw invalid("name-column-missing");
	if (menuSheets.flatMap((sheet) => sheet.rows).length > MOST_ROWS)
		throw invalid("too-many-dishes");

	const sheets = menuSheets.map((sheet) => ({ ...sheet, ...tablesIn(sheet) }));
	const rows = rowsIn(sheets);
	if (rows.length > LIMITS.dishes) throw invalid("too-many-dishes");
	if (rows.length === 0) throw invalid("file-without-dishes");

	const tables = sheets.flatMap((sheet) => sheet.tables).filter((table) => table.rows.length > 0);
	const unread = tables.flatMap(({ columns }) => columns.filter(isUnread));
	return {
		rows,
		missingFromChart: uniteAllergens(...tables.map(missingFromChart)),
		ignoredColumns: [...new Set(unread.map(({ heading }) => excerpt(heading)))].filter(Boolean),
		ignoredSheets: all
			.filter(({ score, name }) => score < least && name !== INSTRUCTIONS_SHEET)
			.map(({ name }) => excerpt(name)),
	};
};
