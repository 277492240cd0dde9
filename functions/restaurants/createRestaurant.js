import { GrpcStatus } from "firebase-admin/firestore";
import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { summaryOf } from "../domain/publishedMenu.js";
import { withDefaults } from "../domain/records.js";
import { newRestaurantSchema } from "../domain/restaurantSchemas.js";
import { parse } from "../domain/validate.js";
import { writeOutline } from "../menus/writeMenu.js";
import { requireEditor } from "../server/access.js";
import saveRestaurant from "./saveRestaurant.js";

/** The form chooses the id, so sending it again saves over its own draft instead of making two. */
export default async function createRestaurant(context, caller, data) {
	await requireEditor(context, caller);
	const { restaurantId, ...fields } = parse(newRestaurantSchema.concat(restaurantIdSchema), data);
	const draft = withDefaults("restaurants", {
		...fields,
		status: "draft",
		updatedAt: new Date(context.clock.now()),
	});
	const menu = { restaurant: { ...draft, id: restaurantId }, sections: [], dishes: [] };
	const batch = context.db.batch();
	batch.create(context.db.doc(`restaurants/${restaurantId}`), {
		...draft,
		menuSummary: summaryOf(menu),
	});
	writeOutline(batch, context, menu);
	try {
		await batch.commit();
	} catch (error) {
		if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
		await saveRestaurant(context, caller, { restaurantId, ...fields });
	}
	return { id: restaurantId };
}
