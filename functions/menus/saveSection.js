import { withSectionTitle } from "../domain/menu.js";
import { saveSectionSchema } from "../domain/menuSchemas.js";
import { staffEdit } from "./editMenu.js";

export default staffEdit(saveSectionSchema, (menu, { sectionId, title }) =>
	withSectionTitle(menu, sectionId, title),
);
