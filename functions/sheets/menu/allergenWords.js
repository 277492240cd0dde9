import { ALLERGENS } from "../../domain/codes.js";
import { wordsOf } from "../../domain/text.js";
import { isBlank, keyOf, vocabulary } from "../files/cells.js";

// Only words that name one of the fourteen beyond doubt. "Marisco" and "cereales" do not.
const WORDS = vocabulary({
	gluten: `gluten, cereales con gluten, cereales que contienen gluten, cereals amb gluten,
		cereals containing gluten, trigo, blat, wheat, cebada, ordi, barley, centeno, sègol, rye,
		espelta, spelt`,
	crustaceans: "crustáceos, crustáceo, crustacis, crustaci, crustaceans, crustacean",
	eggs: "huevo, huevos, ou, ous, egg, eggs",
	fish: "pescado, pescados, peix, peixos, fish",
	peanuts: "cacahuetes, cacahuete, cacahuate, maní, cacauet, cacauets, peanut, peanuts",
	soy: "soja, soya, soia, soy, soybean, soybeans",
	milk: `lácteos, lácteo, productos lácteos, lactosa, leche, llet, lactis, làctics, lacti, milk,
		dairy, lactose`,
	nuts: `frutos secos, fruto seco, frutos de cáscara, frutos con cáscara, frutos secos de cáscara,
		frutos cáscara, fruits secs, fruita seca, fruits de closca, fruita de closca, fruits de clofolla, nuts,
		tree nuts, almendra, almendras, ametlla, ametlles, almond, almonds, avellana, avellanas,
		avellanes, hazelnut, hazelnuts, nuez, nueces, nous, walnut, walnuts, pistacho, pistachos,
		festucs, pistachio, pistachios, anacardo, anacardos, anacards, cashew, cashews`,
	celery: "apio, api, celery",
	mustard: "mostaza, mostassa, mustard",
	sesame: `sésamo, granos de sésamo, semillas de sésamo, ajonjolí, sèsam, grans de sèsam,
		llavors de sèsam, granos sésamo, sesame, sesame seeds`,
	sulphites: `sulfitos, sulfito, dióxido de azufre, so2, sulfits, diòxid de sofre, sulphites,
		dióxido azufre, sulphite, sulfites, sulphur dioxide, sulfur dioxide`,
	lupin: "altramuces, altramuz, lupino, tramús, tramussos, lupin, lupins, lupine",
	molluscs: "moluscos, molusco, mol·luscs, mol·luscos, mol·lusc, mollusks, mollusk",

	none: `ninguno, ninguna, ningún alérgeno, sin alérgenos, no contiene alérgenos, cap,
		cap al·lergen, sense al·lèrgens, none, no allergens, no listed allergens`,
	traces: `trazas, traza, trazas de, traza de, posibles trazas de, puede contener,
		puede contener trazas, puede contener trazas de, traces, traces de, pot contenir,
		pot contenir traces de, traces of, may contain, may contain traces of`,
	contains: "contiene, conté, contains",
	and: `y, e, i, and, &, y derivados, y sus derivados, y productos derivados, i derivats,
		productos a base de, productes a base de, products thereof, incluida, incluida la, inclosa la,
		including`,
});

const LONGEST_WORDING = 4;
const AMBIGUOUS = /\b(marisc\w*|shellfish|seafood|(frutos|fruits) del? mar|cereal\w*)\b|^[\d &y]+$/;
const NEGATION =
	/\b(sin|sense|no|not|without|free|libres?|lliures?|exent[ao]s?|apt[aeo]s?|suitable)\b/;

/** The words as `{meaning, word}`, a known wording of several words counting as one. */
export const termsOf = (words) => {
	const terms = [];
	for (let start = 0, length; start < words.length; start += length) {
		const wording = () => words.slice(start, start + length).join(" ");
		for (length = LONGEST_WORDING; length > 1 && !WORDS.has(wording());) length -= 1;
		terms.push({ meaning: WORDS.get(wording()), word: wording() });
	}
	return terms;
};

