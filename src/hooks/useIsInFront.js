import { useEffect, useId } from "react";
import { create } from "zustand";

const useLayers = create(() => ({ ids: [] }));

/** Whether this is the last of the app's layers, the page and its sheets, to have opened. */
const useIsInFront = () => {
	const id = useId();
	useEffect(() => {
		useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
		return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
	}, [id]);
	return useLayers(({ ids }) => ids.at(-1) === id);
};

export default useIsInFront;
