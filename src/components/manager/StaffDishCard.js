import Ban from "lucide-react-native/icons/ban";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { hasAllergenDeclaration } from "../../../functions/domain/completeness.js";
import { useOnline } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AllergenPills from "../global/AllergenPills";
import AppText from "../global/AppText";
import Card from "../global/Card";
import IconButton from "../global/IconButton";
import Photo from "../global/Photo";
import Pill from "../global/Pill";
import Touchable from "../global/Touchable";
import PriceDetails from "../visitor/PriceDetails";
import DishGaps from "./DishGaps";

/** A dish in the menu editor. Both handlers get its id and should keep their identity. */
const StaffDishCard = ({ dish, today, isPublished, onOpen, onOptions }) => {
	const { t } = useTranslation("menuEditor");
	const { isLarge } = useTextScale();
	const format = useFormat();
	const online = useOnline();
	return (
		<Card flush>
			<Touchable
				onPress={() => onOpen(dish.id)}
				style={[styles.dish, !isLarge && styles.sideBySide]}
			>
				<Photo url={dish.photoUrl} size={72} />
				<View style={[styles.texts, !isLarge && layout.fill]}>
					<AppText variant="strong" style={!isLarge && styles.besideOptions}>
						{dish.originalName}
					</AppText>
					<View style={[layout.wrap, styles.prices]}>
						<AppText variant="label" color={colors.primary}>
							{format.price(dish.priceCents)}
						</AppText>
						<PriceDetails dish={dish} variant="small" />
						{dish.soldOutOn === today && <Pill tone="urgent" icon={Ban} label={t("soldOut")} />}
					</View>
					<AllergenPills
						allergens={dish.allergens}
						traces={dish.traces}
						declared={hasAllergenDeclaration(dish)}
					/>
				</View>
			</Touchable>
			<IconButton
				icon={EllipsisVertical}
				label={t("dish.options", { name: dish.originalName })}
				color={colors.muted}
				disabled={!online}
				onPress={() => onOptions(dish.id)}
				style={styles.options}
			/>
			<DishGaps dish={dish} isPublished={isPublished} />
		</Card>
	);
};

const styles = StyleSheet.create({
	dish: { gap: space.m, padding: space.s },
	sideBySide: { flexDirection: "row" },
	texts: { gap: space.xs },
	prices: { rowGap: 2 },
	options: { position: "absolute", top: 0, right: 0 },
	besideOptions: { marginRight: sizes.target - space.s },
});

export default memo(StaffDishCard);
