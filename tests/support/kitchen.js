import sharp from "sharp";
import saveTranslation from "../../functions/editorial/saveTranslation.js";
import saveDish from "../../functions/menus/saveDish.js";
import { addVenue } from "./bookings.js";
import { addUser, read } from "./fixtures.js";
import { addSection, entriesFor, publishedDishes } from "./menus.js";

export const plainImage = (width, height) =>
	sharp({ create: { width, height, channels: 3, background: "tan" } });

/** What the dish form sends for a dish that was opened and left as it is. */
export const formOf = (dish) => {
	const { id, isLocalSpeciality, localNote, ...fields } = dish;
	return {
		...fields,
		dishId: id,
		name: dish.name.es,
		description: dish.description.es,
		ingredients: dish.ingredients.map(({ es }) => es),
	};
};

/** A restaurant with a manager, an editor and one section of `dishes`, and the calls on its menu. */
export const addKitchen = async (context, dishes = [{}], fields = {}) => {
	const venue = await addVenue(context, fields);
	const { restaurantId, manager } = venue;
	const editor = await addUser(context, { roles: ["editor"] });
	const menu = await addSection(context, restaurantId, dishes);
	const call = (handler, caller, data) => handler(context, caller, { ...data, restaurantId });
	const cards = context.db.collection("dishCards").where("restaurantId", "==", restaurantId);
	return {
		...venue,
		...menu,
		editor,
		call,
		save: (dish, changes, caller = manager) =>
			call(saveDish, caller, { ...formOf(dish), ...changes }),
		translate: (kind, item, language, caller = editor) =>
			call(saveTranslation, caller, {
				kind,
				itemId: item.id,
				language,
				entries: entriesFor(kind, item, language),
			}),
		stored: ({ id }) => read(context, `dishes/${id}`),
		shown: (language = "en") => publishedDishes(context, restaurantId, language),
		cards: async () => (await cards.get()).docs.map((doc) => doc.data()),
	};
};
