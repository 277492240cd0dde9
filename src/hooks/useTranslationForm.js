import { useEffect, useEffectEvent, useState } from "react";
import { translationEntriesSchema } from "../../functions/domain/menuSchemas.js";
import { INGREDIENT } from "../../functions/domain/translation.js";
import { useServices } from "../context/AppContext";
import {
	entriesOf,
	spanishChanges,
	withStoredSpanish,
	withStoredTargets,
	wordingOf,
} from "../utils/translationQueue";
import useForm from "./useForm";
import { useMine } from "./useLive";

/** The form for one task of the queue. It sends the Spanish that it showed, never a later one. */
const useTranslationForm = ({ restaurantId, task, drafts, onSaved }) => {
	const { editorial } = useServices();
	const { kind, item, language } = task;
	const stored = entriesOf(task);
	const [sent, setSent] = useState([]);

	const form = useForm({
		initialValues: { entries: drafts.read(task) ?? stored },
		validationSchema: translationEntriesSchema,
		onSubmit: async ({ entries }) => {
			drafts.keep(task, entries);
			setSent((earlier) => [...earlier, entries]);
			await editorial.saveTranslation({
				restaurantId,
				kind,
				itemId: item.id,
				language,
				entries: entries.map(({ field, source, target }) => ({ field, source, target })),
			});
			onSaved(task);
			drafts.finish(task);
		},
	});
	const { entries } = form.values;

	const follow = useEffectEvent(() => {
		const next = withStoredTargets(entries, stored);
		if (next.some(({ target }, index) => target !== entries[index].target))
			form.setValues({ entries: next });
	});
	useEffect(() => follow(), [item]);

	const change = (next) => {
		form.setStatus(undefined);
		// Validating redraws the card twice more, so a keystroke does it only to clear an error.
		form.setValues({ entries: next }, form.submitCount > 0);
		if (drafts.read(task) || next.some(({ typed }) => typed)) drafts.keep(task, next);
	};
	const fill = (targetFor) =>
		change(
			entries.map((entry, index) => {
				const target = targetFor(entry, index);
				return target === undefined ? entry : { ...entry, target, typed: true };
			}),
		);

	const unknown = stored
		.filter(({ field, target }) => field === INGREDIENT && !target)
		.map(({ source }) => source);
	const glossary = useMine(unknown.length > 0 && `glossary/${unknown.join("\n")}`, (observer) =>
		editorial.watchGlossary(unknown, observer),
	);
	const offerFor = ({ field, source, target }) =>
		field === INGREDIENT && !target ? glossary.data?.get(source)?.[language] : undefined;

	return {
		form,
		entries,
		/** Whether what is stored is this form's own text, as after a save whose answer was lost. */
		isOwnStored: [entries, ...sent].map(wordingOf).includes(wordingOf(stored)),
		type: (row, target) => fill((_entry, index) => (index === row ? target : undefined)),
		offerFor,
		takeOffers: () => fill(offerFor),
		changes: spanishChanges(entries, stored),
		takeChanges: () => change(withStoredSpanish(entries, stored)),
		discard: () => {
			form.resetForm({ values: { entries: stored } });
			drafts.discard(task);
		},
	};
};

export default useTranslationForm;
