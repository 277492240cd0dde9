import { DOMImplementation, DOMParser, onErrorStopParsing, XMLSerializer } from "@xmldom/xmldom";
import { SOURCE_LANGUAGE } from "../../domain/codes.js";
import { invalid } from "../../domain/Refusal.js";
import { tidy } from "../files/cells.js";

const NAMESPACE = "urn:oasis:names:tc:xliff:document:1.2";
const UNTOUCHED_STATES = ["new", "needs-translation"];
const DONE_STATES = ["translated", "final", "signed-off"];
const SUGGESTED = /fuzzy|suggestion|machine|\bmt\b|id-match|rejected/i;
const FROM_GLOSSARY = { state: "translated", "state-qualifier": "leveraged-glossary" };

const wordCount = (name, words) => [
	"count-group",
	{ name },
	[["count", { "count-type": "total", unit: "word" }, String(words)]],
];

const unitOf = ({ id, source, target, context, words, earlierSource, earlierTarget }) => [
	"trans-unit",
	{ id, "xml:space": "preserve" },
	[
		["source", {}, source],
		["target", target ? FROM_GLOSSARY : { state: "needs-translation" }, target],
		["note", {}, context],
		wordCount(id, words),
		earlierTarget && [
			"alt-trans",
			{ alttranstype: "previous-version" },
			[earlierSource && ["source", {}, earlierSource], ["target", {}, earlierTarget]],
		],
	],
];

/** An indented element from `[name, attributes, text or children]`. */
const elementOf = (document, [name, attributes, content], indent = "\n") => {
	const element = document.createElementNS(NAMESPACE, name);
	const addText = (text) => element.appendChild(document.createTextNode(text));
	for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, value);
	for (const child of Array.isArray(content) ? content.filter(Boolean) : []) {
		addText(`${indent}\t`);
		element.appendChild(elementOf(document, child, `${indent}\t`));
	}
	addText(Array.isArray(content) ? indent : tidy(content));
	return element;
};

export const writeXliff = ({ restaurantId, language, notes, words, rows }) => {
	const file = [
		"file",
		{
			original: restaurantId,
			datatype: "plaintext",
			"source-language": SOURCE_LANGUAGE,
			"target-language": language,
		},
		[
			["header", {}, [...notes.map((note) => ["note", {}, note]), wordCount("file", words)]],
			["body", {}, rows.map(unitOf)],
		],
	];
	const document = new DOMImplementation().createDocument(null, null);
	const root = elementOf(document, ["xliff", { version: "1.2" }, [file]]);
	return Buffer.from(
		`<?xml version="1.0" encoding="UTF-8"?>\n${new XMLSerializer().serializeToString(root)}\n`,
	);
};

const rootOf = (text) => {
	try {
		const parser = new DOMParser({ onError: onErrorStopParsing });
		return parser.parseFromString(text.trim(), "text/xml").documentElement;
	} catch (error) {
		throw invalid("xliff-damaged", { line: error.locator?.lineNumber || 1 });
	}
};

// Only a unit's own children: the target inside its <alt-trans> is the stale translation.
const childOf = (unit, name) => [...unit.childNodes].find(({ localName }) => localName === name);

/** Tools fill a target that nobody has worked on with the source, a near match or a machine's text. */
const isUntouched = (target, copiesSource) => {
	const state = target?.getAttribute("state");
	if (DONE_STATES.includes(state)) return false;
	const isSuggested = SUGGESTED.test(target?.getAttribute("state-qualifier") ?? "");
	return isSuggested || (copiesSource && UNTOUCHED_STATES.includes(state));
};

/** A returned XLIFF file's units, as `{row, id, source, target, targetLanguage}`. */
export const readXliff = (text) => {
	const root = rootOf(text);
	if (root.localName !== "xliff" || !root.getAttribute("version")?.startsWith("1."))
		throw invalid("xliff-version");
	return [...root.getElementsByTagNameNS("*", "file")]
		.flatMap((file) =>
			[...file.getElementsByTagNameNS("*", "trans-unit")].map((unit) => [file, unit]),
		)
		.map(([file, unit], index) => {
			const [source, target] = ["source", "target"].map((name) =>
				tidy(childOf(unit, name)?.textContent ?? ""),
			);
			return {
				row: index + 1,
				id: unit.getAttribute("id") ?? "",
				source,
				target: isUntouched(childOf(unit, "target"), target === source) ? "" : target,
				targetLanguage: file.getAttribute("target-language")?.slice(0, 2).toLowerCase(),
			};
		});
};
