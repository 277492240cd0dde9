import { GrpcStatus } from "firebase-admin/firestore";
import { inMenuOrder, photoUrlsOf } from "../domain/menu.js";
import { summaryOf } from "../domain/publishedMenu.js";
import { notAllowed, Refusal } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { deletePhoto, ownPhotos } from "../media/photoBytes.js";
import { isStaff, requireAccess } from "../server/access.js";
import { checkEdit } from "./checkEdit.js";
import { readMenuIn } from "./readMenu.js";
import { dishesWithCards, writePublished, writeSources } from "./writeMenu.js";

const settled = (menu) => {
	const restaurantId = menu.restaurant.id;
	const dishes = menu.dishes.map((dish) =>
		dish.restaurantId === restaurantId ? dish : { ...dish, restaurantId },
	);
	const ordered = inMenuOrder({ ...menu, dishes });
	return { ...ordered, restaurant: { ...menu.restaurant, menuSummary: summaryOf(ordered) } };
};

const missingFrom = (set, other) => [...other].filter((item) => !set.has(item));

/** Refuses an attached photo that is not this restaurant's, and returns its own that were let go. */
const checkPhotos = async (transaction, context, before, after) => {
	const [had, has] = [photoUrlsOf(before), photoUrlsOf(after)];
	const attached = missingFrom(had, has).filter((url) => !context.trustsPhoto(url));
	const released = missingFrom(has, had);
	const own = await ownPhotos(transaction, context, before.restaurant.id, [
		...attached,
		...released,
	]);
	if (attached.some((url) => !own.has(url))) throw new Refusal("photo-not-found");
	return released.filter((url) => own.has(url));
};

const storedCards = async (transaction, { db }, restaurantId) => {
	const { docs } = await transaction.get(
		db.collection("dishCards").where("restaurantId", "==", restaurantId).select(),
	);
	return docs.map(({ id }) => ({ id }));
};

/**
 * The one way to change a restaurant, its sections or its dishes. `change` takes the menu,
 * `{restaurant, sections, dishes}`, and returns the next; it may run more than once. The edit, the
 * published menus, the dish cards and the removal of replaced photos are one transaction. With
 * `rebuild`, no stored dish card is assumed to be right.
 */
export const editMenu = (context, restaurantId, change, { rebuild = false } = {}) =>
	context.db
		.runTransaction(async (transaction) => {
			const before = await readMenuIn(transaction, context.db, restaurantId);
			const after = settled(change(before));
			checkEdit(before, after);
			const released = await checkPhotos(transaction, context, before, after);
			const carded = rebuild
				? await storedCards(transaction, context, restaurantId)
				: dishesWithCards(before);

			writeSources(transaction, context, before, after);
			writePublished(transaction, context, carded, after);
			for (const url of released) deletePhoto(transaction, context, url);
			return after;
		})
		.catch((error) => {
			if (error.code === GrpcStatus.ABORTED) throw new Refusal("busy", {}, "aborted");
			throw error.code === GrpcStatus.ALREADY_EXISTS ? notAllowed() : error;
		});

/** `editMenu` for a caller of whom `may(user, restaurant)` holds. `change` also gets the user. */
export const editMenuAs = async (context, caller, { restaurantId, may, rebuild }, change) => {
	const { user } = await requireAccess(context, caller, restaurantId, may);
	return editMenu(context, restaurantId, (menu) => change(menu, user), { rebuild });
};

/** A handler that lets a restaurant's staff make `change(menu, input, context)`. */
export const staffEdit = (schema, change) => async (context, caller, data) => {
	const { restaurantId, ...input } = parse(schema, data);
	await editMenuAs(context, caller, { restaurantId, may: isStaff }, (menu) =>
		change(menu, input, context),
	);
	return { restaurantId };
};
