import { useMemo } from "react";
import { serviceDateAt } from "../../functions/domain/hours.js";
import useNow from "./useNow";

/** "Today" for a restaurant or its card: still yesterday's date while a late shift runs on. */
const useServiceDate = (restaurant) => {
	const now = useNow();
	return useMemo(() => serviceDateAt(restaurant ?? { hours: [] }, now), [restaurant, now]);
};

export default useServiceDate;
