import { findById } from "../../domain/menu.js";
import { INGREDIENT, statusOf, unitsOf, untranslatedItems } from "../../domain/translation.js";

const DISHES_NAMED = 3;

// Translators work from Spanish, so their files speak it.
const LABELS = {
	dish: {
		name: "Nombre del plato",
		description: "Descripción del plato",
		localNote: "Nota sobre la especialidad local",
	},
	section: { title: "Título de una sección de la carta" },
	restaurant: { description: "Descripción del restaurante" },
};

/** An item's units, each with `isDue`. Where nothing tells which text is behind, all are due. */
export const unitsWithDue = (kind, item, language) => {
	const status = statusOf(kind, item, language);
	const units = unitsOf(kind, item, language);
	const isBehind = ({ target, translatedFrom }) => !target || translatedFrom !== null;
	const isUntold = !units.some(isBehind) || (status === "stale" && !item.translatedFrom);
	return units.map((unit) => ({
		...unit,
		isDue: status !== "done" && (isUntold || isBehind(unit)),
	}));
};

/** A row's id names its language, item and field. The number only keeps ingredients apart. */
const rowId = (language, kind, item, field, number) =>
	[language, kind, item.id, field, ...(field === INGREDIENT ? [number] : [])].join(".");

export const readRowId = (id) => {
	const [language, kind, itemId, field] = id.split(".");
	return { language, kind, itemId, field };
};

const contextOf = (menu, { kind, field, items }) => {
	if (kind !== "dish") return LABELS[kind][field];
	const names = items.slice(0, DISHES_NAMED).map(({ originalName }) => `«${originalName}»`);
	if (field === INGREDIENT)
		return `Ingrediente de ${names.join(", ")}${items.length > DISHES_NAMED ? "…" : ""}`;
	return `${LABELS.dish[field]} ${names[0]} (${findById(menu.sections, items[0].sectionId).title.es})`;
};

/** What is missing or stale, a row a text. An ingredient has one row, however often it recurs. */
export const dueRows = (menu, language) => {
	const rows = new Map();
	for (const { kind, item } of untranslatedItems(menu, language)) {
		for (const unit of unitsWithDue(kind, item, language).filter(({ isDue }) => isDue)) {
			const id = rowId(language, kind, item, unit.field, rows.size + 1);
			const key = unit.field === INGREDIENT ? `${INGREDIENT} ${unit.source}` : id;
			if (!rows.has(key)) rows.set(key, { ...unit, id, kind, items: [] });
			rows.get(key).items.push(item);
		}
	}
	return [...rows.values()].map((row) => ({
		id: row.id,
		field: row.field,
		context: contextOf(menu, row),
		source: row.source,
		words: row.source.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word)).length,
		earlierSource: row.translatedFrom ?? "",
		earlierTarget: row.target,
	}));
};
