import { useNavigation } from "@react-navigation/native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Pencil from "lucide-react-native/icons/pencil";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useIsNarrow from "../../hooks/useIsNarrow";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Icon from "../global/Icon";
import IconText from "../global/IconText";
import Touchable from "../global/Touchable";

const SPANISH_FORMS = { dish: "DishForm", section: "MenuEditor", restaurant: "RestaurantProfile" };

/** Heads a card's two columns, or its stacked pairs. The Spanish side opens the source's form. */
const TranslationLanguages = ({ restaurantId, task: { kind, item, language } }) => {
	const { t } = useTranslation("editorial");
	const navigation = useNavigation();
	const stacked = useIsNarrow();
	const editSpanish = () =>
		navigation.navigate(SPANISH_FORMS[kind], {
			restaurantId,
			...(kind === "dish" && { dishId: item.id }),
		});

	return (
		<View style={[layout.wrap, styles.row]}>
			<Touchable
				aria-label={t("queue.editSpanish")}
				onPress={editSpanish}
				style={[styles.side, stacked ? layout.shrink : layout.fill]}
			>
				<IconText icon={Pencil} iconSize={12} variant="tag" text={t("queue.source")} />
			</Touchable>
			<View style={[layout.row, styles.target, !stacked && layout.fill]}>
				{stacked && <Icon of={ArrowRight} size={14} color={colors.muted} />}
				<AppText variant="tag" color={colors.primary}>
					{t(`languages.${language}`)}
				</AppText>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	row: { marginVertical: -space.m, rowGap: 0 },
	side: { minHeight: sizes.target, justifyContent: "center" },
	target: { minHeight: sizes.target },
});

export default memo(TranslationLanguages);
