import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { localized } from "../support/menus.js";
import { RUNS, SEED } from "../support/properties.js";
import { menuOf, planOf } from "../support/sheets.js";

const STORED = menuOf([
	{ id: "flan", originalName: "Flam", name: localized("Flan"), allergens: ["eggs"] },
	{ id: "rice", originalName: "Arròs", priceUnit: "person", minPersons: 2, traces: ["fish"] },
]);

const CELLS = {
	Plato: ["Flam", "FLAN", "Arròs", "Pan", "Sopa"],
	Precio: ["9,50", "6", "12 € por persona"],
	Sección: ["", "Entrantes", "Postres"],
	ID: ["", "flan", "rice", "unknown"],
	"Nombre en español": ["", "Flan", "Pan"],
	Ingredientes: ["", "aceite de oliva", "sal, Sal"],
	Alérgenos: ["", "huevo", "pescado, trazas de leche", "ninguno"],
	Trazas: ["", "huevo", "no"],
};

const sheets = fc.subarray(Object.keys(CELLS).slice(2)).chain((optional) => {
	const headings = ["Plato", "Precio", ...optional];
	const row = fc.tuple(...headings.map((heading) => fc.constantFrom(...CELLS[heading])));
	return fc
		.array(row, { minLength: 1, maxLength: 3 })
		.map((rows) => [headings, ...rows].map((cells) => cells.join(";")).join("\n"));
});

test("a sheet that was imported can be sent again: it has no problem and changes nothing", () =>
	fc.assert(
		fc.asyncProperty(sheets, async (sheet) => {
			const first = await planOf(sheet, STORED);
			fc.pre(first.problems.length === 0);
			const second = await planOf(sheet, first.menu);
			assert.deepEqual(second.problems, []);
			assert.deepEqual(
				second.dishes.filter(({ status }) => status !== "unchanged"),
				[],
			);
		}),
		{ seed: SEED, numRuns: 100 * RUNS },
	));
