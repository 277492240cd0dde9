import { withSectionAt } from "../domain/menu.js";
import { moveSectionSchema } from "../domain/menuSchemas.js";
import { staffEdit } from "./editMenu.js";

export default staffEdit(moveSectionSchema, (menu, { sectionId, index }) =>
	withSectionAt(menu, sectionId, index),
);
