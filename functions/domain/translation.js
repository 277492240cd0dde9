import { SOURCE_LANGUAGE, TARGET_LANGUAGES } from "./codes.js";

/** The LocalizedText fields of each kind of item. A dish's ingredients are translated too. */
export const TEXT_FIELDS = {
	dish: ["name", "description", "localNote"],
	section: ["title"],
	restaurant: ["description"],
};

export const INGREDIENT = "ingredient";

/**
 * What there is to translate in an item: `{field, source, target, translatedFrom}` for each text.
 * `translatedFrom` is the earlier Spanish that a stale `target` was made from.
 */
export const unitsOf = (kind, item, language) =>
	[
		...TEXT_FIELDS[kind].map((field) => [field, item[field]]),
		...(item.ingredients ?? []).map((ingredient) => [INGREDIENT, ingredient]),
	]
		.filter(([, text]) => text?.es)
		.map(([field, text]) => ({
			field,
			source: text.es,
			target: text[language] ?? "",
			translatedFrom: item.translatedFrom?.[language]?.[field] ?? null,
		}));

/** "missing", "done" or "stale". Only a dish needs the mark; other items are done once filled in. */
export const statusOf = (kind, item, language) => {
	if (language === SOURCE_LANGUAGE) return "done";
	const stored = item.translationStatus?.[language];
	if (kind === "dish") return stored ?? "missing";
	const units = unitsOf(kind, item, language);
	if (units.some(({ target }) => !target)) return "missing";
	return stored === "stale" && units.length > 0 ? "stale" : "done";
};

/** Every translatable item of `{restaurant, sections, dishes}`, as `{kind, item}`, in menu order. */
export const itemsOf = ({ restaurant, sections, dishes }) => [
	{ kind: "restaurant", item: restaurant },
	...sections.flatMap((section) => [
		{ kind: "section", item: section },
		...dishes
			.filter(({ sectionId }) => sectionId === section.id)
			.map((item) => ({ kind: "dish", item })),
	]),
];

/** The items that are missing or stale in a language. */
export const untranslatedItems = (menu, language) =>
	itemsOf(menu).filter(({ kind, item }) => statusOf(kind, item, language) !== "done");

/** The menu with `change(item, kind)` applied to each of its translatable items. */
export const mapItems = ({ restaurant, sections, dishes }, change) => ({
	restaurant: change(restaurant, "restaurant"),
	sections: sections.map((section) => change(section, "section")),
	dishes: dishes.map((dish) => change(dish, "dish")),
});

const markedStale = (kind, item, rewritten) => {
	const translationStatus = {};
	const translatedFrom = {};
	for (const language of TARGET_LANGUAGES) {
		translationStatus[language] =
			statusOf(kind, item, language) === "missing" ? "missing" : "stale";
		const sources = rewritten
			.filter((field) => item[field]?.[language])
			.map((field) => [field, item[field].es ?? ""]);
		// After several edits, the Spanish that the translator saw is the oldest one.
		const earlier = { ...Object.fromEntries(sources), ...item.translatedFrom?.[language] };
		if (Object.keys(earlier).length > 0) translatedFrom[language] = earlier;
	}
	return { translationStatus, translatedFrom };
};

// An emptied text loses its translations, and with them the Spanish that they were made from.
const ofKeptTranslations = (item) =>
	Object.fromEntries(
		Object.entries(item.translatedFrom).map(([language, sources]) => [
			language,
			Object.fromEntries(Object.entries(sources).filter(([field]) => item[field]?.[language])),
		]),
	);

/**
 * The item with new Spanish: `spanish` maps text fields to strings and `ingredients` to a list of
 * them; what it leaves out is kept. New wording turns done translations stale. A reworded
 * ingredient is a new one and starts with no translation.
 */
export const withSpanish = (kind, item, spanish) => {
	const edited = TEXT_FIELDS[kind].filter(
		(field) => spanish[field] !== undefined && spanish[field] !== (item[field]?.es ?? ""),
	);
	const rewritten = edited.filter((field) => spanish[field]);
	const next = { ...item };
	for (const field of edited)
		next[field] = spanish[field] ? { ...item[field], es: spanish[field] } : {};

	const known = new Map(item.ingredients?.map((ingredient) => [ingredient.es, ingredient]));
	if (spanish.ingredients)
		next.ingredients = [...new Set(spanish.ingredients)].map((es) => known.get(es) ?? { es });

	const hasNewWording = rewritten.length > 0 || spanish.ingredients?.some((es) => !known.has(es));
	if (hasNewWording) Object.assign(next, markedStale(kind, item, rewritten));
	if (next.translatedFrom) next.translatedFrom = ofKeptTranslations(next);
	return next;
};

export const isSameUnit = (a, b) => a.field === b.field && a.source === b.source;

/**
 * The item with translations, each `{field, source, target}`. One counts only if its `source` is
 * the item's Spanish today, and the language is done only if they cover the whole item.
 */
export const withTranslation = (kind, item, language, entries) => {
	const targetFor = (field, source) =>
		entries.find((entry) => entry.target && isSameUnit(entry, { field, source }))?.target;
	const translated = (field, text) => {
		const target = text?.es && targetFor(field, text.es);
		return target ? { ...text, [language]: target } : text;
	};

	const next = { ...item };
	const stillEarlier = { ...item.translatedFrom?.[language] };
	for (const field of TEXT_FIELDS[kind]) {
		next[field] = translated(field, item[field]);
		if (next[field] !== item[field] || !item[field]?.es) delete stillEarlier[field];
	}
	if (item.ingredients)
		next.ingredients = item.ingredients.map((text) => translated(INGREDIENT, text));
	if (item.translatedFrom?.[language])
		next.translatedFrom = { ...item.translatedFrom, [language]: stillEarlier };
	if (unitsOf(kind, item, language).every(({ field, source }) => targetFor(field, source))) {
		next.translationStatus = { ...item.translationStatus, [language]: "done" };
	}
	return next;
};

/** The id of an ingredient's document in the `glossary` collection. */
export const glossaryId = (spanish) => `es-${spanish.toLowerCase().replaceAll("/", "%2F")}`;
