import { useEffect, useState } from "react";
import { useOnline, useServices } from "../context/AppContext";
import { viewOf } from "./useLive";

/**
 * Follows each dish that `follow(ids)` has named, for as long as the component is mounted, so none
 * is read twice. `data` maps the ids that have been answered to their dishes, or to null.
 */
const useDishesById = () => {
	const { editorial } = useServices();
	const online = useOnline();
	const [data, setData] = useState(() => new Map());
	const [failures, setFailures] = useState([]);
	const [listeners] = useState([]);

	const follow = (wanted) => {
		const followed = new Set(listeners.flatMap(({ ids }) => ids));
		const ids = wanted.filter((id) => !followed.has(id));
		if (ids.length === 0) return;
		const stop = editorial.watchDishes(ids, {
			next: (dishes) => {
				setData((known) => new Map([...known, ...dishes]));
				setFailures((all) => all.filter((failure) => failure.ids !== ids));
			},
			error: (error) => setFailures((all) => [...all, { ids, error }]),
		});
		listeners.push({ ids, stop });
	};
	useEffect(() => () => listeners.splice(0).forEach(({ stop }) => stop()), [listeners]);

	const retry = () => {
		const stopped = listeners.splice(0);
		stopped.forEach(({ stop }) => stop());
		setFailures([]);
		follow(stopped.flatMap(({ ids }) => ids));
	};
	return { ...viewOf({ data, error: failures[0]?.error, copyRead: true }, online, retry), follow };
};

export default useDishesById;
