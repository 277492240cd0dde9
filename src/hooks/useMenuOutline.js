import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { inMenuOrder } from "../../functions/domain/menu.js";
import { useOnline, useServices } from "../context/AppContext";
import { together, useMine } from "./useLive";
import useMendMenu from "./useMendMenu";
import { useStaffPart, useStaffRestaurant } from "./useStaffData";

/**
 * Follows `{restaurant, sections, dishes}` without reading a dish: they are the outline's. Where that
 * could not be checked or mended, `failedCheck` is `{error, retry}`.
 */
const useMenuOutline = (restaurantId) => {
	const { editorial } = useServices();
	const online = useOnline();
	const sources = [
		useStaffRestaurant(restaurantId),
		useStaffPart("sections", restaurantId),
		useMine(`outline/${restaurantId}`, (observer) =>
			editorial.watchOutline(restaurantId, observer),
		),
	];
	const [restaurant, sections, outline] = sources.map(({ data }) => data);

	// A menu may have no outline yet, or hold dishes that were put into the database directly.
	const counting = useQuery({
		queryKey: ["isOutlineWhole", restaurantId],
		queryFn: async () => outline.length === (await editorial.countDishes(sections)),
		enabled: online && Boolean(restaurant && sections && outline),
	});
	const isBehind = Boolean(restaurant) && (outline === null || counting.data === false);
	const mending = useMendMenu(restaurantId, isBehind);
	const failedCheck = [
		{ error: counting.error, retry: counting.refetch },
		{ error: isBehind && mending.error, retry: mending.retry },
	].find(({ error }) => error);

	const menu = useMemo(() => {
		if (!restaurant) return restaurant;
		if (!sections || (!outline && sections.length > 0)) return undefined;
		return inMenuOrder({ restaurant, sections, dishes: outline ?? [] });
	}, [restaurant, sections, outline]);

	const source = together(sources, menu);
	return { ...source, ...(!menu && !source.error && failedCheck), failedCheck };
};

export default useMenuOutline;
