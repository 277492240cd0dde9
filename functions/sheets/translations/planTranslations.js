import { targetRuleFor } from "../../domain/menuSchemas.js";
import { invalid } from "../../domain/Refusal.js";
import {
	INGREDIENT,
	itemsOf,
	mapItems,
	untranslatedItems,
	withTranslation,
} from "../../domain/translation.js";
import { parse } from "../../domain/validate.js";
import { excerpt, isBlank, isGarbled, oneLine } from "../files/cells.js";
import { problemsFrom } from "../problems.js";
import { readRowId, unitsWithDue } from "./units.js";

/** Every item's units, found by "<kind>.<id>", and every ingredient's, found by its Spanish. */
const indexOf = (menu, language) => {
	const byItem = new Map();
	const byIngredient = new Map();
	for (const { kind, item } of itemsOf(menu)) {
		const units = unitsWithDue(kind, item, language);
		byItem.set(`${kind}.${item.id}`, units);
		for (const unit of units.filter(({ field }) => field === INGREDIENT)) {
			const key = oneLine(unit.source);
			if (!byIngredient.has(key)) byIngredient.set(key, []);
			byIngredient.get(key).push(unit);
		}
	}
	return { byItem, byIngredient };
};

/**
 * The units whose Spanish is still the row's. An ingredient goes wherever it is due, and a
 * correction to it wherever the same translation stands.
 */
const unitsFor = ({ byIngredient }, own, field, source) => {
	const spanish = oneLine(source);
	const unit = own?.find((each) => each.field === field && oneLine(each.source) === spanish);
	if (field !== INGREDIENT) return unit ? [unit] : [];
	return (
		byIngredient.get(spanish)?.filter((each) => each.isDue || each.target === unit?.target) ?? []
	);
};

const checkTarget = (field, target, units, targets) => {
	// A sheet saved in a Western encoding turns Russian and Korean into question marks.
	if (isGarbled(target) || (/^\P{L}*$/u.test(target) && target.includes("?")))
		throw invalid("text-garbled");
	parse(targetRuleFor(field), target);
	if (units.some((unit) => (targets.get(unit) ?? target) !== target))
		throw invalid("translation-repeated");
};

const statusOfRow = (units, target) => {
	if (units.some(({ isDue }) => isDue)) return "added";
	return units.every((unit) => oneLine(unit.target) === oneLine(target)) ? "unchanged" : "changed";
};

/**
 * The menu after a translator's rows, and the preview of it. A row that cannot be used is listed in
 * `skipped`, and its item stays as missing or stale as it was.
 */
export const planTranslations = (before, { language, rows }) => {
	const index = indexOf(before, language);
	const ownUnits = ({ kind, itemId }) => index.byItem.get(`${kind}.${itemId}`);
	if (!rows.some(({ id }) => ownUnits(readRowId(id)))) throw invalid("file-of-other-restaurant");

	const targets = new Map();
	const written = new Set();
	const translations = [];
	const skipped = [];
	const filled = rows.filter(({ target }) => !isBlank(target));
	for (const { row, id, source, target } of filled) {
		const { field } = readRowId(id);
		const own = ownUnits(readRowId(id));
		const units = unitsFor(index, own, field, source);
		const [fault] = problemsFrom(() => {
			if (units.length === 0) throw invalid(own ? "spanish-changed" : "text-not-found");
			checkTarget(field, target, units, targets);
		});
		if (fault) {
			const isReworded = fault.reason === "spanish-changed" && field !== INGREDIENT;
			const now = isReworded && own.find((unit) => unit.field === field)?.source;
			skipped.push({ ...fault, row, source: now ? source : excerpt(source), now: now || null });
			continue;
		}
		const status = statusOfRow(units, target);
		translations.push({
			row,
			field,
			source: units[0].source,
			target,
			status,
			before: units[0].target,
		});
		for (const unit of units) {
			targets.set(unit, target);
			if (status !== "unchanged") written.add(unit);
		}
	}

	const translated = (item, kind) => {
		const units = ownUnits({ kind, itemId: item.id });
		if (!units.some((unit) => written.has(unit))) return item;
		// Texts that were not due count with the translation that they have.
		const entries = units
			.filter((unit) => written.has(unit) || !unit.isDue)
			.map((unit) => (written.has(unit) ? { ...unit, target: targets.get(unit) } : unit));
		return withTranslation(kind, item, language, entries);
	};
	const menu = written.size > 0 ? mapItems(before, translated) : before;
	const remaining = untranslatedItems(menu, language).length;
	const completed = untranslatedItems(before, language).length - remaining;
	const blank = rows.length - filled.length;
	return { menu, preview: { translations, skipped, blank, completed, remaining } };
};
