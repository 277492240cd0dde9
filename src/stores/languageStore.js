import { createStore } from "zustand";
import { LANGUAGES } from "../../functions/domain/codes.js";
import { createI18n } from "../config/i18n";

export const createLanguageStore = async ({ device, persisted }, settings) => {
	const deviceLanguage = device.languages().find((code) => LANGUAGES.includes(code)) ?? null;
	const i18n = await createI18n(settings.language ?? deviceLanguage ?? "en");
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
			persisted.settings.save({ language });
		},
	}));
};
