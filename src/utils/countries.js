import de from "i18n-iso-countries/langs/de.json";
import en from "i18n-iso-countries/langs/en.json";
import es from "i18n-iso-countries/langs/es.json";
import fr from "i18n-iso-countries/langs/fr.json";
import it from "i18n-iso-countries/langs/it.json";
import ko from "i18n-iso-countries/langs/ko.json";
import ru from "i18n-iso-countries/langs/ru.json";
import { getCountries, getCountryCallingCode, isSupportedCountry } from "libphonenumber-js/min";
import { normalise } from "../../functions/domain/text.js";
import { createTextIndex } from "../../functions/domain/textIndex.js";

// Hermes has no Intl.DisplayNames.
const NAMES = { en, es, fr, it, de, ru, ko };

const LIKELY_COUNTRY = { en: "GB", es: "ES", fr: "FR", it: "IT", de: "DE", ru: "RU", ko: "KR" };

export const homeCountry = (region, language) =>
	region && isSupportedCountry(region) ? region : LIKELY_COUNTRY[language];

// Ascension and Tristan da Cunha have their own telephone plans, and are named with Saint Helena.
const NAMED_AS = { AC: "SH", TA: "SH" };

const namesOf = (code, language) => [NAMES[language].countries[NAMED_AS[code] ?? code]].flat();

const indexOf = (language) => {
	const countries = getCountries()
		.map((code) => ({
			code,
			name: namesOf(code, language)[0],
			prefix: `+${getCountryCallingCode(code)}`,
		}))
		.sort((a, b) => (normalise(a.name) < normalise(b.name) ? -1 : 1));
	return createTextIndex(countries, ({ code, prefix }) => [
		prefix,
		...namesOf(code, language),
		...namesOf(code, "en"),
	]);
};

const indexes = {};

export const countriesIn = (language) => ({
	nameOf: (code) => namesOf(code, language)[0],
	/** By name, after the `chosen` one. */
	search: (text, chosen) =>
		(indexes[language] ??= indexOf(language))(text).sort(
			(a, b) => (b.code === chosen) - (a.code === chosen),
		),
});
