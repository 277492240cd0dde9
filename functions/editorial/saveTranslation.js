import { saveTranslationSchema } from "../domain/menuSchemas.js";
import { notFound, Refusal } from "../domain/Refusal.js";
import { isSameUnit, itemsOf, mapItems, unitsOf, withTranslation } from "../domain/translation.js";
import { parse } from "../domain/validate.js";
import { editMenuAs } from "../menus/editMenu.js";
import { isEditor } from "../server/access.js";
import { rememberTranslations } from "./glossary.js";

/** Marks one item done in one language. Each entry names the Spanish that it was made from. */
export default async function saveTranslation(context, caller, data) {
	const { restaurantId, kind, itemId, language, entries } = parse(saveTranslationSchema, data);
	const findIn = (menu) =>
		itemsOf(menu).find((each) => each.kind === kind && each.item.id === itemId);
	const saved = await editMenuAs(context, caller, { restaurantId, may: isEditor }, (menu) => {
		const found = findIn(menu);
		if (!found) throw notFound();
		const isCovered = (unit) => entries.some((entry) => isSameUnit(entry, unit));
		if (!unitsOf(kind, found.item, language).every(isCovered))
			throw new Refusal("source-changed", {}, "aborted");
		return mapItems(menu, (item) =>
			item === found.item ? withTranslation(kind, item, language, entries) : item,
		);
	});
	await rememberTranslations(context, language, unitsOf(kind, findIn(saved).item, language));
	return { id: itemId, status: "done" };
}
