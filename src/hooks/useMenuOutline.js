import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { inMenuOrder } from "../../functions/domain/menu.js";
import { useOnline, useServices } from "../context/AppContext";
import { together, useMine } from "./useLive";
import { useStaffPart, useStaffRestaurant } from "./useStaffData";

/** Follows `{restaurant, sections, dishes}` without reading a dish: they are the outline's. */
const useMenuOutline = (restaurantId) => {
	const { editorial, staff } = useServices();
	const online = useOnline();
	const sources = [
		useStaffRestaurant(restaurantId),
		useStaffPart("sections", restaurantId),
		useMine(`outline/${restaurantId}`, (observer) =>
			editorial.watchOutline(restaurantId, observer),
		),
	];
	const [restaurant, sections, outline] = sources.map(({ data }) => data);

	// A menu may have no outline yet, or hold dishes that were put into the database directly. Any
	// edit mends that, even one that changes nothing.
	const mending = useQuery({
		queryKey: ["mendOutline", restaurantId],
		queryFn: async () => {
			const isWhole = outline && outline.length === (await editorial.countDishes(sections));
			if (!isWhole) await staff.saveRestaurant({ restaurantId });
			return true;
		},
		enabled: online && Boolean(restaurant && sections) && outline !== undefined,
	});

	const menu = useMemo(() => {
		if (!restaurant) return restaurant;
		if (!sections || (!outline && sections.length > 0)) return undefined;
		return inMenuOrder({ restaurant, sections, dishes: outline ?? [] });
	}, [restaurant, sections, outline]);

	const awaited = { data: null, error: mending.error, retry: mending.refetch };
	return together(mending.error && !outline ? [...sources, awaited] : sources, menu);
};

export default useMenuOutline;
