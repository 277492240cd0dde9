import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { isHiddenBy } from "../../functions/domain/allergens.js";
import { DISH_PAGE_SIZE, dishKeyOf, dishMatches } from "../../functions/domain/dishSearch.js";
import { filterCards } from "../../functions/domain/finder.js";
import { MINUTE } from "../../functions/domain/time.js";
import { useOnline, useServices } from "../context/AppContext";
import { useGuide } from "./useGuide";
import useKnownAllergens from "./useKnownAllergens";
import useNow from "./useNow";

// Each page costs reads, so the query waits for a pause in typing.
const PAUSE_MS = 250;

/**
 * The dishes that the Finder's text names, at restaurants that pass its other filters. They wait
 * for the query, the guide and the visitor's allergens; `error` and `retry` cover all three.
 */
const useDishSearch = (filters) => {
	const { guide } = useServices();
	const online = useOnline();
	const focused = useIsFocused();
	const now = useNow();
	const index = useGuide();
	const allergens = useKnownAllergens();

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

	const pages = { data: query.data, error: query.error, retry: query.refetch };
	const awaited = [pages, index, allergens].filter(({ data }) => !data);
	if (awaited.length > 0) {
		const failed = awaited.filter(({ error }) => error);
		const retry = () => failed.forEach((source) => source.retry());
		return { key, query, error: failed[0]?.error, retry };
	}

	const passing = new Set(
		filterCards(index.data, { ...filters, text: "" }, now).map(({ id }) => id),
	);
	const named = query.data.pages
		.flat()
		.filter((dish) => passing.has(dish.restaurantId) && dishMatches(dish, filters.text));
	const dishes = named.filter((dish) => !isHiddenBy(dish, allergens.data));
	return {
		key,
		query,
		dishes,
		hiddenCount: named.length - dishes.length,
		savedAt: !online || query.isRefetchError ? query.dataUpdatedAt : null,
	};
};

export default useDishSearch;
