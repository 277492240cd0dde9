import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { storePhoto } from "../../functions/media/photoBytes.js";
import { makeRenditions } from "../../functions/media/renditions.js";
import { DISHES } from "./content.js";
import { drawDish, drawVenue } from "./pictures/index.js";

/** Stores pictures as an upload would. They are drawn, or read from `folder` where one is given. */
export const createSamplePhotos = (context, folder) => {
	const rendered = new Map();
	const store = async (restaurantId, key, load) => {
		if (!rendered.has(key)) rendered.set(key, load().then(makeRenditions));
		return storePhoto(context, restaurantId, await rendered.get(key));
	};
	const storeFile = (restaurantId, path) =>
		store(restaurantId, path, () => readFile(join(folder, `${path}.jpg`)));

	return {
		ofDish: ({ id }, slug) =>
			folder
				? storeFile(id, `dishes/${slug}`)
				: store(id, slug, () => drawDish(slug, DISHES[slug].art)),

		ofVenue: ({ id, venuePhotos, dishes }, scene) => {
			const art = [...new Set(dishes.map((slug) => DISHES[slug].art[0]))];
			return folder
				? storeFile(id, `venues/${venuePhotos[scene]}`)
				: store(id, `${id} ${scene}`, () => drawVenue(id, scene, art));
		},
	};
};
