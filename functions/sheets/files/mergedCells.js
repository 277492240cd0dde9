import { posix } from "node:path";
import { DOMParser } from "@xmldom/xmldom";
import { LIMITS } from "../../domain/limits.js";

const MERGED_RANGE = /mergeCell\s+ref=["']([A-Z]+)(\d+):[A-Z]+(\d+)/g;

export const columnNumber = (letters) =>
	[...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

const elementsOf = (part, name) => {
	const document = new DOMParser().parseFromString(
		new TextDecoder().decode(Buffer.from(part, "latin1")),
		"text/xml",
	);
	return [...document.getElementsByTagNameNS("*", name)];
};

/** Each sheet's XML, by the sheet's name. */
const sheetPartsOf = (parts) => {
	const targets = new Map(
		elementsOf(parts.get("xl/_rels/workbook.xml.rels"), "Relationship").map((link) => [
			link.getAttribute("Id"),
			posix.resolve("/xl", link.getAttribute("Target")).slice(1),
		]),
	);
	return new Map(
		elementsOf(parts.get("xl/workbook.xml"), "sheet").map((sheet) => {
			const link = [...sheet.attributes].find(({ localName }) => localName === "id");
			return [sheet.getAttribute("name"), parts.get(targets.get(link?.value))];
		}),
	);
};

/**
 * Repeats a cell that is merged downwards in each filled row that it spans. The reader gives it to
 * the first alone, which would take a shared X away from the other dishes.
 */
export const withMergedCells = (sheets, parts) => {
	const xml = sheetPartsOf(parts);
	return sheets.map((sheet) => {
		const rows = sheet.rows.map((cells) => (cells.some(Boolean) ? [...cells] : []));
		for (const [, letters, top, bottom] of xml.get(sheet.name)?.matchAll(MERGED_RANGE) ?? []) {
			const column = columnNumber(letters) - 1;
			const [first, ...others] = rows.slice(top - 1, Math.min(bottom, Number(top) + LIMITS.dishes));
			if (!first?.[column]) continue;
			for (const cells of others) if (cells.length > 0) cells[column] = first[column];
		}
		return { ...sheet, rows };
	});
};
