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

const NO_TRACES = /^(no( hay| tiene)?|(sin|sense|no|no contiene|no hay) (trazas?|traces))$/;

const markOf = (cell) => MARKS.get(keyOf(cell).replace("\ufe0f", ""));
const isTick = (cell) => ["contains", "traces"].includes(markOf(cell));

/** Whether a column's cells look like a chart's, whatever its heading says. */
export const holdsMarks = (cells) => {
	const others = cells.filter((cell) => !markOf(cell));
	if (others.some((cell) => /\d/.test(cell))) return false;
	return cells.some(isTick) || others.every((cell) => cell.length <= 3);
};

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
		if (markOf(each.cell) === "denied" || NO_TRACES.test(keyOf(each.cell)))
			return { tracesListed: true };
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
		const isMark = each.isLikeChart
			? !["untouched", "denied"].includes(markOf(each.cell))
			: isTick(each.cell) && !/^[1sty]$/i.test(each.cell);
		return isMark ? { problem: unclear(each) } : { notes: [each] };
	},
};

/**
 * What several cells or rows say of one dish, as `{said, problems}`. `listed` and `tracesListed` tell
 * that they give a whole list, `denied` holds the allergens that a chart answers with "no", and
 * `notes` the cells of unknown columns.
 */
export const saidTogether = (statements) => {
	const all = (name) => uniteAllergens(...statements.map((statement) => statement[name] ?? []));
	const any = (name) => statements.some((statement) => statement[name]);
	const [contains, traces, denied] = ["contains", "traces", "denied"].map(all);
	const contradicts = contains.some((code) => any("none") || denied.includes(code));
	return {
		said: {
			contains,
			traces,
			denied,
			none: any("none") || denied.length === ALLERGENS.length,
			listed: any("listed"),
			tracesListed: any("tracesListed"),
			notes: statements.flatMap(({ notes }) => notes ?? []),
		},
		problems: [
			...statements.map(({ problem }) => problem),
			contradicts && { reason: "allergens-contradict" },
		].filter(Boolean),
	};
};

/** What a row's lists and chart say together. */
export const readAllergens = (cells) =>
	saidTogether(
		cells.filter(({ field }) => field in READERS).map((each) => READERS[each.field](each)),
	);

/** A dish's allergen fields after a row. Only a whole list or a plain "no" takes one away. */
export const allergenFieldsAfter = (stored, said) => {
	const kept = said.listed ? [] : stored.allergens.filter((code) => !said.denied.includes(code));
	return {
		allergens: uniteAllergens(kept, said.contains),
		traces: uniteAllergens(said.tracesListed ? [] : stored.traces, said.traces),
		noListedAllergens: said.none || stored.noListedAllergens,
	};
};
