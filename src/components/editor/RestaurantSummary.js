import { StyleSheet } from "react-native";
import useFormat from "../../hooks/useFormat";
import { dotted, priceSigns } from "../../utils/formats";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import StaffRestaurantRow from "../global/StaffRestaurantRow";

/** The restaurant that a screen is about, for its header. */
const RestaurantSummary = ({ restaurant }) => {
	const format = useFormat();
	return (
		<StaffRestaurantRow
			restaurant={restaurant}
			subtitle={dotted(
				format.cuisines(restaurant.cuisines.slice(0, 2)),
				priceSigns(restaurant.priceLevel),
				neighbourhoodLabel(restaurant.neighbourhood),
			)}
			style={styles.flush}
		/>
	);
};

const styles = StyleSheet.create({
	flush: { paddingHorizontal: 0, paddingVertical: 0 },
});

export default RestaurantSummary;
