import { uniteAllergens } from "../../domain/allergens.js";
import { ALLERGENS } from "../../domain/codes.js";
import { keyOf, vocabulary } from "../files/cells.js";
import { cellProblem } from "../problems.js";
import { isNegated, readAllergenList } from "./allergenWords.js";

const MARKS = vocabulary({
	contains: "x, ×, ✓, ✔, ☑, ✅, √, ●, •, sí, s, yes, y, 1, true, verdadero, cert, contiene, conté",
	traces: "t, tr, traza, trazas, traces, puede contener, pot contenir, may contain",
	denied: "no, n, no contiene, no conté",
	// What a tick box or a formula shows when nobody has touched it.
	untouched: "0, false, falso, fals",
});

const markOf = (cell) => MARKS.get(keyOf(cell).replace("\ufe0f", ""));
const isTick = (cell) => ["contains", "traces"].includes(markOf(cell));

/** Whether a column's cells look like a chart's, whatever its heading says. */
export const holdsOnlyMarks = (cells) =>
	cells.every((cell = "") => markOf(cell) || /^\D{0,3}$/.test(cell));

const unclear = (each) =>
	cellProblem(each.heading ? "column-unclear" : "cell-without-heading", each);
const unknownMark = (each) => !markOf(each.cell) && cellProblem("allergen-mark-unknown", each);

const listIn = (each) => {
	const { faults, ...list } = readAllergenList(each.cell);
	return { ...list, problem: faults[0] && cellProblem(faults[0].reason, each, faults[0].value) };
};

/** What a filled cell says, by the kind of its column. */
const READERS = {
	allergens: (each) => {
		const { problem, unclearTraces, ...list } = listIn(each);
		return {
			...list,
			listed: list.none || list.contains.length > 0,
			problem: problem ?? (unclearTraces && cellProblem("traces-unclear", each)),
		};
	},
	traces: (each) => {
		const { contains, traces, problem } = listIn(each);
		return { traces: [...contains, ...traces], tracesListed: true, problem };
	},
	chart: ({ allergen, ofTraces, ...each }) => ({
		...(ofTraces
			? isTick(each.cell) && { traces: [allergen] }
			: { [markOf(each.cell)]: [allergen] }),
		problem: unknownMark(each),
	}),
	none: (each) => ({ none: markOf(each.cell) === "contains", problem: unknownMark(each) }),
	doubtful: (each) => {
		const mark = markOf(each.cell);
		const isHarmless = mark === "untouched" || (mark === "denied" && !isNegated(each.heading));
		return { problem: !isHarmless && unclear(each) };
	},
	unknown: (each) => {
		// Outside a chart, a lone "1" or "S" is more likely a quantity or a size.
		if (
			each.isLikeChart
				? !["untouched", "denied"].includes(markOf(each.cell))
				: isTick(each.cell) && !/^[1sty]$/i.test(each.cell)
		)
			return { problem: unclear(each) };
		const { contains, traces } = readAllergenList(each.cell);
		return { hints: [...contains, ...traces] };
	},
};

/**
 * What a row's lists and chart say together. `listed` and `tracesListed` tell that it gives a whole
 * list, and `denied` holds the allergens that its chart answers with "no". An allergen that stands
 * only in a column which is not read is a problem.
 */
export const readAllergens = (cells) => {
	const statements = cells
		.filter(({ field }) => field in READERS)
		.map((each) => ({ each, ...READERS[each.field](each) }));
	const all = (name) => uniteAllergens(...statements.map((statement) => statement[name] ?? []));
	const any = (name) => statements.some((statement) => statement[name]);
	const [contains, traces, denied] = ["contains", "traces", "denied"].map(all);

	const isUndeclared = (code) => !contains.includes(code) && !traces.includes(code);
	const problems = statements
		.map(({ each, problem, hints }) => (hints?.some(isUndeclared) ? unclear(each) : problem))
		.filter(Boolean);
	if (contains.some((code) => any("none") || denied.includes(code)))
		problems.push({ reason: "allergens-contradict" });

	const none = any("none") || denied.length === ALLERGENS.length;
	const said = {
		contains,
		traces,
		denied,
		none,
		listed: any("listed"),
		tracesListed: any("tracesListed"),
	};
	return { said, problems };
};

/** A dish's allergen fields after a row. Only a whole list or a plain "no" takes one away. */
export const allergenFieldsAfter = (stored, said) => {
	const kept = said.listed ? [] : stored.allergens.filter((code) => !said.denied.includes(code));
	return {
		allergens: uniteAllergens(kept, said.contains),
		traces: uniteAllergens(said.tracesListed ? [] : stored.traces, said.traces),
		noListedAllergens: said.none || stored.noListedAllergens,
	};
};
