import { posix } from "node:path";
import { DOMParser } from "@xmldom/xmldom";

const elementsOf = (part, name) => {
	const document = new DOMParser().parseFromString(
		new TextDecoder().decode(Buffer.from(part, "latin1")),
		"text/xml",
	);
	return [...document.getElementsByTagNameNS("*", name)];
};

/** Each sheet's `{xml, isHidden}`, by the sheet's name. */
export const sheetPartsOf = (parts) => {
	const targets = new Map(
		elementsOf(parts.get("xl/_rels/workbook.xml.rels"), "Relationship").map((link) => [
			link.getAttribute("Id"),
			posix.resolve("/xl", link.getAttribute("Target")).slice(1),
		]),
	);
	return new Map(
		elementsOf(parts.get("xl/workbook.xml"), "sheet").map((sheet) => {
			const link = [...sheet.attributes].find(({ localName }) => localName === "id");
			const isHidden = ["hidden", "veryHidden"].includes(sheet.getAttribute("state"));
			return [sheet.getAttribute("name"), { xml: parts.get(targets.get(link?.value)), isHidden }];
		}),
	);
};
