import { array, boolean, object, string } from "yup";
import { LANGUAGES } from "../../../functions/domain/codes.js";
import { allergensRule } from "../../../functions/domain/validate.js";

export const SETTINGS_KEY = "settings";

/** The `deviceLanguage` of a phone that has none of ours. Null means that it was never recorded. */
export const NO_LANGUAGE = "none";

const oneOf = (codes) => string().oneOf(codes).nullable().default(null);

const SCHEMA = {
	language: oneOf(LANGUAGES),
	deviceLanguage: oneOf([...LANGUAGES, NO_LANGUAGE]),
	allergens: allergensRule.default([]),
	neighbourhood: string().nullable().default(null),
	usesLocation: boolean().default(false),
	askedForPush: boolean().default(false),
	pushRegistration: object({ token: string().required(), uid: string().required() })
		.nullable()
		.default(null),
	picks: array(
		object({ restaurantId: string().required(), quantities: object().required() }),
	).default([]),
};

export const createSettings = (storage) => {
	let current = {};
	return {
		/** A damaged setting takes its default, and costs none of the others. */
		load: async () => {
			const stored = (await storage.read(SETTINGS_KEY))?.data ?? {};
			current = Object.fromEntries(
				Object.entries(SCHEMA).map(([name, rule]) => [
					name,
					rule.cast(rule.isValidSync(stored[name]) ? stored[name] : undefined),
				]),
			);
			return current;
		},
		save: (changes) => {
			current = { ...current, ...changes };
			return storage.write(SETTINGS_KEY, storage.encode(current));
		},
	};
};
