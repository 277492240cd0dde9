import writeExcelFile from "write-excel-file/node";
import { wordsOf } from "../../domain/text.js";

const MIME_TYPES = {
	xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
	xlf: "application/x-xliff+xml",
};

/** What an export answers with. */
export const download = (title, extension, bytes) => ({
	fileName: `${wordsOf(title).join("-")}.${extension}`,
	mimeType: MIME_TYPES[extension],
	fileBase64: bytes.toString("base64"),
});

/** The Text format keeps "=…", "+…", "-…" and "@…" from becoming formulas, even when edited. */
export const textCell = (value) => ({
	value: value ?? "",
	type: String,
	format: "@",
	wrap: true,
	alignVertical: "top",
});

export const numberCell = (value, format = "0") => ({
	value,
	type: Number,
	format,
	alignVertical: "top",
});

const headingCell = (heading) => ({
	...textCell(heading),
	fontWeight: "bold",
	textColor: "#FFFFFF",
	backgroundColor: "#0B5F66",
});

/**
 * An XLSX file. A sheet is `{name, notes?, columns, items}`: its notes stand above the headings,
 * and each column is `{heading, width, cell(item)}`.
 */
export const writeWorkbook = (sheets) =>
	writeExcelFile(
		sheets.map(({ name, notes = [], columns, items }) => ({
			sheet: name,
			stickyRowsCount: notes.length + 1,
			columns: columns.map(({ width }) => ({ width })),
			data: [
				...notes.map((note) => [{ ...textCell(note), wrap: false }]),
				columns.map(({ heading }) => headingCell(heading)),
				...items.map((item) => columns.map(({ cell }) => cell(item))),
			],
		})),
	).toBuffer();
