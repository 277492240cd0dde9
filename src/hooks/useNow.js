import { useEffect, useState } from "react";
import { useServices } from "../context/AppContext";

const TICK_MS = 30_000;

/** The time, often enough for what depends on it to change on an open screen. */
const useNow = () => {
	const { clock } = useServices();
	const [now, setNow] = useState(() => clock.now());
	useEffect(() => {
		const timer = setInterval(() => setNow(clock.now()), TICK_MS);
		return () => clearInterval(timer);
	}, [clock]);
	return now;
};

export default useNow;
