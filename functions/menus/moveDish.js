import { withDishAt } from "../domain/menu.js";
import { moveDishSchema } from "../domain/menuSchemas.js";
import { staffEdit } from "./editMenu.js";

export default staffEdit(moveDishSchema, (menu, { dishId, sectionId, index }) =>
	withDishAt(menu, dishId, sectionId, index),
);
