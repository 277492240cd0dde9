import { DOMParser, XMLSerializer } from "@xmldom/xmldom";
import readExcelFile from "read-excel-file/node";
import writeExcelFile from "write-excel-file/node";
import { openUpload } from "../../functions/sheets/files/upload.js";
import { planMenu } from "../../functions/sheets/menu/planMenu.js";
import { readMenuFile } from "../../functions/sheets/menu/readMenuFile.js";
import { aDish, localized } from "./menus.js";

export const base64Of = (file) => Buffer.from(file).toString("base64");

export const bytesOf = ({ fileBase64 }) => Buffer.from(fileBase64, "base64");

/** An XLSX file from `{sheetName: rows}`. */
export const workbookOf = (sheets) =>
	writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

export const rowsOf = async (workbook) => (await readExcelFile(workbook))[0].data;

/** A stored menu of one section, "Entrantes", that holds `aDish(fields)` for each of `dishes`. */
export const menuOf = (dishes = [], status = "draft") => ({
	restaurant: { id: "place", status, description: {} },
	sections: dishes.length ? [{ id: "starters", title: localized("Entrantes"), position: 0 }] : [],
	dishes: dishes.map((fields, position) => aDish({ sectionId: "starters", position, ...fields })),
});

/** What importing a file would do to a menu: its preview, and the `menu` that results. */
export const planOf = async (file, stored = menuOf()) => {
	const { menu, preview } = planMenu(stored, await readMenuFile(openUpload(base64Of(file))));
	return { ...preview, menu };
};

/** An exported sheet as a translator returns it. `translate(spanish)` may leave a row alone. */
export const translatedWorkbook = async (workbook, translate) => {
	const rows = await rowsOf(workbook);
	const first = rows.findIndex((row) => row.includes("Español"));
	const [source, target] = ["Español", "Traducción"].map((name) => rows[first].indexOf(name));
	for (const row of rows.slice(first + 1)) row[target] = translate(row[source]) ?? row[target];
	return workbookOf({ Hoja1: rows });
};

export const translatedXliff = (xliff, translate) => {
	const document = new DOMParser().parseFromString(xliff.toString(), "text/xml");
	for (const unit of Array.from(document.getElementsByTagName("trans-unit"))) {
		const translation = translate(unit.getElementsByTagName("source")[0].textContent);
		if (!translation) continue;
		const target = unit.getElementsByTagName("target")[0];
		target.textContent = translation;
		target.setAttribute("state", "translated");
	}
	return Buffer.from(new XMLSerializer().serializeToString(document));
};
