import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { planOf, workbookOf } from "../support/sheets.js";

const rowsIn = (lines) => lines.split(" | ").map((line) => line.split(";"));

/** A CSV file from its lines parted by " | ", or a workbook from several of those. */
const fileOf = (lines) =>
	typeof lines === "string"
		? lines.replaceAll(" | ", "\n")
		: workbookOf(
				Object.fromEntries(Object.entries(lines).map(([name, each]) => [name, rowsIn(each)])),
			);

/** A file's problems, or else its dishes, with "~" before each trace. */
const summaryOf = async (file) => {
	const { dishes, problems } = await planOf(await file);
	const lines = problems.length
		? problems.map(({ sheet = [], row, reason }) => [sheet, row, reason])
		: dishes.map(({ section, originalName, allergens, traces }) => [
				`${section}/${originalName}`,
				allergens,
				traces.map((code) => `~${code}`),
			]);
	return lines.map((parts) => parts.flat().join(" ")).join(", ");
};

const cases = (title, files) =>
	describe(title, () => {
		for (const [lines, summary] of files)
			test(JSON.stringify(lines), async () =>
				assert.equal(await summaryOf(fileOf(lines)), summary),
			);
	});

const CHART = "Plato;Precio;Gluten;Lactosa | Flan;5;;X";

cases("a heading above a chart", [
	["Plato;Precio;Libre de; | ;;Gluten;Lactosa | Flan;5;;X", "3 column-unclear"],
	["Plato;Precio;Libre de; | ;;Gluten;Lactosa | Flan;5;;no", "3 column-unclear"],
	[`Plato;Precio;Libre de; | ${CHART}`, "3 column-unclear"],
	[`;;NO CONTIENE; | ${CHART}`, "3 column-unclear"],
	[`;;NO CONTIENE; | Plato;Precio;Gluten;Lactosa | Pan;2 | ${CHART}`, "5 column-unclear"],
	[`Platos libres de: | ${CHART}`, "3 column-unclear"],
	[{ "Libre de": CHART }, "2 column-unclear"],
	[`;;Alérgenos y trazas; | ${CHART}`, "3 column-unclear"],
	[`;;Todos los platos pueden contener trazas; | ${CHART}`, "3 column-unclear"],
	[`;;Puede contener; | ${CHART}`, "Carta/Flan ~milk"],
	[
		"Plato;Precio;Contiene;;Trazas; | ;;Gluten;Soja;Gluten;Soja | Flan;5;X;;;X",
		"Carta/Flan gluten ~soy",
	],
	["Plato;Precio;Trazas;;Huevo | ;;Gluten;Soja; | Flan;5;;X;X", "Carta/Flan eggs ~soy"],
	[`Carta sin gluten | ${CHART}`, "Carta/Flan milk"],
	[`;Sin IVA | ${CHART}`, "Carta/Flan milk"],
	[`;;Alérgenos (sí/no) | ${CHART}`, "Carta/Flan milk"],
	[`;;X = contiene, T = trazas | ${CHART}`, "Carta/Flan milk"],
]);

const MISSPELT = "Plato;Precio;Gluten;Lechhe";

cases("an unknown column beside a chart", [
	[`${MISSPELT} | Flan;5;1;1 | Total;;2;2`, "2 column-unclear"],
	[`${MISSPELT} | Pan;2;S; | ${MISSPELT} | Flan;5;;S`, "4 column-unclear"],
	[`${MISSPELT} | Flan;5;;S | Tarta;5;;S (nata)`, "2 column-unclear, 3 column-unclear"],
	["Plato;Precio;Gluten;Stock | Pan;2;1;1 | Flan;5;;12", "Carta/Pan gluten, Carta/Flan"],
]);

