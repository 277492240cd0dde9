import { invalid } from "../../domain/Refusal.js";
import { isBlank } from "../files/cells.js";
import { columnsOf, isChart, isUnread, mayBeHeading, mayRepeat } from "./columns.js";
import { qualifiesChart, senseOf } from "./headingSense.js";
import { holdsMarks } from "./rowAllergens.js";

const isOfChart = (column) => isChart(column) || column.field === "none";

const under = (upper, column) => {
	const sense = isOfChart(column) && senseOf(upper);
	if (!sense) return column;
	const heading = `${upper} · ${column.heading}`;
	return sense === "traces" && isChart(column)
		? { ...column, heading, ofTraces: true }
		: { heading, index: column.index, field: "doubtful" };
};

/** An upper heading is written once, and reaches to the next one or to the end of the chart. */
const underRow = (columns, cells) => {
	let upper = "";
	return columns.map((column) => {
		const cell = cells[column.index];
		if (!isBlank(cell)) upper = cell === column.heading ? "" : cell;
		if (!isOfChart(column) && !isUnread(column)) upper = "";
		return under(upper, column);
	});
};

const refuseRepeated = (columns) => {
	for (const column of columns.filter((each) => !mayRepeat(each))) {
		const first = columns.find(({ field }) => field === column.field);
		if (first !== column)
			throw invalid("column-repeated", { column: first.heading, other: column.heading });
	}
};

/** A table's columns, in the light of what stands above their headings and in their cells. */
export const columnsIn = ({ headings, above, rows }, sheetName) => {
	const plain = columnsOf(headings);
	refuseRepeated(plain);
	const chartStart = plain.findIndex(isChart);
	if (chartStart < 0) return plain;
	const titles = above.flatMap((cells) =>
		cells.slice(0, chartStart).filter((cell, at) => cell !== headings[at]),
	);
	const title = [...titles, sheetName].filter(mayBeHeading).find(qualifiesChart) ?? "";
	return above.reduce(underRow, plain).map((column) => ({
		...under(title, column),
		isLikeChart:
			column.field === "unknown" && holdsMarks(rows.map(({ cells }) => cells[column.index] ?? "")),
	}));
};
