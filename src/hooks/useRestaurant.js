import { useEffect } from "react";
import { useGuideStore, useServices } from "../context/AppContext";
import useLive from "./useLive";

export const pageKey = (restaurantId, page) => `restaurant/${restaurantId}/${page}`;

/** Follows and saves one of a restaurant's pages. A restaurant found to be gone leaves the guide. */
export const useRestaurantPage = (restaurantId, page, subscribe) => {
	const drop = useGuideStore((guide) => guide.drop);
	const source = useLive(restaurantId && pageKey(restaurantId, page), subscribe, {
		save: true,
	});
	const isGone = source.data === null;
	useEffect(() => {
		if (isGone) drop(restaurantId);
	}, [isGone, drop, restaurantId]);
	return source;
};

const useRestaurant = (restaurantId) => {
	const { guide } = useServices();
	return useRestaurantPage(restaurantId, "details", (observer) =>
		guide.watchRestaurant(restaurantId, observer),
	);
};

export default useRestaurant;