cases("several rows of headings", [
	[
		"Plato;Precio;Alérgenos | Flan;5;huevo | Nombre;Precio;Alérgenos;Copa | Rioja;18;sulfitos;4",
		"Carta/Flan eggs, Carta/Rioja sulphites",
	],
	[
		`${CHART} | BEBIDAS | Plato;Precio;Lactosa;Gluten | Caña;2;;X`,
		"Carta/Flan milk, BEBIDAS/Caña gluten",
	],
	["Flan;5 | Plato;Precio | Pan;2", "1 cell-without-heading"],
	["Carta;2027 | Plato;Precio | Pan;2", "Carta/Pan"],
	["Sección;Plato;Precio;Alérgenos | Platos;Copa;4;sulfitos", "Platos/Copa sulphites"],
]);

cases("an unquoted comma", [
	["Plato,Precio,Alérgenos,Descripción | Flan,5,huevo,leche,", "2 comma-unquoted"],
	["Plato,Precio,Descripción | Flan,12,50,", "2 comma-unquoted"],
	["Plato,Precio,Descripción | Flan,12,50", "2 comma-unquoted"],
	["Plato,Precio,, | Flan,12,50,", "2 cell-without-heading"],
	['Plato,Precio,Alérgenos, | Flan,"12,50","huevo,leche",', "Carta/Flan eggs milk"],
]);

cases("a name alone on its row", [
	["Plato;Precio | ENTRANTES; | Pan;2 | DE LA CASA; | Flan;5", "ENTRANTES/Pan, DE LA CASA/Flan"],
	["Plato;Precio | Para picar; | PAN;2 | POSTRES; | FLAN;5", "Para picar/PAN, POSTRES/FLAN"],
	["Plato;Precio | ENTRANTES; | Tapas variadas; | Flan;5", "3 price-missing"],
	["Plato;Precio | ENTRANTES; | PAN; | FLAN;5", "3 price-missing"],
	["Plato;Precio | BLT; | Flan;5", "2 price-missing"],
]);

const withChart = (Hoja1, rows) => ({
	Hoja1,
	Alérgenos: `PLATOS / ALÉRGENOS;Gluten;Huevo | ${rows}`,
});
const TWO_FLANS = "Sección;Plato;Precio | Postres;Flan;5 | Niños;Flan;3";

cases("a chart on a sheet of its own", [
	[
		withChart("Plato;Precio | Flan;5 | Pan;2", "PAN;X | FLAN;;X"),
		"Carta/Flan eggs, Carta/Pan gluten",
	],
	[withChart("Plato;Precio;Notas | Flan;5;lleva huevo", "Flan;;X"), "Carta/Flan eggs"],
	[withChart("Plato;Precio;Alérgenos | Flan;5;ninguno", "Flan;;X"), "Hoja1 2 allergens-contradict"],
	[withChart("Plato;Precio | Flan;5", "Flan;;?"), "Alérgenos 2 allergen-mark-unknown"],
	[withChart("Plato;Precio | Flan;5", "Flam;;X"), "Alérgenos 2 price-missing"],
	[withChart("Plato;Precio | Flan;5", "Flan;;X | Flan;X"), "Alérgenos 3 dish-repeated"],
	[withChart(TWO_FLANS, "Flan;;X"), "Alérgenos 2 dish-ambiguous"],
	[
		{ ...withChart("Plato;Precio | Flan;5", "Flan;;X"), Trazas: "Plato;Soja | Flan;X" },
		"Carta/Flan eggs ~soy",
	],
]);

test("400 dishes may each recur in a chart", async () => {
	const rows = (cell) => Array.from({ length: 400 }, (_, at) => `Tapa ${at};${cell}`).join(" | ");
	const { dishes } = await planOf(await fileOf(withChart(`Plato;Precio | ${rows(5)}`, rows("X"))));
	assert.equal(dishes.filter(({ allergens }) => allergens.includes("gluten")).length, 400);
});

test("a hidden sheet is named and not read", async () => {
	const parts = unzipSync(await fileOf({ Carta: CHART, Verano: "Plato;Precio | Helado;3" }));
	const path = "xl/workbook.xml";
	const hidden = strFromU8(parts[path]).replace('name="Verano"', '$& state="hidden"');
	const file = zipSync({ ...parts, [path]: strToU8(hidden) });
	assert.equal(await summaryOf(file), "Carta/Flan milk");
	assert.deepEqual((await planOf(file)).ignoredSheets, ["Verano"]);
});
