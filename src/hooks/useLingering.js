import { useEffect, useState } from "react";

/** The `value`, which once it is set stays for at least so many milliseconds. */
const useLingering = (value, milliseconds) => {
	const [before, setBefore] = useState(null);
	const [held, setHeld] = useState(null);
	if (value !== before) {
		setBefore(value);
		if (value) setHeld(value);
	}
	useEffect(() => {
		if (!held) return undefined;
		const timer = setTimeout(() => setHeld(null), milliseconds);
		return () => clearTimeout(timer);
	}, [held, milliseconds]);
	return value ?? held;
};

export default useLingering;
