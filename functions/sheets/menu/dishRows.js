import { PORTIONS } from "../../domain/codes.js";
import { columnFor } from "./columns.js";
import { preambleProblems, spillProblems } from "./misplacedCells.js";
import { readRow } from "./readRow.js";
import { titleRowsOf } from "./sectionTitles.js";

const asSection = (column) =>
	column.field === "originalName" ? { ...column, field: "section" } : column;

const listsOnlyAllergens = (columns) => {
	const has = (field) => columnFor(columns, field);
	return ["chart", "allergens", "traces"].some(has) && !["price", ...PORTIONS].some(has);
};

/**
 * A sheet's dishes as `{at, fields, said, problems, isFromChart}`. A row that names no section takes
 * the one above it in its table. `place` is what `at` says besides the row's number.
 */
export function* dishRowsOf({ preamble, tables, delimiter }, place) {
	for (const { row, cells } of preamble) {
		const problems = preambleProblems(tables[0].columns, cells);
		if (problems.length > 0) yield { at: { row, ...place }, fields: {}, problems };
	}

	let unusedTitle;
	for (const { columns, rows } of tables) {
		const titles = titleRowsOf({ columns, rows });
		const isFromChart = listsOnlyAllergens(columns);
		let section = unusedTitle;
		for (const each of rows) {
			const read = readRow(titles.has(each) ? columns.map(asSection) : columns, each.cells);
			const spills = spillProblems(columns, each.cells, delimiter);
			section = read.fields.section ?? section;
			unusedTitle = read.isSectionTitle && spills.length === 0 ? section : undefined;
			if (unusedTitle) continue;
			yield {
				at: { row: each.row, ...place },
				fields: { ...read.fields, section },
				said: read.said,
				problems: [...read.problems, ...spills],
				hasBlankIngredients: Boolean(columnFor(columns, "ingredients")) && !read.fields.ingredients,
				isFromChart,
			};
		}
	}
}
