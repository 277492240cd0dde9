import Ban from "lucide-react-native/icons/ban";
import BookOpen from "lucide-react-native/icons/book-open";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useFormat from "../../hooks/useFormat";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AllergenPills from "../global/AllergenPills";
import AppText from "../global/AppText";
import IconText from "../global/IconText";
import Pill from "../global/Pill";
import Section from "../global/Section";
import PriceDetails from "./PriceDetails";
import StaleNote from "./StaleNote";

// A name that would get narrower has the price under it.
const NARROWEST_NAME = 230;

/** All that a published menu says of a dish. `warnings` stand above it, `children` under its ingredients. */
const DishDetails = ({ dish, today, warnings, children }) => {
	const { t } = useTranslation("menu");
	const format = useFormat();
	const { scale } = useTextScale();
	const soldOut = dish.soldOutOn === today;
	return (
		<>
			{warnings}
			<View style={layout.stack}>
				{(dish.isLocalSpeciality || soldOut) && (
					<View style={layout.wrap}>
						{dish.isLocalSpeciality && (
							<Pill tone="alert" icon={MapPin} label={t("localSpeciality")} />
						)}
						{soldOut && <Pill tone="urgent" icon={Ban} label={t("soldOut")} />}
					</View>
				)}
				<View>
					<View style={styles.top}>
						<AppText
							role="heading"
							variant="display"
							style={[styles.name, { flexBasis: NARROWEST_NAME * scale }]}
						>
							{dish.name}
						</AppText>
						<AppText variant="title" color={colors.primary}>
							{format.price(dish.priceCents)}
						</AppText>
					</View>
					{dish.originalName !== dish.name && (
						<AppText color={colors.muted}>{dish.originalName}</AppText>
					)}
					<PriceDetails dish={dish} variant="label" />
				</View>
				{Boolean(dish.description) && <AppText>{dish.description}</AppText>}
				{dish.stale && <StaleNote />}
			</View>
			<Section title={t("allergensTitle")}>
				<AllergenPills
					large
					allergens={dish.allergens}
					traces={dish.traces}
					declared={!dish.undeclared}
				/>
				<AppText variant="small">{t("declaredByRestaurant")}</AppText>
			</Section>
			<Section title={t("ingredientsTitle")}>
				<View role="list" style={[layout.wrap, styles.ingredients]}>
					{dish.ingredients.map((ingredient, index) => (
						<AppText key={index} role="listitem" style={styles.ingredient}>
							{ingredient}
						</AppText>
					))}
				</View>
			</Section>
			{children}
			{Boolean(dish.localNote) && (
				<View style={styles.about}>
					<IconText
						icon={BookOpen}
						iconSize={18}
						variant="heading"
						color={colors.primary}
						text={t("about")}
					/>
					<AppText>{dish.localNote}</AppText>
				</View>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	top: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.m },
	name: { flexGrow: 1, flexShrink: 1, fontSize: 24, lineHeight: 31 },
	ingredients: { gap: 6 },
	ingredient: {
		maxWidth: "100%",
		paddingHorizontal: 10,
		paddingVertical: space.xs,
		borderRadius: space.s,
		overflow: "hidden",
		backgroundColor: colors.neutral,
	},
	about: { gap: 6, padding: 14, borderRadius: sizes.radius, backgroundColor: colors.tint },
});

export default DishDetails;
