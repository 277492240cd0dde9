import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { findRestaurants, whereClausesOf } from "../../functions/domain/finder.js";
import { useGuideStore, useOnline, usePlace, useServices } from "../context/AppContext";
import { catalogueOf } from "../utils/catalogue";
import { viewOf } from "./useLive";
import useNow from "./useNow";

/** The guide index as a followed source, whose `data` is the catalogue. */
export const useGuide = () => {
	const online = useOnline();
	const guide = useGuideStore();
	return viewOf({ ...guide, data: guide.catalogue }, online, guide.retry);
};

/** A restaurant's card, where the guide has one. */
export const useCard = (restaurantId) =>
	useGuideStore((guide) => guide.catalogue?.byId.get(restaurantId));

/**
 * The restaurants for some filters. On a phone that has no index yet, a query brings the first
 * `firstPage` of them meanwhile, and the answer is `partial`.
 */
export const useRestaurants = (filters, { sort, firstPage } = {}) => {
	const services = useServices();
	const guide = useGuide();
	const hasNoIndex = useGuideStore(({ copyRead, catalogue }) => copyRead && !catalogue);
	const origin = usePlace((place) => place.origin);
	const time = useNow();
	const now = filters.openNow ? time : null;

	const { data: page } = useQuery({
		queryKey: ["cards", whereClausesOf(filters), firstPage],
		queryFn: async () => catalogueOf(await services.guide.queryCards(filters, firstPage)),
		enabled: hasNoIndex && firstPage > 0 && !filters.text && !filters.near,
	});

	const catalogue = guide.data ?? page;
	const found = useMemo(
		() => catalogue && findRestaurants(catalogue, filters, { origin, now, sort }),
		[catalogue, filters, origin, now, sort],
	);
	const partial = !guide.data;
	return { ...guide, partial, data: partial && found?.results.length === 0 ? undefined : found };
};
