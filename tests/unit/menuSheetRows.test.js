import assert from "node:assert/strict";
import { test } from "node:test";
import { localized, statuses } from "../support/menus.js";
import { menuOf, planOf } from "../support/sheets.js";

const plan = (lines, stored) => planOf(lines.join("\n"), stored);
const problemsOf = async (...file) =>
	(await plan(...file)).problems.map(({ row, reason }) => `${row} ${reason}`);
const statusesOf = async (...file) => (await plan(...file)).dishes.map(({ status }) => status);

test("reads price units, minimums and second portions", async () => {
	const { dishes } = await plan([
		"Plato;Precio;Unidad;Mínimo;Media ración;Copa",
		"Paella;21;por persona;2;;",
		"Rodaballo;68,00 €/kg;;;;",
		"Jamón;24;;;13,50;",
		"Cava;22;;;;4",
	]);
	assert.deepEqual(
		dishes.map((dish) => [dish.priceCents, dish.priceUnit, dish.minPersons, dish.portion]),
		[
			[2100, "person", 2, null],
			[6800, "kilo", null, null],
			[2400, "dish", null, { kind: "half", priceCents: 1350 }],
			[2200, "dish", null, { kind: "glass", priceCents: 400 }],
		],
	);
});

test("keeps a comma that belongs to an ingredient", async () => {
	const { dishes } = await plan([
		"Plato;Precio;Ingredientes",
		'Bravas;6;"patata, salsa (tomate (pera, rama), ajo), nata 35,1%; ""sal, en escamas""\nperejil."',
	]);
	assert.deepEqual(dishes[0].ingredients, [
		"patata",
		"salsa (tomate (pera, rama), ajo)",
		"nata 35,1%",
		"sal, en escamas",
		"perejil",
	]);
});

test("lists every row's problem at once", async () => {
	const ROWS = {
		"Rodaballo;s/m": "price-invalid",
		"Caviar;1.250": "price-invalid",
		"Trufa;1000,01": "price-invalid",
		"Oferta;-2": "price-invalid",
		"Pan;": "price-missing",
		";4": "dish-name-missing",
		[`${"a".repeat(201)};4`]: "title-too-long",
		"JamÃ³n;4": "text-garbled",
		"Ostras;4;docena": "price-unit-unknown",
		"Paella;20;persona;muchos": "minimum-invalid",
		"Fideuá;20;;2": "minimum-needs-person",
		"Bravas;6;;;3;4": "portions-several",
		[`Cocido;9;;;;;${Array.from({ length: 61 }, (_, at) => `i${at}`)}`]: "too-many-ingredients",
	};
	assert.deepEqual(
		await problemsOf(["Plato;Precio;Unidad;Mínimo;Tapa;Copa;Ingredientes", ...Object.keys(ROWS)]),
		Object.values(ROWS).map((reason, index) => `${index + 2} ${reason}`),
	);
});

test("an unquoted decimal comma is a problem, not another price", async () => {
	assert.deepEqual(await problemsOf(["Plato,Precio", "Sopa,12,50"]), ["2 cell-without-heading"]);
});

test("names the columns that it does not read", async () => {
	const { ignoredColumns } = await plan(["Plato;Coste;Precio;Vegano", "Sopa;2;8;X"]);
	assert.deepEqual(ignoredColumns, ["Coste", "Vegano"]);
});

test("a dish may recur in another section, but not in its own", async () => {
	const file = ["Sección;Plato;Precio", "Tapas;Bravas;4", "Raciones;Bravas;7", "tapas;BRAVAS ;5"];
	const { dishes, problems } = await plan(file);
	assert.equal(dishes.length, 2);
	assert.deepEqual(problems, [
		{ row: 4, dishName: "BRAVAS", reason: "dish-repeated", otherRow: 2 },
	]);
});

test("matches a dish whatever its case and accents, and keeps what the row leaves out", async () => {
	const stored = menuOf([{ originalName: "Jamón ibérico", ingredients: [localized("Jamón")] }]);
	const { menu } = await plan(
		["Plato;Precio;Descripción;Ingredientes", "JAMON IBERICO;24;;jamón"],
		stored,
	);
	assert.deepEqual(menu.dishes, [{ ...stored.dishes[0], priceCents: 2400, revision: 1 }]);
	const withId = await plan(["Plato;ID Taula", `Jamón Ibérico;${stored.dishes[0].id}`], stored);
	assert.equal(withId.dishes[0].originalName, "Jamón Ibérico");
});

