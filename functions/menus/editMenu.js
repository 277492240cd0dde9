import { isDeepStrictEqual } from "node:util";
import { findById, inMenuOrder, photoUrlsOf } from "../domain/menu.js";
import { summaryOf } from "../domain/publishedMenu.js";
import { notAllowed, Refusal } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { dropPhotos, keepPhoto, ownPhotos } from "../media/photoBytes.js";
import { isStaff, requireAccess } from "../server/access.js";
import { commitOptimistically } from "../server/optimistic.js";
import { checkEdit } from "./checkEdit.js";
import { withMenu } from "./readMenu.js";
import { dishesWithCards, writeOutline, writePublished, writeSources } from "./writeMenu.js";

/** The changed menu in order, with its summary and next revision; `before` if nothing differs. */
const settled = (before, menu) => {
	const { id: restaurantId, menuRevision } = before.restaurant;
	const dishes = menu.dishes.map((dish) => ({ ...dish, restaurantId }));
	const ordered = inMenuOrder({ ...menu, dishes });
	const restaurant = { ...menu.restaurant, menuSummary: summaryOf(ordered) };
	if (isDeepStrictEqual({ ...ordered, restaurant }, before)) return before;
	return { ...ordered, restaurant: { ...restaurant, menuRevision: menuRevision + 1 } };
};

/** Forms choose new ids, and one may be that of another restaurant's section or dish. */
const checkNewIds = async (reading, { db }, before, after) => {
	const refs = ["sections", "dishes"].flatMap((name) =>
		after[name]
			.filter(({ id }) => !findById(before[name], id))
			.map(({ id }) => db.doc(`${name}/${id}`)),
	);
	if (refs.length === 0) return;
	if ((await reading.getAll(...refs)).some(({ exists }) => exists)) throw notAllowed();
};

const missingFrom = (set, other) => [...other].filter((item) => !set.has(item));

/** Refuses an attached photo that is not this restaurant's, and lists its own that came and went. */
const checkPhotos = async (reading, context, before, after) => {
	const [had, has] = [photoUrlsOf(before), photoUrlsOf(after)];
	const attached = missingFrom(had, has).filter((url) => !context.trustsPhoto(url));
	const released = missingFrom(has, had);
	const own = await ownPhotos(reading, context, before.restaurant.id, [...attached, ...released]);
	if (attached.some((url) => !own.has(url))) throw new Refusal("photo-not-found");
	const isOwn = (url) => own.has(url);
	return { attached: attached.filter(isOwn), released: released.filter(isOwn) };
};

const storedCards = async (reading, { db }, restaurantId) => {
	const { docs } = await reading.get(
		db.collection("dishCards").where("restaurantId", "==", restaurantId).select(),
	);
	return docs.map(({ id }) => ({ id }));
};

/**
 * The one way to change a restaurant, its sections or its dishes. `change` takes the menu,
 * `{restaurant, sections, dishes}`, and returns the next; it may run more than once. The edit, the
 * published menus, the dish cards and the removal of dropped photos are one transaction. With
 * `rebuild`, no stored dish card is assumed to be right.
 */
export const editMenu = (context, restaurantId, change, { rebuild = false } = {}) => {
	const decide = async ({ menu: before, snapshot, reading }) => {
		const after = settled(before, change(before));
		checkEdit(before, after);
		await checkNewIds(reading, context, before, after);
		const { attached, released } = await checkPhotos(reading, context, before, after);
		const carded = rebuild
			? await storedCards(reading, context, restaurantId)
			: dishesWithCards(before);
		return {
			result: after,
			write: (transaction) => {
				writeSources(transaction, context, snapshot, before, after);
				writePublished(transaction, context, carded, after);
				writeOutline(transaction, context, after);
				for (const url of attached) keepPhoto(transaction, context, url);
				dropPhotos(transaction, context, released);
			},
		};
	};
	return commitOptimistically(context.db, () => withMenu(context, restaurantId, decide));
};

/** `editMenu` for a caller of whom `may(user, restaurant)` holds. `change` also gets the user. */
export const editMenuAs = async (context, caller, { restaurantId, may, rebuild }, change) => {
	const { user } = await requireAccess(context, caller, restaurantId, may);
	const changeIfStillAllowed = (menu) => {
		if (!may(user, menu.restaurant)) throw notAllowed();
		return change(menu, user);
	};
	return editMenu(context, restaurantId, changeIfStillAllowed, { rebuild });
};

/** A handler that lets a restaurant's staff make `change(menu, input, context)`. */
export const staffEdit = (schema, change) => async (context, caller, data) => {
	const { restaurantId, ...input } = parse(schema, data);
	await editMenuAs(context, caller, { restaurantId, may: isStaff }, (menu) =>
		change(menu, input, context),
	);
	return { restaurantId };
};
