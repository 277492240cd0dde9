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
	const [state, setState] = useState({ data: new Map(), error: null });
	const [listeners] = useState([]);

	const follow = (wanted) => {
		const followed = new Set(listeners.flatMap(({ ids }) => ids));
		const ids = wanted.filter((id) => !followed.has(id));
		if (ids.length === 0) return;
		const stop = editorial.watchDishes(ids, {
			next: (dishes) =>
				setState(({ data }) => ({ data: new Map([...data, ...dishes]), error: null })),
			error: (error) => setState(({ data }) => ({ data, error })),
		});
		listeners.push({ ids, stop });
	};
	useEffect(() => () => listeners.splice(0).forEach(({ stop }) => stop()), [listeners]);

	const retry = () => {
		const failed = listeners.splice(0);
		failed.forEach(({ stop }) => stop());
		setState(({ data }) => ({ data, error: null }));
		follow(failed.flatMap(({ ids }) => ids));
	};
	return { ...viewOf({ ...state, copyRead: true }, online, retry), follow };
};

export default useDishesById;
