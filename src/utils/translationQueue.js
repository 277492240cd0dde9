import { diffWords } from "diff/lib/diff/word.js";
import { TARGET_LANGUAGES } from "../../functions/domain/codes.js";
import { createTextIndex } from "../../functions/domain/textIndex.js";
import {
	INGREDIENT,
	isSameUnit,
	itemsOf,
	statusOf,
	unitsOf,
} from "../../functions/domain/translation.js";

// An entry is one row of a translation form: `{field, source, target, translatedFrom, typed?}`. Its
// `source` is the Spanish on the translator's screen, which changes only when they agree to it.

/** Everything that a menu has to translate into a language, done or not, in menu order. */
export const tasksOf = (menu, language) =>
	itemsOf(menu)
		.filter(({ kind, item }) => kind === "dish" || unitsOf(kind, item, language).length > 0)
		.map(({ kind, item }) => ({
			key: `${language}/${kind}/${item.id}`,
			kind,
			item,
			language,
			status: statusOf(kind, item, language),
		}));

/** How many translations a `menuSummary` leaves to do in some languages. */
export const workLeft = ({ untranslated }, languages = TARGET_LANGUAGES) =>
	languages.reduce((sum, language) => sum + (untranslated[language] ?? 0), 0);

export const isOpen = ({ status }) => status !== "done";

const textsOf = ({ kind, item, language }) => [
	item.originalName ?? "",
	...unitsOf(kind, item, language).flatMap(({ source, target }) => [source, target]),
];

/** The done tasks whose Spanish or translation holds the text. */
export const finishedTasks = (tasks, text) =>
	createTextIndex(
		tasks.filter((task) => !isOpen(task)),
		textsOf,
	)(text);

/** A task's entries as stored. In a stale one, a text with no translation is new in full. */
export const entriesOf = ({ kind, item, language, status }) =>
	unitsOf(kind, item, language).map((unit) =>
		status === "stale" && !unit.target ? { ...unit, translatedFrom: "" } : unit,
	);

export const hasChanged = ({ source, translatedFrom }) =>
	translatedFrom !== null && translatedFrom !== source;

export const needsWork = (entry) => !entry.target || hasChanged(entry);

/** A reworded text keeps its row, while a reworded ingredient is another ingredient. */
export const rowKeyOf = ({ field, source }) =>
	field === INGREDIENT ? `${field}/${source}` : field;

const rowIn = (entries, entry) => entries.find((other) => rowKeyOf(other) === rowKeyOf(entry));

/** The entries with what a colleague has translated meanwhile, wherever nothing was typed. */
export const withStoredTargets = (entries, stored) =>
	entries.map(
		(entry) => (!entry.typed && stored.find((other) => isSameUnit(other, entry))) || entry,
	);

/** What entries say, in a form that is equal for those typed and the same ones once stored. */
export const wordingOf = (entries) =>
	JSON.stringify(entries.map(({ source, target }) => [source, target.trim()]));

/** How the stored Spanish differs from the entries'. A removed text has an empty `source`. */
export const spanishChanges = (entries, stored) => [
	...entries
		.filter((entry) => !rowIn(stored, entry))
		.map(({ field, source }) => ({ field, source: "", translatedFrom: source })),
	...stored
		.map(({ field, source }) => ({
			field,
			source,
			translatedFrom: rowIn(entries, { field, source })?.source ?? "",
		}))
		.filter(hasChanged),
];

/** The entries on the stored Spanish, with what was typed kept and what changed marked. */
export const withStoredSpanish = (entries, stored) =>
	stored.map((current) => {
		const seen = rowIn(entries, current);
		if (!seen) return { ...current, translatedFrom: "" };
		if (seen.source === current.source) return seen;
		return seen.typed
			? { ...seen, source: current.source, translatedFrom: seen.source }
			: { ...current, translatedFrom: current.translatedFrom ?? seen.source };
	});

/** An entry's Spanish as runs of `{value, added, removed}`, against what it was translated from. */
export const changedWords = ({ source, translatedFrom }) =>
	diffWords(translatedFrom, source).flatMap((run, index, runs) =>
		run.removed && runs[index + 1]?.added ? [run, { value: " " }] : [run],
	);