test("matches a dish by its Spanish name, without renaming it", async () => {
	const stored = menuOf([{ originalName: "Pa amb tomàquet", name: localized("Pan con tomate") }]);
	assert.deepEqual(await statusesOf(["Plato;Precio", "Pan con tomate;9,50"], stored), [
		"unchanged",
	]);
});

test("moves a dish to the section that its row names", async () => {
	const stored = menuOf([{ originalName: "Flan" }]);
	const { dishes, menu } = await plan(["Sección;Plato", "Postres;Flan"], stored);
	assert.deepEqual([dishes[0].changes, dishes[0].before], [["section"], { section: "Entrantes" }]);
	assert.deepEqual(
		menu.dishes.map(({ sectionId }) => sectionId),
		[menu.sections[1].id],
	);
});

test("an id renames its dish, and a copy of the row is a new dish", async () => {
	const stored = menuOf([{ id: "flan", originalName: "Flan" }]);
	const { menu } = await plan(["Plato;ID Taula", "Flan de huevo;flan"], stored);
	assert.deepEqual(
		menu.dishes.map(({ id, name, translationStatus }) => [id, name.es, translationStatus]),
		[["flan", "Flan de huevo", statuses("stale")]],
	);
	const copied = ["Plato;Precio;ID Taula", "Natillas;5;flan", "Flan;9,50;flan"];
	assert.deepEqual(await statusesOf(copied, stored), ["added", "unchanged"]);
});

test("does not choose between two stored dishes of one name", async () => {
	const stored = menuOf([{ originalName: "Vino" }, { originalName: "Vino" }]);
	assert.deepEqual(await problemsOf(["Plato;Precio", "Vino;4"], stored), ["2 dish-ambiguous"]);
});

test("names the rows that would pass a limit", async () => {
	const almostFull = menuOf(Array(399).fill({}));
	assert.deepEqual(await problemsOf(["Plato;Precio", "Pan;2", "Sopa;3"], almostFull), [
		"3 too-many-dishes",
	]);
	const rows = Array.from({ length: 41 }, (_, index) => `Sección ${index};Pan;2`);
	assert.deepEqual(await problemsOf(["Sección;Plato;Precio", ...rows]), ["42 too-many-sections"]);
});

test("names the row that would leave a published dish with no declaration", async () => {
	const stored = menuOf([{ originalName: "Flan", allergens: ["milk"] }], "published");
	assert.deepEqual(await problemsOf(["Plato;Leche", "Flan;no"], stored), [
		"2 dish-needs-allergens",
	]);
});

test("a unit may follow the price without a slash, and a portion at 0 is none", async () => {
	const { dishes } = await plan([
		"Plato;Precio;Media;Tapa",
		"Paella;18 € p.p.;0;0,00",
		"Ostra;2,50 € ud.;;",
		"Gambas;60 € kg;9;0",
	]);
	assert.deepEqual(
		dishes.map(({ priceCents, priceUnit, portion }) => [priceCents, priceUnit, portion?.kind]),
		[
			[1800, "person", undefined],
			[250, "piece", undefined],
			[6000, "kilo", "half"],
		],
	);
});

test("a change that may be meant for another dish or unit is a problem", async () => {
	const stored = menuOf([
		{ id: "flan", originalName: "Flan", allergens: ["eggs", "milk"] },
		{ originalName: "Gambas", priceUnit: "kilo" },
	]);
	const ROWS = {
		";Tarta;;almendra;;flan": "dish-replaced",
		";Tarta;;;;flan": "dish-replaced",
		";Flan casero;;aceite de oliva;;flan": "changed",
		";Flan;;huevo;;flan": "changed",
		"Sin lactosa;Flan;;;huevo": "dish-ambiguous",
		"Niños;Flan;3": "dish-ambiguous",
		"Niños;Flan;3;;huevo;flan": "changed",
		";Gambas;18,50": "price-unit-missing",
		";Gambas;18,50 €/ración": "changed",
		";Gambas;9,50": "unchanged",
	};
	for (const [row, outcome] of Object.entries(ROWS)) {
		const file = ["Sección;Plato;Precio;Ingredientes;Alérgenos;ID Taula", row];
		const { problems, dishes } = await plan(file, stored);
		assert.equal(problems[0]?.reason ?? dishes[0].status, outcome, row);
	}
});

test("a section written once moves its whole group", async () => {
	const stored = menuOf([{ originalName: "Pan" }, { originalName: "Sopa" }]);
	const { dishes } = await plan(["Sección;Plato", "Tapas;Pan", ";Sopa"], stored);
	assert.deepEqual(
		dishes.map(({ section }) => section),
		["Tapas", "Tapas"],
	);
});
