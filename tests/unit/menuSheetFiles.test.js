import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { ALLERGENS, PORTIONS, PRICE_UNITS } from "../../functions/domain/codes.js";
import { withDishFields } from "../../functions/domain/menu.js";
import { writeMenuFile } from "../../functions/sheets/menu/writeMenuFile.js";
import { menuOf, planOf, rowsOf, workbookOf } from "../support/sheets.js";

const HEADINGS = ["Sección", "Plato", "Descripción", "Precio", "Ingredientes", "Alérgenos"];
const ROWS = [
	[
		"Entrantes",
		"Croquetas de jamón",
		'Las "de siempre"; cremosas',
		"12,50",
		"jamón, bechamel (leche, harina)",
		"gluten, lácteos",
	],
	["Entrantes", "Pulpo a la gallega", "", "19,90", "pulpo, pimentón", "moluscos"],
	["Postres", "Piña asada", "Con azúcar moreno", "6", "piña", "ninguno"],
];
const DISHES = [
	[
		"Entrantes",
		"Croquetas de jamón",
		'Las "de siempre"; cremosas',
		1250,
		["jamón", "bechamel (leche, harina)"],
		["gluten", "milk"],
		false,
	],
	["Entrantes", "Pulpo a la gallega", "", 1990, ["pulpo", "pimentón"], ["molluscs"], false],
	["Postres", "Piña asada", "Con azúcar moreno", 600, ["piña"], [], true],
];
const FIELDS =
	"section originalName description priceCents ingredients allergens noListedAllergens";
const MENU = [HEADINGS, ...ROWS];

const csv = (rows, { delimiter = ";", newline = "\n", pad = "" } = {}) => {
	const quoted = (cell) =>
		cell.includes(delimiter) || cell.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell;
	return rows
		.map((row) => row.map((cell) => pad + quoted(cell) + pad).join(delimiter) + newline)
		.join("");
};
const priced = (price) => [HEADINGS, ROWS[0].with(3, price), ...ROWS.slice(1)];
const headed = (headings) => csv([headings.split(","), ...ROWS]);
const windows1252 = (text) => Buffer.from(text.replaceAll("€", "\x80"), "latin1");
const titled = [
	["Carta de verano, 2027"],
	[],
	HEADINGS,
	ROWS[0],
	["", "", ""],
	...ROWS.slice(1),
	[],
];

describe("one menu gives the same dishes", () => {
	const FILES = {
		"with commas": csv(MENU, { delimiter: "," }),
		"with semicolons": csv(MENU),
		"with tabs": csv(MENU, { delimiter: "\t" }),
		"from Excel on a Spanish Windows": windows1252(csv(priced("12,50 €"), { newline: "\r\n" })),
		"with a BOM and CRLF": `\ufeff${csv(MENU, { newline: "\r\n" })}`,
		"as Excel's Unicode text": Buffer.from(`\ufeff${csv(MENU, { delimiter: "\t" })}`, "utf16le"),
		"with a title and empty rows": csv(titled),
		"with stray spaces": csv(MENU, { delimiter: ",", pad: "  " }).replace("a la", "a\u00a0 la"),
		"with the price 12.5": csv(priced("12.5")),
		"with the price 12,50 €": csv(priced("12,50 €"), { delimiter: "," }),
		"with its columns reversed": csv(MENU.map((row) => row.toReversed())),
		"with other Spanish headings": headed(
			"CATEGORIA,NOMBRE,DESCRIPCION,P.V.P. (€),INGREDIENTES,ALERGENOS",
		),
		...Object.fromEntries(
			["Precio carta", "PVP sala", "Precio unitario", "Importe"].map((price) => [
				`with a till's headings and ${price}`,
				headed(
					`Familia,Nombre del producto,Descripción,${price},Ingredientes principales,Alérgenos`,
				),
			]),
		),
		"with Catalan headings": headed("Secció,Nom del plat,Descripció,Preu,Ingredients,Al·lèrgens"),
		"with English headings": headed("category,dish,description,price,ingredients,allergens"),
		"with each section named once": csv([
			HEADINGS,
			ROWS[0],
			ROWS[1].with(0, ""),
			HEADINGS,
			["Postres"],
			ROWS[2].with(0, ""),
		]),
		"with a section spelled two ways": csv(MENU.with(2, ROWS[1].with(0, "ENTRANTES."))),
		"with a total": csv([...MENU, ["", "Total", "", "38,40"]]),
		"as XLSX": workbookOf({ Hoja1: priced(12.5) }),
		"as XLSX with a computed price": workbookOf({ Hoja1: priced(11.3636 * 1.1) }),
		"as XLSX with a cover and a title": workbookOf({
			Portada: [["Nombre", "Can Pep"]],
			Carta: titled,
		}),
		"as XLSX with a sheet a section": workbookOf({
			Entrantes: MENU.slice(0, 3).map((row) => row.slice(1)),
			Postres: [HEADINGS.slice(1), ROWS[2].slice(1)],
		}),
	};
	for (const [name, file] of Object.entries(FILES)) {
		test(name, async () => {
			const { dishes, problems } = await planOf(await file);
			assert.deepEqual(problems, []);
			assert.deepEqual(
				dishes.map((dish) => FIELDS.split(" ").map((field) => dish[field])),
				DISHES,
			);
		});
	}
});

