import { uniteAllergens } from "../../domain/allergens.js";
import { ALLERGENS } from "../../domain/codes.js";
import { LIMITS } from "../../domain/limits.js";
import { invalid } from "../../domain/Refusal.js";
import { excerpt, isBlank, keyOf } from "../files/cells.js";
import { readTables } from "../files/readTables.js";
import { columnsOf, isUnread, mayRepeat } from "./columns.js";
import { INSTRUCTIONS_SHEET } from "./instructions.js";
import { readRow } from "./readRow.js";
import { holdsOnlyMarks } from "./rowAllergens.js";

const nameColumnOf = (columns) => columns.find(({ field }) => field === "originalName");
const isChart = ({ field }) => field === "chart";

// A title can say "Nombre" and a dish can be "Pescado", so the headings are the row that says most.
const scoreHeadings = (cells) => {
	const columns = columnsOf(cells);
	return nameColumnOf(columns) ? columns.filter((column) => !isUnread(column)).length : 0;
};

/** A chart often has "Alérgenos" across its columns, and their names on the row below. */
const withSubheadings = (table) => {
	const [first, ...rows] = table.rows;
	const { index } = nameColumnOf(columnsOf(table.headings));
	if (!first || !isBlank(first.cells[index])) return table;
	const below = first.cells.slice(0, table.headings.length);
	if (columnsOf(below).filter(isChart).length < 2) return table;
	return { ...table, rows, headings: table.headings.map((above, at) => below[at] || above) };
};

const columnsIn = ({ headings, rows }) => {
	const columns = columnsOf(headings);
	for (const column of columns.filter((each) => !mayRepeat(each))) {
		const first = columns.find(({ field }) => field === column.field);
		if (first !== column)
			throw invalid("column-repeated", { column: first.heading, other: column.heading });
	}
	const hasChart = columns.some(isChart);
	return columns.map((column) => ({
		...column,
		isLikeChart:
			hasChart &&
			column.field === "unknown" &&
			holdsOnlyMarks(rows.map(({ cells }) => cells[column.index])),
	}));
};

const isTotal = (cells) =>
	/^((sub)?total(e?s)?|suma?)$/.test(keyOf(cells.filter((cell) => /\p{L}/u.test(cell)).join()));

/** `heading` is the section that a row stands under, where its own cell is blank or merged. */
function* dishRowsOf({ rows, columns }, sheet) {
	const repeatsHeadings = (cells) =>
		columns.every(({ heading, index }) => keyOf(cells[index]) === keyOf(heading));
	let heading = sheet;
	for (const { row, cells } of rows) {
		if (repeatsHeadings(cells) || isTotal(cells)) continue;
		const { isSectionTitle, ...read } = readRow(columns, cells);
		heading = read.fields.section ?? heading;
		if (!isSectionTitle) yield { ...read, heading, at: sheet ? { row, sheet } : { row } };
	}
}

/** The allergens that a sheet has no way to declare: it has no list, and its chart lacks them. */
const missingFromChart = ({ columns }) =>
	columns.some(isChart) && !columns.some(({ field }) => field === "allergens")
		? ALLERGENS.filter((code) => !columns.some((each) => each.allergen === code && !each.ofTraces))
		: [];

/** A menu file's dish rows, from every sheet that has them, and what of it was not read. */
export const readMenuFile = async (upload) => {
	const all = await readTables(upload, scoreHeadings);
	const least = all.some(({ score }) => score > 1) ? 2 : 1;
	const tables = all
		.filter(({ score }) => score >= least)
		.map(withSubheadings)
		.map((table) => ({ ...table, columns: columnsIn(table) }));
	if (tables.length === 0) throw invalid("name-column-missing");

	const rows = [];
	for (const table of tables) {
		for (const row of dishRowsOf(table, tables.length > 1 ? excerpt(table.name) : null)) {
			if (rows.push(row) > LIMITS.dishes) throw invalid("too-many-dishes");
		}
	}
	if (rows.length === 0) throw invalid("file-without-dishes");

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
