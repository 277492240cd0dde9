import { useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useOnline, useServices } from "../context/AppContext";
import { viewOf } from "./useLive";

/**
 * Has the server take in dishes that were written into the database directly, which any edit does,
 * even one that changes nothing. It runs once, as soon as it `isDue`, and then `data` is true.
 */
const useMendMenu = (restaurantId, isDue) => {
	const { staff } = useServices();
	const online = useOnline();
	const { data, error, refetch } = useQuery({
		queryKey: ["mendMenu", restaurantId, useId()],
		queryFn: async () => {
			await staff.saveRestaurant({ restaurantId });
			return true;
		},
		enabled: online && isDue,
		staleTime: Infinity,
	});
	return viewOf({ data, error, copyRead: isDue && !data }, online, refetch);
};

export default useMendMenu;
