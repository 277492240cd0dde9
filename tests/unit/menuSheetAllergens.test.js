import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { ALLERGENS } from "../../functions/domain/codes.js";
import { menuOf, planOf, workbookOf } from "../support/sheets.js";

const ALL_FOURTEEN = [
	"Gluten;Crustáceos;Huevos;Pescado;Cacahuetes;Soja;Lácteos;Frutos de cáscara;Apio;Mostaza;Granos de sésamo;Dióxido de azufre y sulfitos;Altramuces;Moluscos",
	"Gluten;Crustacis;Ous;Peix;Cacauets;Soia;Llet;Fruits secs;Api;Mostassa;Sèsam;Sulfits;Tramussos;Mol·luscs",
	"Gluten;Crustaceans;Eggs;Fish;Peanuts;Soy;Milk;Tree nuts;Celery;Mustard;Sesame;Sulphites;Lupin;Molluscs",
];

const planRow = (headings, cells, stored) =>
	planOf(
		`Plato;Precio;${headings}\nSopa;9,50;${cells}`,
		menuOf(stored && [{ originalName: "Sopa", ...stored }]),
	);

/** A row's outcome in short: its problems, or its allergens with "~" before each trace. */
const outcomeOf = async (...row) => {
	const { dishes, problems } = await planRow(...row);
	if (problems.length > 0) return problems.map(({ reason }) => reason).join(" ");
	const [{ allergens, traces, noListedAllergens }] = dishes;
	const declared = noListedAllergens ? ["none"] : allergens;
	return [...declared, ...traces.map((code) => `~${code}`)].join(" ") || "undeclared";
};

describe("a list of allergens", () => {
	const LISTS = {
		"lácteos, lactosa, LECHE, llet": "milk",
		"Huevo y frutos secos; sulfitos.": "eggs nuts sulphites",
		"gluten/huevo - mol.luscs": "gluten eggs molluscs",
		"gluten (trigo, cebada)\nleche y derivados": "gluten milk",
		"": "undeclared",
		"-": "undeclared",
		Ninguno: "none",
		"sin alérgenos": "none",
		"gluten, trazas de soja y sésamo": "gluten ~soy ~sesame",
		"Contiene: gluten. Puede contener: soja, apio": "gluten ~soy ~celery",
		"leche (trazas de soja, apio, mostaza), huevo": "eggs milk ~soy ~celery ~mustard",
		"gluten y soja (trazas), huevo": "traces-unclear",
		"gluten soja (trazas)": "traces-unclear",
		"gluten, frutos secos (trazas), huevo": "gluten eggs ~nuts",
		"traces d’ou": "~eggs",
		"ninguno; trazas de soja": "none ~soy",
		"trazas de soja, huevo": "traces-unclear",
		"gluten, trazas": "traces-unclear",
		marisco: "allergen-ambiguous",
		"gluten, 7": "allergen-ambiguous",
		"1,3": "allergen-ambiguous",
		"sin gluten": "allergen-negated",
		"gluten-free": "allergen-negated",
		"leche (sin lactosa)": "allergen-negated",
		"no contiene huevo": "allergen-negated",
		"leche de coco": "allergen-unknown",
		"nuez moscada": "allergen-unknown",
		"gluten, kiwi": "allergen-unknown",
		"gluten?": "allergen-unknown",
		"gluten 🥛": "allergen-unknown",
		"...": "allergen-unknown",
		"ninguno, huevo": "allergens-contradict",
	};
	for (const [list, outcome] of Object.entries(LISTS))
		test(JSON.stringify(list), async () =>
			assert.equal(await outcomeOf("Alérgenos", `"${list}"`), outcome),
		);

	test("names the word that it does not know", async () => {
		const { problems } = await planRow("Alérgenos", "gluten, Marisco, huevo");
		assert.deepEqual(
			problems.map(({ row, value }) => [row, value]),
			[[2, "Marisco"]],
		);
	});
});

test("all fourteen are known in three languages, as a list and as a chart", async () => {
	for (const headings of ALL_FOURTEEN) {
		for (const [index, word] of headings.split(";").entries()) {
			assert.equal(await outcomeOf("Alérgenos", word), ALLERGENS[index]);
			assert.equal(await outcomeOf(headings, `${";".repeat(index)}X`), ALLERGENS[index]);
		}
	}
});

