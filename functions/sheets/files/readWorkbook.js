import { Unzip, UnzipInflate, zipSync } from "fflate";
import readExcelFile from "read-excel-file/node";
import { invalid, Refusal } from "../../domain/Refusal.js";
import { columnNumber, withMergedCells } from "./mergedCells.js";
import { sheetPartsOf } from "./sheetParts.js";

const MOST_UNPACKED_BYTES = 20 * 1024 * 1024;
const MOST_CELLS = 5_000_000;
const STEP_BYTES = 4096;

/** Unpacks in small steps and counts what comes out, since an archive may understate its size. */
const partsOf = (zip) => {
	const parts = [];
	let size = 0;
	const unzip = new Unzip((file) => {
		const chunks = [];
		parts.push([file.name, chunks]);
		file.ondata = (error, chunk) => {
			if (error) throw error;
			size += chunk.length;
			chunks.push(chunk);
		};
		file.start();
	});
	unzip.register(UnzipInflate);
	for (let start = 0; start < zip.length; start += STEP_BYTES) {
		unzip.push(zip.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= zip.length);
		if (size > MOST_UNPACKED_BYTES) throw invalid("workbook-too-large");
	}
	return parts.map(([name, chunks]) => [name, Buffer.concat(chunks).toString("latin1")]);
};

// The reader fills in every cell up to the farthest one, so a stray cell could exhaust the memory.
const cellsSpannedBy = (part) => {
	let [rows, rowsWithCells, columns] = [0, 0, 0];
	for (const [, letters, row] of part.matchAll(/\sr=["']([A-Z]*)(\d+)/g)) {
		rows = Math.max(rows, row);
		if (letters) rowsWithCells = rows;
		columns = Math.max(columns, columnNumber(letters));
	}
	return rows + rowsWithCells * columns;
};

// The reader takes "#N/A" for an empty cell, which would drop an allergen from a chart unseen.
const withErrorsAsText = (parts) => {
	const retyped = (part) => Buffer.from(part.replace(/ t="e"(?=[ >])/g, ' t="str"'), "latin1");
	const files = Object.fromEntries(parts.map(([name, part]) => [name, retyped(part)]));
	return Buffer.from(zipSync(files, { level: 0 }));
};

const textOf = (value) => {
	if (value instanceof Date) return value.toISOString().slice(0, 10);
	// A formula's result has more decimals than its cell shows.
	return String(typeof value === "number" ? Math.round(value * 100) / 100 : (value ?? ""));
};

/** An XLSX file's sheets as `{name, isHidden, rows}`, with every cell as text. */
export const readWorkbook = async (zip) => {
	try {
		const parts = partsOf(zip);
		const cells = parts.reduce((sum, [, part]) => sum + cellsSpannedBy(part), 0);
		if (cells > MOST_CELLS) throw invalid("sheet-too-large");
		const sheetParts = sheetPartsOf(new Map(parts));
		return (await readExcelFile(withErrorsAsText(parts))).map(({ sheet, data }) => {
			const { xml, isHidden } = sheetParts.get(sheet) ?? {};
			const rows = data.map((row) => row.map(textOf));
			return { name: sheet, isHidden, rows: withMergedCells(rows, xml) };
		});
	} catch (error) {
		throw error instanceof Refusal ? error : invalid("file-unreadable");
	}
};
