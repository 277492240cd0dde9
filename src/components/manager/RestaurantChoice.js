import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePendingCount } from "../../hooks/useInbox";
import { dotted } from "../../utils/formats";
import { badgeCount } from "../../utils/inbox";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import { colors, sizes } from "../../utils/styles/theme";
import Icon from "../global/Icon";
import StaffRestaurantRow from "../global/StaffRestaurantRow";

/** A restaurant in the switcher, with the requests that wait there. */
const RestaurantChoice = ({ restaurant, chosen, onPress }) => {
	const { t } = useTranslation("manage");
	const pending = usePendingCount(restaurant);
	return (
		<StaffRestaurantRow
			role="radio"
			aria-checked={chosen}
			restaurant={restaurant}
			subtitle={dotted(
				neighbourhoodLabel(restaurant.neighbourhood),
				pending > 0 && t("home.pending", { number: badgeCount(pending) }),
			)}
			trailing={chosen && <Icon of={Check} color={colors.primary} />}
			onPress={onPress}
			style={[styles.choice, chosen && styles.chosen]}
		/>
	);
};

const styles = StyleSheet.create({
	choice: { borderRadius: sizes.radius, borderWidth: 2, borderColor: colors.border },
	chosen: { borderColor: colors.primary },
});

export default RestaurantChoice;
