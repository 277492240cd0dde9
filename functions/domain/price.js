const AMOUNT = /^(\d{1,7})(?:[.,'’´€](\d{1,2}))?$/;
const CURRENCY = /^(€|eur(os?)?)|(€|eur(os?)?)$/i;
const GROUPED = /^(\d{1,3})([., ])(\d{3})(?!\2)[.,](\d{1,2})$/;

/**
 * Cents for a price as people type it: "19,90", "19.9", "12'50 €", "9€50", "1.000,00". Null for
 * anything else, including "1.250", which could be either of two prices.
 */
export const parsePrice = (typed) => {
	const amount = typed.trim().replace(CURRENCY, "").replace(/\s/g, " ").trim();
	const [, euros, decimals = ""] = AMOUNT.exec(amount.replace(GROUPED, "$1$3,$4")) ?? [];
	return euros === undefined ? null : Number(euros) * 100 + Number(decimals.padEnd(2, "0"));
};
