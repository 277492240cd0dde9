import { useNavigation } from "@react-navigation/native";
import ImageOff from "lucide-react-native/icons/image-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { gapsOf } from "../../../functions/domain/completeness.js";
import { findById } from "../../../functions/domain/menu.js";
import useFormat from "../../hooks/useFormat";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import Card from "../global/Card";
import IconTile from "../global/IconTile";
import Photo from "../global/Photo";

/** The screen, with its params, on which a dish's gap is mended. */
export const fixFor = (gap, restaurantId, dishId) =>
	gap === "english"
		? ["TranslationQueue", { restaurantId, language: "en", itemId: dishId }]
		: ["DishForm", { restaurantId, dishId }];

/** A dish that is not ready, with a button for each of its `gaps` that leads to the fix. */
const FailingDishCard = ({ menu, dish, gaps = gapsOf(dish), variant = "tonal" }) => {
	const { t } = useTranslation("editorial");
	const format = useFormat();
	const navigation = useNavigation();

	return (
		<Card style={layout.wrap}>
			<View style={[layout.wideRow, styles.dish]}>
				{dish.photoUrl ? (
					<Photo url={dish.photoUrl} size={44} />
				) : (
					<IconTile icon={ImageOff} tone="neutral" size={44} />
				)}
				<View style={layout.fill}>
					<AppText variant="strong">{dish.originalName}</AppText>
					<AppText variant="small">
						{dotted(
							findById(menu.sections, dish.sectionId).title.es,
							format.price(dish.priceCents),
						)}
					</AppText>
				</View>
			</View>
			<View style={[layout.wrap, styles.fix]}>
				{gaps.map((gap) => (
					<AppButton
						key={gap}
						compact
						variant={variant}
						label={t(`publish.fixes.${gap}`)}
						aria-label={dotted(t(`publish.fixes.${gap}`), dish.originalName)}
						onPress={() => navigation.navigate(...fixFor(gap, menu.restaurant.id, dish.id))}
						style={styles.fix}
					/>
				))}
			</View>
		</Card>
	);
};

const styles = StyleSheet.create({
	dish: { flexGrow: 100, flexBasis: 170 },
	fix: { flexGrow: 1, flexShrink: 1 },
});

export default FailingDishCard;
