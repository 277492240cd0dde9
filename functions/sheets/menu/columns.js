import { wordsOf } from "../../domain/text.js";
import { vocabulary } from "../files/cells.js";
import { isNegated, readAllergenList, touchesOnAllergens } from "./allergenWords.js";

/** Each column's headings. An export uses the first. */
const HEADINGS = {
	section: `Sección, secciones, secció, section, categoría, categorías, category, apartado, apartat,
		familia, grupo, grup, course`,
	originalName: `Plato, platos, plat, plats, dish, dishes, nombre, nom, name, nombre del plato,
		nom del plat, dish name, nombre original, nom original, original name, producto, producte,
		product, artículo, article, item, menu item, item name`,
	name: `Nombre en español, nombre en castellano, nom en castellà, nom en espanyol, Spanish name,
		name in Spanish`,
	description: "Descripción, descripció, description, descripción del plato, descripció del plat",
	price: `Precio, precios, preu, preus, price, PVP, P.V.P., precio de venta, preu de venda,
		precio ración, preu ració`,
	ingredients: "Ingredientes, ingredients",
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
const LONGEST_HEADING = 120;

export const headingOf = (field) => HEADINGS[field].split(",")[0];

/** The field of "Precio (€)", and of "Plato / Dish", which says one thing twice. */
const fieldNamedBy = (heading) => {
	const halves = new Set(heading.split("/").map((half) => FIELDS.get(headingKey(half))));
	return FIELDS.get(headingKey(heading)) ?? (halves.size === 1 ? [...halves][0] : undefined);
};

const meaningOf = (heading) => {
	if (!heading || heading.length > LONGEST_HEADING) return { field: "unknown" };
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
	if (isNegated(heading)) return { field: "unknown" };

	const key = headingKey(heading);
	if (/\b(all?erg|intoleran)/.test(key) && !/^traza|^traces|\((trazas|traces)\)/i.test(heading))
		return { field: "allergens" };
	return { field: /\b(trazas?|traces|conten[ei]r|may contain)\b/.test(key) ? "traces" : "unknown" };
};

/**
 * What each heading stands for, as `{heading, index, field}`. A column of the kitchen's chart has
 * the field "chart" and its `allergen`; a "doubtful" one is about allergens but names no single one.
 */
export const columnsOf = (headings) =>
	headings.map((heading, index) => ({ heading, index, ...meaningOf(heading) }));

export const isUnread = ({ field }) => ["unknown", "doubtful", "unrelated"].includes(field);

/** Whether a sheet may have several columns of this kind. */
export const mayRepeat = (column) =>
	isUnread(column) || ["chart", "allergens", "traces"].includes(column.field);
