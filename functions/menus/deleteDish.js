import { withoutDish } from "../domain/menu.js";
import { dishIdSchema } from "../domain/menuSchemas.js";
import { staffEdit } from "./editMenu.js";

export default staffEdit(dishIdSchema, (menu, { dishId }) => withoutDish(menu, dishId));
