import { boolean } from "yup";
import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { omittable, parse } from "../domain/validate.js";
import { readMenu } from "../menus/readMenu.js";
import { isStaff, requireAccess } from "../server/access.js";
import { download } from "./files/download.js";
import { writeMenuFile } from "./menu/writeMenuFile.js";

const schema = restaurantIdSchema.shape({ template: omittable(boolean()).default(false) });

export default async function exportMenu(context, caller, data) {
	const { restaurantId, template } = parse(schema, data);
	const { restaurant } = await requireAccess(context, caller, restaurantId, isStaff);
	const menu = template ? { sections: [], dishes: [] } : await readMenu(context, restaurantId);
	const title = template ? "Taula plantilla carta" : `${restaurant.name} carta`;
	return download(title, "xlsx", await writeMenuFile(menu));
}