/** The meanings of a phrase's words, or null if any word is unknown. */
const meaningsOf = (phrase) => {
	const words = keyOf(phrase).replace(/\bd'/g, "de ").match(/\S+/g) ?? [];
	const meanings = termsOf(words).map(({ meaning }) => meaning);
	return meanings.every(Boolean) ? meanings : null;
};

/** A text without the full stops that end no sentence: "mol.luscs", "F. secos". */
export const spelledOut = (text) =>
	text
		.replace(/l[.•]l/gi, "l·l")
		.replace(/\b(?:f|fr|ftos)(?:\. ?| )(?=secos|(?:de )?c[aá]scara)/gi, "frutos ");

const reasonAgainst = (phrase) => {
	if (isNegated(phrase)) return "allergen-negated";
	return AMBIGUOUS.test(keyOf(phrase)) ? "allergen-ambiguous" : "allergen-unknown";
};

/** Whether a heading has to do with an allergen in any way: "Marisco", "Sin gluten", "7". */
export const touchesOnAllergens = (heading) => {
	const words = wordsOf(heading);
	if (/^\d+$/.test(heading)) return Number(heading) <= ALLERGENS.length;
	const phrases = words.flatMap((word, at) => [word, `${word} ${words[at + 1]}`]);
	return (
		AMBIGUOUS.test(keyOf(heading)) || phrases.some((each) => ALLERGENS.includes(WORDS.get(each)))
	);
};

export const isNegated = (phrase) => NEGATION.test(keyOf(phrase));

/**
 * "Trazas de" reaches past a comma only where the writer shows it, with a colon or a closing "y".
 * In "trazas de soja, huevo" nobody can tell whether the egg is an ingredient.
 */
const readClause = (clause, list) => {
	let into = list.contains;
	let isOpenList = false;
	let doubtful = null;
	let awaitsName = false;
	for (const [, phrase, colon] of clause.matchAll(/([^,:/|+•–—-]+)(:?)/g)) {
		const meanings = meaningsOf(phrase);
		if (!meanings) list.faults.push({ reason: reasonAgainst(phrase), value: phrase.trim() });
		if (!meanings?.length) continue;
		if (meanings.includes("traces")) isOpenList = colon !== "";
		else if (into === list.traces && !isOpenList && !meanings.includes("contains"))
			doubtful = meanings.includes("and") ? null : phrase;

		for (const meaning of meanings) {
			if (meaning === "traces" || meaning === "contains") into = list[meaning];
			else if (meaning === "none") list.none = true;
			else if (meaning !== "and") into.push(meaning);
			awaitsName = meaning === "traces";
		}
	}
	if (doubtful || awaitsName) list.unclearTraces = true;
};

/**
 * Reads "gluten, lácteos (trazas de soja)" as `{contains, traces, none, unclearTraces, faults}`.
 * Whatever it cannot place is a fault, `{reason, value}`; nothing is passed over.
 */
export const readAllergenList = (cell) => {
	const list = { contains: [], traces: [], none: false, unclearTraces: false, faults: [] };
	if (isBlank(cell)) return list;
	const asides = [];
	const text = spelledOut(cell)
		.replaceAll(" · ", ",")
		.replace(/(?<=^|[,;.\n])([^,;.\n()]{1,60})\((?:trazas?|traces)\)/gi, (whole, name) =>
			meaningsOf(name)?.length === 1 ? `(trazas de ${name})` : whole,
		)
		// Brackets that speak of traces are a clause of their own; others only add detail.
		.replace(/\(([^()]*)\)/g, (_, aside) => {
			if (!/tra[zc]|conten|contain/i.test(aside)) return ` y ${aside.replaceAll(",", " y ")} `;
			asides.push(aside.replaceAll(",", " y "));
			return " ";
		});
	for (const clause of [text, ...asides].flatMap((each) => each.split(/[;.\n]/)))
		readClause(clause, list);

	const saysNothing = list.contains.length + list.traces.length + list.faults.length === 0;
	if (saysNothing && !list.none) list.faults.push({ reason: "allergen-unknown", value: cell });
	for (const fault of list.faults) if (!cell.includes(fault.value)) fault.value = cell;
	return list;
};
