import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { withDefaults } from "../../functions/domain/records.js";
import { useOnline, useServices } from "../context/AppContext";
import { catalogueOf } from "../utils/catalogue";
import { capitalised } from "../utils/formats";
import { groupsOf } from "../utils/lists";
import { useGuide } from "./useGuide";
import { together, useMine, viewOf } from "./useLive";

const PAGE_SIZE = 15;
const MOST_UNLISTED = 300;

/** The restaurants for a `{status}` or a `{language}`, a page at a time, read again on coming back. */
export const useRestaurantPages = (filter, isShown) => {
	const { editorial } = useServices();
	const online = useOnline();
	const focused = useIsFocused();
	const query = useInfiniteQuery({
		queryKey: ["editorial", filter],
		queryFn: ({ pageParam }) => editorial.readRestaurants(filter, pageParam, PAGE_SIZE),
		initialPageParam: null,
		getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
		select: ({ pages }) => pages.flat(),
		enabled: isShown && focused && online,
	});
	const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
	return {
		...viewOf({ data: query.data, error: query.error, copyRead: true }, online, retry),
		awaitsMore: query.hasNextPage && (query.isFetchingNextPage || query.isError || !online),
		loadMore: () => query.hasNextPage && online && query.fetchNextPage({ cancelRefetch: false }),
	};
};

const restaurantOf = (card) =>
	withDefaults("restaurants", { ...card, status: "published", photoUrls: [card.photoUrl] });

/**
 * The restaurants of any status that a text names. Published ones are found in the guide index at
 * no read. The others are read once, at the first search; past `MOST_UNLISTED` of them, the rest
 * are found by how their name starts.
 */
export const useRestaurantSearch = (text) => {
	const { editorial } = useServices();
	const guide = useGuide();
	const [wanted, setWanted] = useState(false);
	if (text && !wanted) setWanted(true);

	const unlisted = useMine(wanted && "unlisted", (observer) =>
		editorial.watchUnlisted(MOST_UNLISTED, observer),
	);
	const others = useMemo(() => catalogueOf(unlisted.data ?? []), [unlisted.data]);
	const { data: beyond } = useQuery({
		queryKey: ["namesStarting", text],
		queryFn: () => editorial.readNamesStarting(capitalised(text), PAGE_SIZE),
		enabled: text !== "" && others.cards.length === MOST_UNLISTED,
	});

	const found = useMemo(() => {
		if (!text || !guide.data) return [];
		const all = [
			...others.search(text),
			...(beyond ?? []),
			...guide.data.search(text).map(restaurantOf),
		];
		return groupsOf(all, ({ id }) => id).map(([, [freshest]]) => freshest);
	}, [text, others, beyond, guide.data]);
	return together([guide, unlisted], found);
};
