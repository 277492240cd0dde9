import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PRICE_LEVELS } from "../../../functions/domain/codes.js";
import useTextScale from "../../hooks/useTextScale";
import { priceSigns } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { colors } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Section from "../global/Section";
import Segmented from "../global/Segmented";

const LABEL_WIDTH = 42;
const OPTIONS = PRICE_LEVELS.map((value) => ({ value, label: priceSigns(value) }));

export const priceRangeText = (t, { minPrice, maxPrice }) =>
	minPrice === maxPrice
		? priceSigns(minPrice)
		: t("guide:finder.priceFromTo", { min: priceSigns(minPrice), max: priceSigns(maxPrice) });

/** A minimum and a maximum price level. One that passes the other takes it along. */
const PriceRange = ({ minPrice, maxPrice, onChange }) => {
	const { t } = useTranslation("guide");
	const { scale, isLarge } = useTextScale();
	const ends = [
		{
			short: t("finder.min"),
			label: t("finder.minPrice"),
			value: minPrice,
			onChange: (level) => onChange({ minPrice: level, maxPrice: Math.max(level, maxPrice) }),
		},
		{
			short: t("finder.max"),
			label: t("finder.maxPrice"),
			value: maxPrice,
			onChange: (level) => onChange({ maxPrice: level, minPrice: Math.min(level, minPrice) }),
		},
	];
	return (
		<Section
			title={t("finder.price")}
			aside={
				<AppText variant="label" color={colors.primary}>
					{priceRangeText(t, { minPrice, maxPrice })}
				</AppText>
			}
		>
			{ends.map(({ short, ...end }) => (
				<View key={short} style={!isLarge && layout.row}>
					<AppText variant="label" color={colors.muted} style={{ minWidth: LABEL_WIDTH * scale }}>
						{short}
					</AppText>
					<Segmented even options={OPTIONS} style={!isLarge && layout.fill} {...end} />
				</View>
			))}
		</Section>
	);
};

export default PriceRange;
