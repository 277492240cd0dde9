import { createChance } from "./chance.js";
import { render } from "./render.js";
import { diningRoom } from "./scenes/diningRoom.js";
import { facade } from "./scenes/facade.js";
import { laidTable } from "./scenes/laidTable.js";
import { PALETTES } from "./scenes/palettes.js";
import { singleDish } from "./scenes/singleDish.js";
import { terrace } from "./scenes/terrace.js";

const VENUE_SCENES = [facade, diningRoom, laidTable, terrace];

/** A dish seen from above, as a JPEG. `art` names its main Fluent Emoji icon, then garnishes. */
export const drawDish = async (slug, art) => render(singleDish(createChance(slug), slug, art));

/** One view of a restaurant, as a JPEG. Each index is another scene in the same colours. */
export const drawVenue = async (restaurantId, index, art) => {
	const identity = createChance(restaurantId);
	const palette = identity.pick(PALETTES);
	const scene = identity.shuffle(VENUE_SCENES)[index % VENUE_SCENES.length];
	const icons = [
		...new Set([...identity.shuffle(art), "green-salad", "cheese-wedge", "baguette-bread"]),
	];
	return render(scene(createChance(`${restaurantId}/${index}`), palette, icons));
};
