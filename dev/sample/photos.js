import { readdirSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { storePhoto } from "../../functions/media/photoBytes.js";
import { makeRenditions } from "../../functions/media/renditions.js";
import { DISHES } from "./content.js";
import { drawDish, drawVenue } from "./pictures/index.js";

/** Stores pictures as an upload would: from `folder` where it has them, and otherwise drawn. */
export const createSamplePhotos = (context, folder) => {
	const files = folder ? readdirSync(folder, { recursive: true }) : [];
	const venues = files.filter((file) => /^venues\/.+\.jpg$/.test(file));
	const named = (path) => files.find((file) => file === `${path}.jpg`);

	const rendered = new Map();
	const store = async (restaurantId, file, drawingName, draw) => {
		const key = file ?? drawingName;
		if (!rendered.has(key))
			rendered.set(key, (file ? readFile(join(folder, file)) : draw()).then(makeRenditions));
		return storePhoto(context, restaurantId, await rendered.get(key));
	};

	return {
		ofDish: ({ id }, slug) =>
			store(id, named(`dishes/${slug}`), slug, () => drawDish(slug, DISHES[slug].art)),

		ofVenue: ({ id, venuePhotos, dishes }, scene) => {
			const file =
				named(`venues/${venuePhotos[scene]}`) ?? venues[(id.length + scene) % venues.length];
			const art = [...new Set(dishes.map((slug) => DISHES[slug].art[0]))];
			return store(id, file, `${id} ${scene}`, () => drawVenue(id, scene, art));
		},
	};
};
