import { useState } from "react";
import { isOpen } from "../utils/translationQueue";

/**
 * What has been typed in a translation queue, by task. It is kept above the cards, which come and
 * go with scrolling and with the language. `drafts` keeps its identity, so typing redraws one card.
 */
const useTranslationDrafts = () => {
	const [typed, setTyped] = useState([]);
	const [savedOver, setSavedOver] = useState({});

	const [drafts] = useState(() => {
		const entriesByKey = new Map();
		const discard = ({ key }) => {
			entriesByKey.delete(key);
			setTyped([...entriesByKey.keys()]);
		};
		return {
			read: ({ key }) => entriesByKey.get(key),
			keep: ({ key }, entries) => {
				if (!entriesByKey.has(key)) setTyped([...entriesByKey.keys(), key]);
				entriesByKey.set(key, entries);
			},
			discard,
			// A save can be answered before the listener hears of it. Until the item changes, it is done.
			finish: (task) => {
				discard(task);
				setSavedOver((items) => ({ ...items, [task.key]: JSON.stringify(task.item) }));
			},
		};
	});

	const hasDraft = ({ key }) => typed.includes(key);
	const isJustSaved = ({ key, item }) =>
		key in savedOver && savedOver[key] === JSON.stringify(item);
	return {
		drafts,
		hasDraft,
		/** A task that a colleague has finished stays for as long as it holds typed text. */
		isQueued: (task) => hasDraft(task) || (isOpen(task) && !isJustSaved(task)),
	};
};

export default useTranslationDrafts;
