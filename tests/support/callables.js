import { readdirSync } from "node:fs";
import * as endpoints from "../../functions/endpoints.js";

const FUNCTIONS = new URL("../../functions/", import.meta.url);

const AREAS = readdirSync(FUNCTIONS, { withFileTypes: true })
	.filter((entry) => entry.isDirectory())
	.map(({ name }) => new URL(`${name}/`, FUNCTIONS));

/** The name of every callable that the server exports. */
export const CALLABLES = Object.keys(endpoints).filter(
	(name) => endpoints[name].__endpoint.callableTrigger,
);

/** A callable's handler, which lives in the file of its name. */
export const handlerOf = async (name) => {
	const area = AREAS.find((folder) => readdirSync(folder).includes(`${name}.js`));
	return (await import(new URL(`${name}.js`, area))).default;
};
