import { parsePrice } from "../../domain/price.js";
import { filledIn, isBlank, keyOf } from "../files/cells.js";
import { cellUnder, columnFor, columnsOf, fieldNamedBy, isChart } from "./columns.js";
import { columnsIn } from "./tableColumns.js";

const isTotal = (cells) =>
	/^((sub)?total(e?s)?|suma?)$/.test(keyOf(cells.filter((cell) => /\p{L}/u.test(cell)).join()));

const repeats = (cells, other) =>
	other.every((cell, at) => cell === cells[at] || keyOf(cell) === keyOf(cells[at])) &&
	filledIn(cells).length === filledIn(other).length;

/** A dish can be "Copa" and its section "Platos", so a row is first tried as a dish. */
const isHeadings = (cells, table) => {
	if (table && !fieldNamedBy(cellUnder(table.columns, "originalName", cells))) return false;
	if (table && parsePrice(cellUnder(table.columns, "price", cells)) !== null) return false;
	const columns = columnsOf(cells);
	const has = (field) => Boolean(columnFor(columns, field));
	return has("originalName") && ["price", "allergens", "chart"].some(has);
};

/** A chart often has "Alérgenos" across its columns, and their names on the row below. */
const isSubheadings = (cells, { columns, rows, hasSubheadings }) =>
	!hasSubheadings &&
	rows.length === 0 &&
	isBlank(cellUnder(columns, "originalName", cells)) &&
	columnsOf(cells).filter(isChart).length > 1;

const tableUnder = (above, headings) => ({
	above,
	headings,
	headingRows: [...above, headings],
	columns: columnsOf(headings),
	rows: [],
});

const withSubheadings = ({ headings, headingRows }, below) => ({
	...tableUnder(
		headingRows,
		headings.map((upper, at) => below[at] || upper),
	),
	headingRows: [...headingRows, below],
	hasSubheadings: true,
});

/** What of a table stands over the next: headings that have no dishes, or a closing title. */
const leftOver = ({ headingRows, rows }) =>
	rows.length === 0
		? headingRows.slice(-2)
		: [rows.at(-1).cells].filter((cells) => filledIn(cells).length === 1);

/**
 * A sheet's `tables`, one for each different row of headings, as `{columns, rows}` without totals
 * and repeated headings; and the `preamble`, the rows above the first.
 */
export const tablesIn = (sheet) => {
	const header = { cells: sheet.headings };
	const preamble = [];
	const tables = [];
	for (const row of [...sheet.above, header, ...sheet.rows]) {
		const { cells } = row;
		const table = tables.at(-1);
		if (table?.headingRows.some((other) => repeats(cells, other)) || isTotal(cells)) continue;
		if (row === header || isHeadings(cells, table))
			tables.push(tableUnder(table ? leftOver(table) : preamble.map((each) => each.cells), cells));
		else if (!table) preamble.push(row);
		else if (isSubheadings(cells, table)) tables.push(withSubheadings(tables.pop(), cells));
		else table.rows.push(row);
	}
	return {
		preamble,
		tables: tables.map((table) => ({ rows: table.rows, columns: columnsIn(table, sheet.name) })),
	};
};
