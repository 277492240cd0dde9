import { PORTIONS } from "../../domain/codes.js";
import { splitIngredients } from "../../domain/ingredients.js";
import { dishFieldsSchema, sectionTitleSchema } from "../../domain/menuSchemas.js";
import { invalid } from "../../domain/Refusal.js";
import { wordsOf } from "../../domain/text.js";
import { parse } from "../../domain/validate.js";
import { isBlank, isGarbled, oneLine, vocabulary } from "../files/cells.js";
import { cellProblem, problemsFrom } from "../problems.js";
import { readAllergens } from "./rowAllergens.js";

// The most that a spreadsheet program keeps in a cell.
const LONGEST_CELL = 32_767;

const UNITS = vocabulary({
	dish: "plato, plat, dish, ración, ració, portion",
	person: "persona, pers, person, pax, pp, p p, comensal",
	kilo: "kilo, quilo, kg, kilogramo",
	piece: "pieza, peça, piece, unidad, unitat, unit, ud, u, each",
});

const unitOf = (text) =>
	UNITS.get(
		wordsOf(text)
			.join(" ")
			.replace(/^(eur(os?)? )?(p[oe]r |el |la )?/, ""),
	);

const valid = (field, value) => parse(dishFieldsSchema.fields[field], value);

/** Each reader gives the fields that its cell sets, or refuses the cell. */
const READERS = {
	id: (id) => ({ id }),
	section: (cell) => ({ section: parse(sectionTitleSchema, { title: oneLine(cell) }).title }),
	originalName: (cell) => ({ originalName: valid("originalName", oneLine(cell)) }),
	name: (cell) => ({ name: valid("name", oneLine(cell)) }),
	description: (cell) => ({ description: valid("description", cell) }),
	ingredients: (cell) => ({ ingredients: valid("ingredients", splitIngredients(cell)) }),
	price: (cell) => {
		const [, amount, unit] = /^(.{0,19}\d)([\p{L} €/.()]+)$/u.exec(cell) ?? [];
		const priceUnit = unit && unitOf(unit);
		return priceUnit
			? { priceCents: valid("priceCents", amount), priceUnit }
			: { priceCents: valid("priceCents", cell) };
	},
	priceUnit: (cell) => {
		if (!unitOf(cell)) throw invalid("price-unit-unknown");
		return { priceUnit: unitOf(cell) };
	},
	minPersons: (cell) => {
		if (!dishFieldsSchema.fields.minPersons.isValidSync(cell)) throw invalid("minimum-invalid");
		return { minPersons: valid("minPersons", cell) };
	},
	...Object.fromEntries(
		PORTIONS.map((kind) => [
			kind,
			(cell, { portion }) => {
				const read = valid("portion", { kind, priceCents: cell });
				// Tills and formulas write 0 where a dish has no such portion.
				if (read.priceCents === 0) return {};
				if (portion) throw invalid("portions-several");
				return { portion: read };
			},
		]),
	),
};

/** A row as `{fields, said, problems}`. A blank cell sets no field. */
export const readRow = (columns, cells) => {
	const filled = columns
		.filter(({ index }) => !isBlank(cells[index]))
		.map((column) => ({ ...column, cell: cells[column.index] }));
	const overlong = filled.find(({ cell }) => cell.length > LONGEST_CELL);
	if (overlong) return { fields: {}, problems: [cellProblem("text-too-long", overlong)] };

	const fields = {};
	const { said, problems } = readAllergens(filled);
	for (const each of filled.filter(({ field }) => field in READERS)) {
		const [fault] = problemsFrom(() => {
			if (isGarbled(each.cell)) throw invalid("text-garbled");
			Object.assign(fields, READERS[each.field](each.cell, fields));
		});
		if (fault) problems.push(cellProblem(fault.reason, each));
	}
	if (!filled.some(({ field }) => field === "originalName"))
		problems.push({ reason: "dish-name-missing" });

	const isSectionTitle = filled.length === 1 && "section" in fields;
	return { fields, said, problems, isSectionTitle };
};
