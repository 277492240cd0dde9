import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { addDays } from "../../functions/domain/time.js";

const LOCALES = {
	en: "en-GB",
	es: "es-ES",
	fr: "fr-FR",
	it: "it-IT",
	de: "de-DE",
	ru: "ru-RU",
	ko: "ko-KR",
};

const DATE_STYLES = {
	short: { weekday: "short", day: "numeric", month: "short" },
	long: { weekday: "long", day: "numeric", month: "long" },
	day: { day: "numeric", month: "short" },
	dated: { day: "numeric", month: "short", year: "numeric" },
	month: { month: "long" },
	monthShort: { month: "short" },
	monthYear: { month: "long", year: "numeric" },
	weekday: { weekday: "long" },
	weekdayShort: { weekday: "short" },
};

const A_SUNDAY = "2023-01-01";

/** Monday first, as calendars in Barcelona are. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Facts on one line. Empty ones are left out. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

export const priceSigns = (level) => "€".repeat(level);

const createFormats = (locale, t) => {
	const euros = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });
	const amounts = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, useGrouping: false });
	const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
	const moments = new Intl.DateTimeFormat(locale, {
		...DATE_STYLES.day,
		hour: "2-digit",
		minute: "2-digit",
		hourCycle: "h23",
	});
	const dates = {};

	const date = (day, style = "short") => {
		dates[style] ??= new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: "UTC" });
		return dates[style].format(new Date(`${day}T12:00:00Z`));
	};

	return {
		/** A calendar date, "YYYY-MM-DD", which reads the same in every time zone. */
		date,
		weekday: (weekday, style = "weekday") => date(addDays(A_SUNDAY, weekday), style),
		/** A table as "Sat 15 May · 20:30 · 4 guests". */
		table: (table) => dotted(date(table.date), table.time, t("guests", { count: table.partySize })),
		/** An instant on the phone's own clock. */
		moment: (instant) => moments.format(instant),
		number: (value) => numbers.format(value),
		price: (cents) => euros.format(cents / 100),
		/** A price as a form holds it. */
		amount: (cents) => amounts.format(cents / 100),
		distance: (metres) => {
			const rounded = Math.max(10, Math.round(metres / 10) * 10);
			return rounded < 1000
				? t("metres", { value: rounded })
				: t("kilometres", { value: numbers.format(metres / 1000) });
		},
		phone: (number) => parsePhoneNumberFromString(number)?.formatInternational() ?? number,
		cuisines: (codes) =>
			codes.map((code) => t(`cuisines.${code}`, { defaultValue: code })).join(", "),
		/** Allergens as they stand inside a sentence. */
		allergens: (codes) => codes.map((code) => t(`allergensInText.${code}`)).join(", "),
	};
};

const made = {};

/** Formatters are slow to make, so each language's are made once. */
export const formatsFor = (i18n) =>
	(made[i18n.language] ??= createFormats(LOCALES[i18n.language], i18n.getFixedT(i18n.language)));
