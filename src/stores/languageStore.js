import { createStore } from "zustand";
import { LANGUAGES } from "../../functions/domain/codes.js";
import { createI18n } from "../config/i18n";

export const createLanguageStore = async ({ device, persisted }, settings) => {
	const deviceLanguage = device.languages().find((code) => LANGUAGES.includes(code)) ?? null;
	// The phone's settings offer a language for each app, and the later of the two choices counts.
	const isSwitched =
		Boolean(deviceLanguage && settings.deviceLanguage) &&
		deviceLanguage !== settings.deviceLanguage;
	const chosen = settings.language && (isSwitched ? deviceLanguage : settings.language);
	if (chosen && deviceLanguage !== settings.deviceLanguage)
		persisted.settings.save({ deviceLanguage, language: chosen });
	const i18n = await createI18n(chosen ?? deviceLanguage ?? "en");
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
			persisted.settings.save({ deviceLanguage, language });
		},
	}));
};
