import { useEffect, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { useLiveStore, useOnline, useServices } from "../context/AppContext";
import { viewOf } from "./useLive";

/**
 * Follows each dish that `follow(ids)` has named, for as long as the component is mounted, so none
 * is read twice. `data` maps the ids that have been answered to their dishes, or to null.
 */
const useDishesById = () => {
	const { editorial } = useServices();
	const online = useOnline();
	const live = useLiveStore(useShallow(({ follow, retry }) => ({ follow, retry })));
	const [keys, setKeys] = useState([]);
	const batches = useLiveStore(useShallow(({ entries }) => keys.map((key) => entries[key])));
	const [listeners] = useState([]);

	const follow = (wanted) => {
		const followed = new Set(listeners.flatMap(({ ids }) => ids));
		const ids = wanted.filter((id) => !followed.has(id));
		if (ids.length === 0) return;
		const key = `dishesById/${ids.join("/")}`;
		const subscribe = (observer) => editorial.watchDishes(ids, observer);
		listeners.push({ ids, stop: live.follow(key, { subscribe }) });
		setKeys((earlier) => [...earlier, key]);
	};
	useEffect(() => () => listeners.splice(0).forEach(({ stop }) => stop()), [listeners]);

	const data = useMemo(
		() => new Map(batches.flatMap((batch) => [...(batch?.data ?? [])])),
		[batches],
	);
	const error = batches.find((batch) => batch?.error)?.error;
	const retry = () => keys.forEach((key) => live.retry(key));
	return { ...viewOf({ data, error, copyRead: true }, online, retry), follow };
};

export default useDishesById;
