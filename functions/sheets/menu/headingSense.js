import { keyOf } from "../files/cells.js";
import { isNegated } from "./allergenWords.js";

const TRACES =
	/\b(trazas?|traces|(pueden? |pot |poden )?conten[ei]r|may contain|contaminacion cruzada)\b/g;
const ALLERGEN_LIST = /\b(all?erg\w*|intoleran\w*|contiene|conte|contains)\b/g;
const FILLERS = /\b(poss?ibles?|otr[ao]s|que|de|of|x)\b|[\d\s()=:.*¿?–—-]/g;

// "Alérgenos (sí/no)" and "T = trazas" only explain the marks.
const LEGEND = /\b(si|yes) ?(\/|or?) ?no\b|\btr? ?[=:] ?(trazas?|traces|puede contener)/g;

const FREE_FROM_TITLE =
	/^(x ?[=:])?[\p{L} ]*\b((libres?|lliures?|exent[ao]s?) de|no cont(ienen?|e)|sin|sense|free from)$/u;

/**
 * How a heading qualifies the allergens under it: "negated", "traces", "mixed" where it speaks of
 * traces among other things, or null.
 */
export const senseOf = (heading) => {
	const key = keyOf(heading).replace(LEGEND, "");
	if (isNegated(key)) return "negated";
	const rest = key.replace(TRACES, "");
	if (rest === key) return null;
	const saysMore = /\p{L}/u.test(rest) && rest.replace(ALLERGEN_LIST, "").replace(FILLERS, "");
	return saysMore ? "mixed" : "traces";
};

/** Whether a title speaks for its whole chart: "Platos libres de:", but not "Carta sin gluten". */
export const qualifiesChart = (title) =>
	FREE_FROM_TITLE.test(keyOf(title)) || senseOf(title) === "traces";
