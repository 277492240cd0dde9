import { COLLECTIONS, CUISINES, MOODS, PRICE_LEVELS } from "../../functions/domain/codes.js";
import { tableSchema } from "../../functions/domain/bookingSchemas.js";
import { NO_FILTERS } from "../../functions/domain/finder.js";

// A search travels as a route's params, which are text, as in a link.

export const paramsOf = (filters, table) =>
	Object.fromEntries(
		Object.entries({ ...filters, ...table })
			.filter(([name, value]) => String(value) !== String(NO_FILTERS[name]))
			.map(([name, value]) => [name, String(value)]),
	);

const among = (codes, text, otherwise = null) =>
	codes.find((code) => String(code) === text) ?? otherwise;

/** A wished table from before `today` moves up to it. */
export const searchOf = (params = {}, today = "") => {
	const table = {
		date: params.date < today ? today : params.date,
		time: params.time,
		partySize: Number(params.partySize),
	};
	const minPrice = among(PRICE_LEVELS, params.minPrice, NO_FILTERS.minPrice);
	return {
		table: params.date && tableSchema.isValidSync(table) ? table : null,
		filters: {
			text: String(params.text ?? ""),
			minPrice,
			maxPrice: Math.max(minPrice, among(PRICE_LEVELS, params.maxPrice, NO_FILTERS.maxPrice)),
			cuisines: CUISINES.filter((code) => String(params.cuisines).split(",").includes(code)),
			mood: among(MOODS, params.mood),
			collection: among(COLLECTIONS, params.collection),
			near: params.near === "true",
			openNow: params.openNow === "true",
		},
	};
};
