import { wordsOf } from "../../domain/text.js";
import { MOST_COLUMNS, vocabulary } from "../files/cells.js";
import { readAllergenList, touchesOnAllergens } from "./allergenWords.js";
import { senseOf } from "./headingSense.js";

/** Each column's headings. An export uses the first. */
const HEADINGS = {
	section: `Sección, secciones, secció, section, categoría, categorías, category, apartado, apartat,
		familia, grupo, grup, course`,
	originalName: `Plato, platos, plat, plats, dish, dishes, nombre, nom, name, nombre del plato,
		nom del plat, dish name, nombre original, nom original, original name, producto, producte,
		product, artículo, article, item, menu item, item name, nombre del producto, nom del producte,
		product name, nombre del artículo`,
	name: `Nombre en español, nombre en castellano, nom en castellà, nom en espanyol, Spanish name,
		name in Spanish`,
	description: "Descripción, descripció, description, descripción del plato, descripció del plat",
	price: `Precio, precios, preu, preus, price, PVP, P.V.P., precio de venta, preu de venda,
		precio ración, preu ració, precio carta, preu carta, PVP carta, precio sala, preu sala, PVP sala,
		precio unitario, preu unitari, unit price, importe, import`,
	ingredients: `Ingredientes, ingredients, ingredientes principales, ingredients principals,
		main ingredients`,
	allergens: "Alérgenos, contiene, conté, contains",
	traces: "Trazas",
	priceUnit: "Unidad de precio, unidad, unitat de preu, unitat, price unit, unit",
	minPersons: "Mínimo de personas, mínimo, mínim de persones, mínim, minimum people, minimum",
	tapa: "Precio tapa, preu tapa, tapa price, PVP tapa, tapa",
	half: `Precio media ración, precio media, media ración, media, 1/2 ración, preu mitja ració,
		mitja ració, half portion price, half portion`,
	glass: "Precio copa, preu copa, glass price, PVP copa, copa, glass",
	id: "ID Taula",
	// Columns that hold ticks and have nothing to do with allergens.
	unrelated: `vegano, vegà, vegan, vegetariano, vegetarià, vegetarian, picante, picant, spicy,
		disponible, available, activo, actiu, active, recomendado, recomanat, recommended, novedad,
		novetat, new, congelado, congelat, frozen, foto, photo, halal, kosher, id, n, num, código`,
};

const FILLERS = /\b(de|del|en|eur|euros?|(con|amb) iva|iva (incluido|inclos|incl?))\b/g;
const headingKey = (heading) => wordsOf(wordsOf(heading).join(" ").replace(FILLERS, "")).join(" ");
const FIELDS = vocabulary(HEADINGS, headingKey);
const FIELD_BY_SENSE = { negated: "unknown", traces: "traces", mixed: "doubtful" };
const LONGEST_HEADING = 120;

export const headingOf = (field) => HEADINGS[field].split(",")[0];

export const mayBeHeading = (cell) => Boolean(cell) && cell.length <= LONGEST_HEADING;

/**
 * The field of "Precio (€)"; of "Plato / Dish", which says one thing twice; and of a chart's corner,
 * "Platos / Alérgenos", which names its rows and its columns.
 */
export const fieldNamedBy = (heading) => {
	if (!mayBeHeading(heading)) return undefined;
	const halves = new Set(heading.split(/[/\\]/).map((half) => FIELDS.get(headingKey(half))));
	if (halves.has("originalName")) halves.delete("allergens");
	return FIELDS.get(headingKey(heading)) ?? (halves.size === 1 ? [...halves][0] : undefined);
};

const meaningOf = (heading) => {
	if (!mayBeHeading(heading)) return { field: "unknown" };
	const field = fieldNamedBy(heading);
	if (field) return { field };

	const { contains, traces, none, faults } = readAllergenList(
		heading.replace(/\(?\b\d+\b\)?|[¿?*]/g, ""),
	);
	const [allergen, another] = new Set([...contains, ...traces]);
	if (allergen && !another && faults.length === 0)
		return { field: "chart", allergen, ofTraces: traces.length > 0 };

	if (none && !allergen) return { field: "none" };
	if (touchesOnAllergens(heading)) return { field: "doubtful" };

	const sense = senseOf(heading);
	if (sense) return { field: FIELD_BY_SENSE[sense] };
	return { field: /\b(all?erg|intoleran)/.test(headingKey(heading)) ? "allergens" : "unknown" };
};

/**
 * What each heading stands for, as `{heading, index, field}`. A column of the kitchen's chart has
 * the field "chart" and its `allergen`; a "doubtful" one is about allergens but names no single one.
 */
export const columnsOf = (headings) =>
	headings
		.slice(0, MOST_COLUMNS)
		.map((heading, index) => ({ heading, index, ...meaningOf(heading) }));

export const columnFor = (columns, field) => columns.find((column) => column.field === field);

export const cellUnder = (columns, field, cells) => cells[columnFor(columns, field)?.index] ?? "";

export const isChart = ({ field }) => field === "chart";

export const isUnread = ({ field }) => ["unknown", "doubtful", "unrelated"].includes(field);

/** Whether a sheet may have several columns of this kind. */
export const mayRepeat = (column) =>
	isUnread(column) || ["chart", "allergens", "traces"].includes(column.field);
