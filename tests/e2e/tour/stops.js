import staffStops from "./staffStops.js";
import visitorStops from "./visitorStops.js";

/**
 * Every screen, sheet, dialog and main state. A stop's name starts with its route's, and it is
 * reached by a path, whose `:names` are the tour's ids, and then by steps.
 */
export const STOPS = Object.entries({ ...visitorStops, ...staffStops }).flatMap(([role, stops]) =>
	Object.entries(stops).map(([name, [path, ...steps]]) => ({ name, role, path, steps })),
);