const withSheet = async (edit, rows = MENU) => {
	const parts = unzipSync(await workbookOf({ Carta: rows }));
	const path = "xl/worksheets/sheet1.xml";
	return Buffer.from(zipSync({ ...parts, [path]: strToU8(edit(strFromU8(parts[path]))) }));
};

describe("a file is refused with its cause", () => {
	const HUGE = 30_000_000;
	const huge = withSheet((xml) => xml.padEnd(HUGE));
	const understated = async () => {
		const zip = Buffer.from(await huge);
		const size = Buffer.from(Uint32Array.of(HUGE).buffer);
		while (zip.includes(size)) zip.writeUInt32LE(1000, zip.indexOf(size));
		return zip;
	};
	const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
	const manyDishes = Array.from({ length: 401 }, (_, index) => `Tapa ${index};5`).join("\n");

	const FILES = [
		["no name column", csv(MENU.map((row) => row.toSpliced(1, 1))), "name-column-missing"],
		["two price columns", "Plato;Precio;PVP\nPan;2;3", "column-repeated"],
		["a PDF", "%PDF-1.7\n1 0 obj", "file-is-pdf"],
		["an old workbook", Buffer.from("d0cf11e0a1b11ae1", "hex"), "file-is-old-excel"],
		["a photo", Buffer.from("89504e470d0a1a0a0000000d49484452", "hex"), "file-unreadable"],
		["another archive", zipSync({ "word/document.xml": strToU8("<a/>") }), "file-unreadable"],
		[
			"half a workbook",
			workbookOf({ Carta: MENU }).then((zip) => zip.subarray(0, 900)),
			"file-unreadable",
		],
		["only empty rows", ";;\n\n", "file-empty"],
		["an unfilled template", writeMenuFile(menuOf()), "file-without-dishes"],
		["a quote that swallows the rows below", 'Plato;Precio\n"Pan;2\nSopa;3', "file-quote"],
		["over 2 MB", csv(MENU).padEnd(2 * 1024 * 1024 + 1), "file-too-large"],
		["401 dishes", `Plato;Precio\n${manyDishes}`, "too-many-dishes"],
		["a workbook that unpacks to a huge size", huge, "workbook-too-large"],
		["one that understates that size", understated(), "workbook-too-large"],
		[
			"a cell in the farthest corner",
			withSheet((xml) => xml.replace("</sheetData>", farCell)),
			"sheet-too-large",
		],
	];
	for (const [name, file, reason] of FILES)
		test(name, async () => assert.rejects(planOf(await file), { reason }));
});

