import { serviceDateAt } from "../domain/hours.js";
import { requireDish, withDish } from "../domain/menu.js";
import { soldOutSchema } from "../domain/menuSchemas.js";
import { staffEdit } from "./editMenu.js";

export default staffEdit(soldOutSchema, (menu, { dishId, soldOut }, { clock }) =>
	withDish(menu, {
		...requireDish(menu, dishId),
		soldOutOn: soldOut ? serviceDateAt(menu.restaurant, clock.now()) : null,
	}),
);
