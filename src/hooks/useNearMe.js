import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { usePlace } from "../context/AppContext";

/**
 * Settles where "near me" is, and then calls `onKnown`. `locate` tries the phone's position and
 * falls back on the picker; `choose` opens the picker. `picker` holds PlaceModal's props while open.
 */
const useNearMe = (onKnown) => {
	const place = usePlace();
	const [picking, setPicking] = useState(false);

	const position = useMutation({
		mutationFn: place.locate,
		onError: () => setPicking(true),
		onSuccess: () => {
			setPicking(false);
			onKnown?.();
		},
	});

	const pick = (neighbourhood) => {
		place.chooseNeighbourhood(neighbourhood);
		onKnown?.();
	};

	const close = () => {
		setPicking(false);
		position.reset();
	};

	const locate = () => position.mutate();
	return {
		locate,
		locating: position.isPending,
		choose: () => setPicking(true),
		picker: picking && {
			problem: position.error,
			locating: position.isPending,
			onLocate: locate,
			onPick: pick,
			onClose: close,
		},
	};
};

export default useNearMe;
