import { LIMITS } from "../../domain/limits.js";

const MERGED_RANGE = /mergeCell\s+ref=["']([A-Z]+)(\d+):[A-Z]+(\d+)/g;

export const columnNumber = (letters) =>
	[...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/**
 * Repeats a cell that is merged downwards in each filled row that it spans. The reader gives it to
 * the first alone, which would take a shared X away from the other dishes.
 */
export const withMergedCells = (read, xml = "") => {
	const rows = read.map((cells) => (cells.some(Boolean) ? [...cells] : []));
	for (const [, letters, top, bottom] of xml.matchAll(MERGED_RANGE)) {
		const column = columnNumber(letters) - 1;
		const [first, ...others] = rows.slice(top - 1, Math.min(bottom, Number(top) + LIMITS.dishes));
		if (!first?.[column]) continue;
		for (const cells of others) if (cells.length > 0) cells[column] = first[column];
	}
	return rows;
};