describe("a chart", () => {
	const CHARTS = [
		["Gluten;Huevo;Leche;Soja", "x;;Sí;✔️", "gluten soy milk"],
		["1. Gluten;Leche (7);Trazas de soja;Apio", "1;0;X;T", "gluten ~soy ~celery"],
		["Gluten;Leche", ";", "undeclared"],
		["Gluten;Leche", "no;no", "undeclared"],
		[ALL_FOURTEEN[0], "", "undeclared"],
		[ALL_FOURTEEN[0], Array(14).fill("no").join(";"), "none"],
		["Gluten;Ninguno", ";X", "none"],
		["Gluten;Ninguno", "X;X", "allergens-contradict"],
		["Gluten;Leche", "X;?", "allergen-mark-unknown"],
		["Gluten;Leche", "X;(X)", "allergen-mark-unknown"],
		["Gluten;Marisco", "X;X", "column-unclear"],
		["Gluten;Marisco", "X;gambas", "column-unclear"],
		["Gluten;Marisco", "X;", "gluten"],
		["Gluten;Lechhe", "1;1", "column-unclear"],
		["Gluten;Lechhe", "X;*", "column-unclear"],
		["Crustáceos/Moluscos", "X", "column-unclear"],
		["Sin gluten", "X", "column-unclear"],
		["Sin gluten", "no", "column-unclear"],
		["1;2;3", ";X;", "column-unclear"],
		["Gluten;;Leche", "X;X;", "cell-without-heading"],
		["Gluten;Vegano;Stock", "X;X;12", "gluten"],
		["Alérgenos;Gluten", "huevo;X", "gluten eggs"],
		["Alérgenos;Gluten", "ninguno;X", "allergens-contradict"],
		["Alérgenos;Gluten", "gluten;no", "allergens-contradict"],
		["Alérgeno 1;Otros alérgenos;Puede contener", "gluten;apio;soja, gluten", "gluten celery ~soy"],
		["Gluten;F. secos", "1;1", "gluten nuts"],
		["Frutos cáscara", "S", "nuts"],
		["Leche y sus derivados (incluida la lactosa)", "X", "milk"],
		["Crustáceos y productos a base de crustáceos", "X", "crustaceans"],
		["Posibles trazas de alérgenos", "soja", "~soy"],
		["Alérgenos - trazas", "soja", "~soy"],
		["Alérgenos que puede contener", "soja", "~soy"],
		["Trazas / Traces", "soja", "~soy"],
		["Alérgenos y trazas", "soja", "column-unclear"],
		["Contiene / puede contener", "soja", "column-unclear"],
		["Alérgenos;Trazas", "huevo;No", "eggs"],
		["Alérgenos;Trazas", "huevo;Sin trazas", "eggs"],
		["Alérgenos", "gluten;leche", "cell-without-heading"],
	];
	for (const [headings, cells, outcome] of CHARTS)
		test(`${headings.slice(0, 50)} marked ${cells}`, async () =>
			assert.equal(await outcomeOf(headings, cells), outcome));

	test("that lacks some allergens says which", async () => {
		const { missingFromChart } = await planRow(ALL_FOURTEEN[2].replace(";Lupin;Molluscs", ""), "X");
		assert.deepEqual(missingFromChart, ["lupin", "molluscs"]);
	});

	test("whose mark is merged across two dishes gives it to both", async () => {
		const rows = [
			["Plato", "Precio", "Gluten", "Leche"],
			["Pan", 2, { value: "X", rowSpan: 2 }],
			["Croquetas", 9, null, "X"],
			["Flan", 5, null, "X"],
		];
		const { dishes } = await planOf(await workbookOf({ Portada: [["Can Pep"]], Alérgenos: rows }));
		assert.deepEqual(
			dishes.map(({ allergens }) => allergens),
			[["gluten"], ["gluten", "milk"], ["milk"]],
		);
	});

	test("with its names on a second row of headings", async () => {
		const { dishes } = await planOf("Plato;Precio;Alergenos;;\n;;Gluten;Huevo;Leche\nFlan;5;;X;X");
		assert.deepEqual(
			dishes.map(({ allergens }) => allergens),
			[["eggs", "milk"]],
		);
	});
});

describe("a note on a dish with egg", () => {
	const NOTES = {
		nueces: "allergen-in-note",
		"lleva nueces": "allergen-in-note",
		"Puede contener trazas de frutos secos por el obrador": "allergen-in-note",
		"sin gluten pero con f. secos": "allergen-in-note",
		"no apto para alérgicos a la soja": "allergen-in-note",
		"con caldo de marisco": "allergen-in-note",
		"con huevo de corral": "eggs",
		"sin gluten ni lactosa": "eggs",
		"con nuez moscada": "eggs",
	};
	for (const [note, outcome] of Object.entries(NOTES))
		test(note, async () =>
			assert.equal(await outcomeOf("Alérgenos;Notas", `huevo;${note}`), outcome),
		);
});

describe("a stored dish with gluten, milk and traces of soy", () => {
	const stored = { allergens: ["gluten", "milk"], traces: ["soy"] };
	const ROWS = [
		["Alérgenos;Trazas", ";", "gluten milk ~soy", [], []],
		["Gluten;Huevo", "X;X", "gluten eggs milk ~soy", [], []],
		[ALL_FOURTEEN[0], "X", "gluten milk ~soy", [], []],
		["Gluten;Leche", "TRUE;FALSE", "gluten milk ~soy", [], []],
		["Alérgenos", "trazas de apio", "gluten milk ~soy ~celery", [], []],
		["Alérgenos", "gluten, leche, soja", "gluten soy milk", [], []],
		["Gluten;Leche", "X;no", "gluten ~soy", ["milk"], []],
		["Alérgenos", "gluten", "gluten ~soy", ["milk"], []],
		["Alérgenos;Trazas", "gluten;leche", "gluten ~milk", ["milk"], ["soy"]],
		["Alérgenos;Trazas", "ninguno;ninguna", "none", ["gluten", "milk"], ["soy"]],
	];
	for (const [headings, cells, outcome, ...removed] of ROWS) {
		test(`after ${headings.slice(0, 30)} with ${cells}`, async () => {
			assert.equal(await outcomeOf(headings, cells, stored), outcome);
			const [dish] = (await planRow(headings, cells, stored)).dishes;
			assert.deepEqual([dish.removedAllergens, dish.removedTraces], removed);
		});
	}
});