test("a short file with few accents keeps them, in UTF-8 and in Windows-1252", async () => {
	const text = `${HEADINGS.join(";")}\nEntrantes;Tortilla de patatas;De la casa;8;patata;huevo`;
	for (const file of [text, windows1252(text)]) {
		const [{ section, description, allergens }] = (await planOf(file)).dishes;
		assert.deepEqual([section, description, allergens], ["Entrantes", "De la casa", ["eggs"]]);
	}
});

test("a formula's error in a chart is a problem, not a blank", async () => {
	const rows = [
		["Plato", "Precio", "Gluten", "Leche"],
		["Flan", 5, "X", 777],
	];
	const file = await withSheet(
		(xml) => xml.replace(/<c r="D2".*?777/, '<c r="D2" t="e"><v>#N/A'),
		rows,
	);
	const [{ reason, value }] = (await planOf(file)).problems;
	assert.deepEqual([reason, value], ["allergen-mark-unknown", "#N/A"]);
});

test("problems carry the row number that a spreadsheet shows", async () => {
	const rows = titled.with(5, ROWS[1].with(3, "s/m")).with(3, ROWS[0].with(2, 'Dos\n"líneas"'));
	for (const file of [csv(rows), await workbookOf({ Carta: rows })]) {
		assert.deepEqual((await planOf(file)).problems, [
			{
				row: 6,
				dishName: "Pulpo a la gallega",
				reason: "price-invalid",
				column: "Precio",
				value: "s/m",
			},
		]);
	}
});

test("exported text that looks like a formula stays text", async () => {
	const names = ["=1+1", "+34 tapas", "-20% bravas", "@casa"];
	const file = await writeMenuFile(menuOf(names.map((originalName) => ({ originalName }))));
	assert.deepEqual(
		(await rowsOf(file)).slice(1).map((row) => row[1]),
		names,
	);
	assert.doesNotMatch(strFromU8(unzipSync(file)["xl/worksheets/sheet1.xml"]), /<f[ >]/);
});

test("any exported menu imports back with no change", async () => {
	const unit = fc.constantFrom(..."aAñ1 ,;.\"'()[]=+-@<&\n\t김🌶", "\r\n", "_x000D_", "Plato");
	const text = fc
		.string({ unit, maxLength: 12 })
		.map((each) => each.trim())
		.filter((each) => /[^-]/.test(each));
	const priceCents = fc.integer({ min: 0, max: 100_000 });
	const dish = fc.record({
		originalName: fc.oneof(text, fc.constant("Vino")),
		name: text,
		description: fc.oneof(text, fc.constant("")),
		priceCents,
		priceUnit: fc.constantFrom(...PRICE_UNITS),
		minPersons: fc.option(fc.integer({ min: 1, max: 12 })),
		portion: fc.option(
			fc
				.tuple(fc.constantFrom(...PORTIONS), priceCents)
				.map(([kind, cents]) => ({ kind, priceCents: cents })),
		),
		ingredients: fc.array(text, { maxLength: 6 }),
		allergens: fc.subarray(ALLERGENS),
		traces: fc.subarray(ALLERGENS),
		noListedAllergens: fc.boolean(),
		sectionId: fc.constant("starters"),
	});
	const property = fc.asyncProperty(fc.array(dish, { minLength: 8 }), async (dishes) => {
		const stored = dishes.reduce(
			(menu, fields, at) => withDishFields(menu, `d${at}`, fields),
			menuOf([{}]),
		);
		const { menu, problems, ignoredColumns, ignoredSheets, ...preview } = await planOf(
			await writeMenuFile(stored),
			stored,
		);
		assert.deepEqual([problems, ignoredColumns, ignoredSheets], [[], [], []]);
		assert.equal(preview.dishes.length, stored.dishes.length);
		assert.deepEqual(menu, stored);
	});
	await fc.assert(property, { seed: 6, numRuns: 40 });
});
