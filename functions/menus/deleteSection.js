import { withoutSection } from "../domain/menu.js";
import { sectionIdSchema } from "../domain/menuSchemas.js";
import { staffEdit } from "./editMenu.js";

export default staffEdit(sectionIdSchema, (menu, { sectionId }) => withoutSection(menu, sectionId));
