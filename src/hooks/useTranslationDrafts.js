import { useEffect, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { useDrafts, useUserId } from "../context/AppContext";
import { draftsKey } from "../stores/draftsStore";
import { isOpen } from "../utils/translationQueue";

/**
 * What has been typed in a restaurant's queue, by task. `drafts` is undefined until the phone's are
 * read, and then keeps its identity, so typing redraws one card.
 */
const useTranslationDrafts = (restaurantId) => {
	const own = draftsKey(useUserId(), restaurantId);
	const { load, read, change } = useDrafts(useShallow(({ kept, ...actions }) => actions));
	const typed = useDrafts(useShallow(({ kept }) => kept[own] && Object.keys(kept[own])));
	useEffect(() => void load(own), [load, own]);

	const [restored, setRestored] = useState(null);
	if (typed && !restored) setRestored(typed);
	const [savedOver, setSavedOver] = useState({});

	const drafts = useMemo(() => {
		const discard = ({ key }) => {
			change(own, ({ [key]: _gone, ...others }) => others);
			setRestored((keys) => keys.filter((other) => other !== key));
		};
		return {
			read: ({ key }) => read(own)?.[key],
			keep: ({ key }, entries) => change(own, (others) => ({ ...others, [key]: entries })),
			discard,
			// A save can be answered before the listener hears of it. Until the item changes, it is done.
			finish: (task) => {
				discard(task);
				setSavedOver((items) => ({ ...items, [task.key]: JSON.stringify(task.item) }));
			},
		};
	}, [own, read, change]);

	const hasDraft = ({ key }) => typed.includes(key);
	const isJustSaved = ({ key, item }) =>
		key in savedOver && savedOver[key] === JSON.stringify(item);
	return {
		drafts: typed && drafts,
		hasDraft,
		/** Whether the text was typed before the queue was opened. */
		isRestored: ({ key }) => Boolean(restored?.includes(key)),
		/** A task that a colleague has finished stays for as long as it holds typed text. */
		isQueued: (task) => hasDraft(task) || (isOpen(task) && !isJustSaved(task)),
	};
};

export default useTranslationDrafts;
