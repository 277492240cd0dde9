import { PORTIONS } from "../../domain/codes.js";
import { joinIngredients } from "../../domain/ingredients.js";
import { findById } from "../../domain/menu.js";
import { numberCell, textCell, writeWorkbook } from "../files/download.js";
import { headingOf } from "./columns.js";
import { INSTRUCTIONS, INSTRUCTIONS_SHEET, NOTES } from "./instructions.js";

const ALLERGEN_NAMES = {
	gluten: "gluten",
	crustaceans: "crustáceos",
	eggs: "huevo",
	fish: "pescado",
	peanuts: "cacahuetes",
	soy: "soja",
	milk: "lácteos",
	nuts: "frutos secos",
	celery: "apio",
	mustard: "mostaza",
	sesame: "sésamo",
	sulphites: "sulfitos",
	lupin: "altramuces",
	molluscs: "moluscos",
};
const UNIT_NAMES = { dish: "", person: "persona", kilo: "kilo", piece: "pieza" };

const listOf = (codes) => codes.map((code) => ALLERGEN_NAMES[code]).join(", ");

const column = (field, width, cell) => ({ heading: headingOf(field), width, cell });
const text = (field, width, valueOf) => column(field, width, (dish) => textCell(valueOf(dish)));
const priceCell = (priced) => numberCell(priced ? priced.priceCents / 100 : null, "0.00");

const menuColumns = (sections) => [
	text("section", 18, ({ sectionId }) => findById(sections, sectionId).title.es),
	text("originalName", 30, ({ originalName }) => originalName),
	text("name", 30, ({ name, originalName }) => (name.es === originalName ? "" : name.es)),
	text("description", 44, ({ description }) => description.es),
	column("price", 10, priceCell),
	text("ingredients", 44, ({ ingredients }) => joinIngredients(ingredients.map(({ es }) => es))),
	text(
		"allergens",
		28,
		(dish) => listOf(dish.allergens) || (dish.noListedAllergens ? "ninguno" : ""),
	),
	text("traces", 22, ({ traces }) => listOf(traces)),
	text("priceUnit", 12, ({ priceUnit }) => UNIT_NAMES[priceUnit]),
	column("minPersons", 12, ({ minPersons }) => numberCell(minPersons)),
	...PORTIONS.map((kind) =>
		column(kind, 14, ({ portion }) => priceCell(portion?.kind === kind && portion)),
	),
	text("id", 38, ({ id }) => id),
];

const instructionsSheet = {
	name: INSTRUCTIONS_SHEET,
	notes: [...NOTES, `Los 14 son: ${Object.values(ALLERGEN_NAMES).join(", ")}.`],
	columns: [
		{ heading: "Columna", width: 24, cell: (field) => textCell(headingOf(field)) },
		{ heading: "Qué escribir", width: 80, cell: (field) => textCell(INSTRUCTIONS[field][0]) },
		{ heading: "Ejemplo", width: 40, cell: (field) => textCell(INSTRUCTIONS[field][1]) },
	],
	items: Object.keys(INSTRUCTIONS),
};

/** A menu as a workbook that imports back with no change. With no dishes it is the template. */
export const writeMenuFile = ({ sections, dishes }) =>
	writeWorkbook([
		{ name: "Carta", columns: menuColumns(sections), items: dishes },
		instructionsSheet,
	]);
