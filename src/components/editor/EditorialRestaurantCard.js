import { useNavigation } from "@react-navigation/native";
import Languages from "lucide-react-native/icons/languages";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { dotted } from "../../utils/formats";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import { colors, space } from "../../utils/styles/theme";
import { workLeft } from "../../utils/translationQueue";
import Card from "../global/Card";
import IconText from "../global/IconText";
import StaffRestaurantRow from "../global/StaffRestaurantRow";

/** A restaurant in Editorial's list. With a `language`, it opens that language's queue. */
const EditorialRestaurantCard = ({ restaurant, language }) => {
	const { t } = useTranslation("editorial");
	const navigation = useNavigation();
	const { id: restaurantId, menuSummary } = restaurant;
	const left = workLeft(menuSummary, language && [language]);
	const open = () =>
		language
			? navigation.navigate("TranslationQueue", { restaurantId, language })
			: navigation.navigate("EditorialRestaurant", { restaurantId });
	return (
		<Card flush onPress={open}>
			<StaffRestaurantRow
				restaurant={restaurant}
				subtitle={dotted(
					neighbourhoodLabel(restaurant.neighbourhood),
					menuSummary.dishCount > 0 && t("dishes", { count: menuSummary.dishCount }),
				)}
			/>
			{left > 0 && (
				<IconText
					icon={Languages}
					variant="tag"
					color={colors.accentText}
					text={t("home.translationsLeft", { count: left })}
					style={styles.work}
				/>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	work: {
		paddingHorizontal: 14,
		paddingVertical: space.s,
		borderTopWidth: 1,
		borderTopColor: colors.border,
	},
});

export default memo(EditorialRestaurantCard);
