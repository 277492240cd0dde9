import { useMemo } from "react";
import { inMenuOrder } from "../../functions/domain/menu.js";
import { useServices } from "../context/AppContext";
import { together, useMine } from "./useLive";
import useMendMenu from "./useMendMenu";

export const useStaffRestaurant = (restaurantId) => {
	const { staff } = useServices();
	return useMine(restaurantId && `restaurant/${restaurantId}`, (observer) =>
		staff.watchRestaurant(restaurantId, observer),
	);
};

/** `part` is "sections", "dishes" or "slots". */
export const useStaffPart = (part, restaurantId) => {
	const { staff } = useServices();
	return useMine(restaurantId && `${part}/${restaurantId}`, (observer) =>
		staff.watchPart(part, restaurantId, observer),
	);
};

/** Follows `{restaurant, sections, dishes}`, in menu order. */
export const useStaffMenu = (restaurantId) => {
	const sources = [
		useStaffRestaurant(restaurantId),
		useStaffPart("sections", restaurantId),
		useStaffPart("dishes", restaurantId),
	];
	const [restaurant, sections, dishes] = sources.map(({ data }) => data);
	const menu = useMemo(
		() => restaurant && sections && dishes && inMenuOrder({ restaurant, sections, dishes }),
		[restaurant, sections, dishes],
	);
	// Dishes that were put into the database directly lack the `restaurantId` that finds them here.
	const neverEdited = restaurant?.menuRevision === 0 && sections?.length > 0;
	useMendMenu(restaurantId, neverEdited && dishes?.length === 0);

	return together(sources, menu);
};
