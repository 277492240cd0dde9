import { useIsFocused } from "@react-navigation/native";
import { useQueries } from "@tanstack/react-query";
import { LIMITS } from "../../functions/domain/limits.js";
import { useOnline, useServices } from "../context/AppContext";
import { chunks } from "../utils/lists";

const combine = (pages) => ({
	tables: Object.assign({}, ...pages.map(({ data }) => data?.tables)),
	failed: pages.filter(({ isError }) => isError),
});

/** Free times by restaurant for a wished `table`: one call a page, asked again on coming back. */
const useTables = (restaurantIds, table) => {
	const { bookings } = useServices();
	const online = useOnline();
	const enabled = useIsFocused() && online;
	return useQueries({
		combine,
		queries: chunks(table ? restaurantIds : [], LIMITS.tablesPage).map((page) => ({
			queryKey: ["tables", page, table],
			queryFn: () => bookings.findTables({ ...table, restaurantIds: page }),
			enabled,
			refetchOnWindowFocus: true,
		})),
	});
};

export default useTables;
