/** Text without case or accents. Hangul falls apart under NFD, so it is put together again. */
export const normalise = (text) =>
	text
		.normalize("NFD")
		.replace(/[\u0300-\u036f\u00b7]/g, "")
		.normalize("NFC")
		.toLowerCase()
		.replace(/ß/g, "ss")
		.replace(/œ/g, "oe");

/** The normalised words of a text. */
export const wordsOf = (text) =>
	normalise(text).match(/[0-9a-z\u00e0-\u1fff\u3040-\ud7a3]+/g) ?? [];

/** A LocalizedText in the reader's language, else in English, else in the original Spanish. */
export const textIn = (localized, language) =>
	localized?.[language] || localized?.en || localized?.es || "";

export const isHangul = (text) => /[\uac00-\ud7a3]/.test(text);

/** Tests whether a word is found by this one. Korean joins words ("문어구이"), so any part counts. */
export const foundBy = (typed) =>
	isHangul(typed) ? (word) => word.includes(typed) : (word) => word.startsWith(typed);
