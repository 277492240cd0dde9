import { createStore } from "zustand";
import { LANGUAGES } from "../../functions/domain/codes.js";
import { createI18n } from "../config/i18n";
import { NO_LANGUAGE } from "../services/persisted/settings";

const FALLBACK = "en";

const followsPhone = ({ language, deviceLanguage }) =>
	language === (deviceLanguage === NO_LANGUAGE ? FALLBACK : deviceLanguage);

export const createLanguageStore = async ({ device, persisted }, settings) => {
	const deviceLanguage = device.languages().find((code) => LANGUAGES.includes(code)) ?? null;
	// The phone's language for this app cannot be told from that of the whole phone, and a change of
	// the latter must not undo a choice made here.
	const chosen =
		settings.language && deviceLanguage && followsPhone(settings)
			? deviceLanguage
			: settings.language;
	const recorded = deviceLanguage ?? settings.deviceLanguage ?? NO_LANGUAGE;
	if (chosen && recorded !== settings.deviceLanguage)
		persisted.settings.save({ deviceLanguage: recorded, language: chosen });
	const i18n = await createI18n(chosen ?? deviceLanguage ?? FALLBACK);
	return createStore((set, get) => ({
		i18n,
		deviceLanguage,
		language: i18n.language,
		isChosen: settings.language !== null,

		/** Shows a language without keeping it. */
		preview: (language) => {
			i18n.changeLanguage(language);
			set({ language });
		},

		choose: (language) => {
			get().preview(language);
			set({ isChosen: true });
			persisted.settings.save({ deviceLanguage: deviceLanguage ?? NO_LANGUAGE, language });
		},
	}));
};
