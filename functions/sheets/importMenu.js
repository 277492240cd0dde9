import { parse } from "../domain/validate.js";
import { manages } from "../server/access.js";
import { planMenu } from "./menu/planMenu.js";
import { readMenuFile } from "./menu/readMenuFile.js";
import { importSchema, runImport } from "./runImport.js";

/** Adds and updates a restaurant's dishes from a CSV or XLSX file: all of its rows, or none. */
export default async function importMenu(context, caller, data) {
	return runImport(context, caller, parse(importSchema, data), {
		may: manages,
		read: readMenuFile,
		plan: planMenu,
	});
}
