// Hermes has no Intl.PluralRules, without which Russian plurals come out wrong.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { LIMITS } from "../../functions/domain/limits.js";
import resources from "../locales";

export const NAMESPACES = Object.keys(resources.en);

export const createI18n = async (language) => {
	const i18n = createInstance();
	await i18n.init({
		resources,
		lng: language,
		fallbackLng: "en",
		ns: NAMESPACES,
		defaultNS: "common",
		fallbackNS: "common",
		interpolation: { escapeValue: false, defaultVariables: { limits: LIMITS } },
	});
	return i18n;
};
