import { useOnline } from "../../context/AppContext";
import useTables from "../../hooks/useTables";
import FreeTimes from "./FreeTimes";

/** The free times of one restaurant that stands outside a list. */
const TableOffer = ({ restaurantId, table }) => {
	const online = useOnline();
	const { tables, failed } = useTables([restaurantId], table);
	return (
		online &&
		failed.length === 0 && (
			<FreeTimes restaurantId={restaurantId} table={table} offer={tables[restaurantId]} />
		)
	);
};

export default TableOffer;
