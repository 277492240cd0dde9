import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { isHiddenBy } from "../../functions/domain/allergens.js";
import { DISH_PAGE_SIZE, dishKeyOf, dishMatches } from "../../functions/domain/dishSearch.js";
import { filterCards } from "../../functions/domain/finder.js";
import { MINUTE } from "../../functions/domain/time.js";
import { useAllergens, useGuideStore, useOnline, useServices } from "../context/AppContext";
import useNow from "./useNow";

// Each page costs reads, so the query waits for a pause in typing.
const PAUSE_MS = 250;

/** The dishes that the Finder's text names, at restaurants that pass its other filters. */
const useDishSearch = (filters) => {
	const { guide } = useServices();
	const online = useOnline();
	const focused = useIsFocused();
	const now = useNow();
	const catalogue = useGuideStore((state) => state.catalogue);
	const { chosen, known } = useAllergens();

	const key = dishKeyOf(filters.text);
	const [settledKey, setSettledKey] = useState(key);
	useEffect(() => {
		const timer = setTimeout(() => setSettledKey(key), PAUSE_MS);
		return () => clearTimeout(timer);
	}, [key]);

	const query = useInfiniteQuery({
		queryKey: ["dishes", key],
		queryFn: ({ pageParam }) => guide.readDishCards(key, pageParam),
		initialPageParam: null,
		getNextPageParam: (page) => (page.length === DISH_PAGE_SIZE ? page.at(-1).id : null),
		enabled: focused && online && key !== null && key === settledKey,
		staleTime: MINUTE,
		refetchOnWindowFocus: true,
	});

	if (!query.data || !catalogue || !known) return { key, query };
	const passing = new Set(
		filterCards(catalogue, { ...filters, text: "" }, now).map(({ id }) => id),
	);
	const named = query.data.pages
		.flat()
		.filter((dish) => passing.has(dish.restaurantId) && dishMatches(dish, filters.text));
	const dishes = named.filter((dish) => !isHiddenBy(dish, chosen));
	return {
		key,
		query,
		dishes,
		hiddenCount: named.length - dishes.length,
		savedAt: !online || query.isRefetchError ? query.dataUpdatedAt : null,
	};
};

export default useDishSearch;
