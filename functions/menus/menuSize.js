import { LANGUAGES } from "../domain/codes.js";
import { dishCardOf } from "../domain/dishSearch.js";
import { LIMITS } from "../domain/limits.js";
import { findById } from "../domain/menu.js";
import { menuIn } from "../domain/publishedMenu.js";
import { changedFields, isPublished } from "./writeMenu.js";

// Firestore takes 10 MiB in one commit, and counts deleted documents and index entries too. The
// rest is left for document names.
const COMMIT_BYTES = 9 * 1024 * 1024;
const INDEX_ENTRY_BYTES = 120;

const jsonBytes = (value) => Buffer.byteLength(JSON.stringify(value));

const sumOf = (items, bytesOf) => items.reduce((sum, item) => sum + bytesOf(item), 0);

const cardBytes = (dish) => {
	const card = dishCardOf(dish);
	return jsonBytes(card) + card.words.length * INDEX_ENTRY_BYTES;
};

// Hidden dishes count, while allergens and "sold out" do not, so neither is refused for size. All
// fourteen on every dish add 55 KB, which still fits a document.
const UNCOUNTED = { allergens: [], traces: [], noListedAllergens: false, soldOutOn: null };

/** The bytes of the menu in its `longest` language, and of all that is `published` of it. */
const sizeOf = (menu) => {
	const dishes = menu.dishes.map((dish) => ({ ...dish, ...UNCOUNTED }));
	const longest = Math.max(
		...LANGUAGES.map((language) => jsonBytes(menuIn({ ...menu, dishes }, language, () => true))),
	);
	const published = isPublished(menu) ? LANGUAGES.length * longest + sumOf(dishes, cardBytes) : 0;
	return { longest, published };
};

const commitBytes = (before, after, { longest }) => {
	const withCard = (dish, fields) => jsonBytes(fields) + (isPublished(after) ? cardBytes(dish) : 0);
	const written = sumOf(after.dishes, (dish) => {
		const fields = changedFields(dish, findById(before.dishes, dish.id));
		return Object.keys(fields).length > 0 ? withCard(dish, fields) : 0;
	});
	const deleted = sumOf(before.dishes, (dish) =>
		findById(after.dishes, dish.id) ? 0 : withCard(dish, dish),
	);
	const menus = isPublished(after) ? LANGUAGES.length * Math.min(longest, LIMITS.menuBytes) : 0;
	return written + deleted + menus;
};

/**
 * Whether an edit is too large for one commit, or grows a menu past its limits. All that is
 * published must fit one commit too, so that publishing, unpublishing and rebuilding are one each.
 */
export const isTooLarge = (before, after) => {
	const size = sizeOf(after);
	const goesPublic = isPublished(after) && !isPublished(before);
	const outgrows = (part, limit) =>
		size[part] > limit && (goesPublic || size[part] > sizeOf(before)[part]);
	return (
		outgrows("longest", LIMITS.menuBytes) ||
		outgrows("published", COMMIT_BYTES) ||
		commitBytes(before, after, size) > COMMIT_BYTES
	);
};
