import { LANGUAGES } from "../domain/codes.js";
import { GAP_REASONS, hidingGapsOf, isShown } from "../domain/completeness.js";
import { dishCardOf } from "../domain/dishSearch.js";
import { LIMITS } from "../domain/limits.js";
import { findById } from "../domain/menu.js";
import { menuIn } from "../domain/publishedMenu.js";
import { Refusal } from "../domain/Refusal.js";
import { changedFields, isPublished } from "./writeMenu.js";

// Firestore takes 10 MiB in one commit. The rest is left for document names.
const COMMIT_BYTES = 9 * 1024 * 1024;
const INDEX_ENTRY_BYTES = 120;

const jsonBytes = (value) => Buffer.byteLength(JSON.stringify(value));

// Hidden dishes count, while allergens and "sold out" do not, so neither is refused for size. All
// fourteen on every dish add 55 KB, which still fits a document.
const bytesOf = (menu) => {
	const dishes = menu.dishes.map((dish) => ({
		...dish,
		allergens: [],
		traces: [],
		soldOutOn: null,
	}));
	return Math.max(
		...LANGUAGES.map((language) => jsonBytes(menuIn({ ...menu, dishes }, language, () => true))),
	);
};

// A commit's size includes its index entries, of which a card has one for each word.
const cardBytes = (dish) => {
	const card = dishCardOf(dish);
	return jsonBytes(card) + card.words.length * INDEX_ENTRY_BYTES;
};

const fitsOneCommit = (before, after, menuBytes) => {
	let bytes = isPublished(after) ? LANGUAGES.length * Math.min(menuBytes, LIMITS.menuBytes) : 0;
	for (const dish of after.dishes) {
		const edit = changedFields(dish, findById(before.dishes, dish.id));
		const getsCard =
			isPublished(after) && isShown(dish) && (!isPublished(before) || Object.keys(edit).length > 0);
		bytes += jsonBytes(edit) + (getsCard ? cardBytes(dish) : 0);
	}
	return bytes <= COMMIT_BYTES;
};

const checkLimits = (before, after) => {
	const outgrows = (part) => after[part].length > Math.max(LIMITS[part], before[part].length);
	if (outgrows("dishes")) throw new Refusal("too-many-dishes");
	if (outgrows("sections")) throw new Refusal("too-many-sections");
	const bytes = bytesOf(after);
	const goesPublic = isPublished(after) && !isPublished(before);
	const passesLimit = bytes > LIMITS.menuBytes && (goesPublic || bytes > bytesOf(before));
	if (passesLimit || !fitsOneCommit(before, after, bytes)) throw new Refusal("menu-too-large");
};

export const incompleteDish = (dish, gap) =>
	new Refusal(GAP_REASONS[gap], { dishName: dish.originalName, dishId: dish.id, gap });

/** Refuses an edit that passes a limit, or that would take a dish away from visitors unnoticed. */
export const checkEdit = (before, after) => {
	checkLimits(before, after);
	if (!isPublished(before)) return;
	const shown = new Set(before.dishes.filter(isShown).map(({ id }) => id));
	const lost = after.dishes.find((dish) => shown.has(dish.id) && !isShown(dish));
	if (lost) throw incompleteDish(lost, hidingGapsOf(lost)[0]);
	if (shown.size > 0 && !after.dishes.some(isShown)) throw new Refusal("last-dish");
};
