import { dishFieldsSchema } from "../../domain/menuSchemas.js";
import { filledIn } from "../files/cells.js";
import { cellProblem } from "../problems.js";
import { cellUnder, columnFor } from "./columns.js";

const TEXT_FIELDS = ["section", "originalName", "name", "description", "ingredients"];

const withoutHeading = (cell) => [cellProblem("cell-without-heading", { heading: "", cell })];

/** Whether "12,50" has left its cents in the column of text after the price. */
const hasSplitPrice = (columns, cells) => {
	const at = columnFor(columns, "price")?.index;
	return (
		TEXT_FIELDS.includes(columns[at + 1]?.field) &&
		/^\d+,\d\d?( ?€)?$/.test(`${cells[at]},${cells[at + 1]}`)
	);
};

/** An unquoted "12,50" or "gluten,leche" pushes the rest of its row out of place. */
export const spillProblems = (columns, cells, delimiter) => {
	const hasCommas = delimiter === ",";
	const width = hasCommas ? columns.findLastIndex(({ heading }) => heading) + 1 : columns.length;
	const [spilled] = filledIn(cells.slice(width));
	if (spilled) return withoutHeading(spilled);
	const isSplit = hasCommas && (cells.length > columns.length || hasSplitPrice(columns, cells));
	return isSplit && filledIn(cells).length > 1 ? [{ reason: "comma-unquoted" }] : [];
};

/** A row above the headings is passed over as a title, unless it has a dish's name and price. */
export const preambleProblems = (columns, cells) => {
	const [name, price] = ["originalName", "price"].map((field) => cellUnder(columns, field, cells));
	return name && dishFieldsSchema.fields.priceCents.isValidSync(price) ? withoutHeading(name) : [];
};
