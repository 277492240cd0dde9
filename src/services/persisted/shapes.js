import { array, object, string } from "yup";

const list = array().required();
const text = string().required();

// A menu has up to 400 dishes, so a plain test stands in for a schema of each.
const isDish = (dish) => [dish?.allergens, dish?.traces, dish?.ingredients].every(Array.isArray);

const isDraft = (entries) =>
	Array.isArray(entries) &&
	entries.every((entry) =>
		[entry?.field, entry?.source, entry?.target].every((part) => typeof part === "string"),
	);

const SHAPES = [
	[/^guide\/shard/, object({ json: text })],
	[/^guide\/checked$/, object()],
	[/^restaurant\/.+\/details$/, object({ name: text, hours: list, photoUrls: list })],
	[
		/^restaurant\/.+\/menu\//,
		object({ sections: list.of(object({ dishes: list.test((dishes) => dishes?.every(isDish)) })) }),
	],
	[
		/^user\/session$/,
		object({
			user: object({ uid: text }).required(),
			roles: list,
			profile: object({ allergens: list }).nullable(),
		}),
	],
	[/^user\/.+\/(bookings|favourites)$/, list.of(object({ restaurantId: text }))],
	[
		/^user\/[^/]+\/translations\//,
		object().test((drafts) => Object.values(drafts ?? {}).every(isDraft)),
	],
];

/** Whether a saved copy is what its key promises. One that is not counts as absent. */
export const hasItsShape = (key, data) =>
	SHAPES.some(
		([keys, shape]) => keys.test(key) && shape.required().isValidSync(data, { strict: true }),
	);
