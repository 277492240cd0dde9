import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import phrases from "../../utils/data/waiterPhrases.json";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import { CODE_ICONS } from "../global/codeIcons";
import Icon from "../global/Icon";

/** The visitor's allergens in Spanish and Catalan, with their own language beneath. */
const WaiterAllergens = ({ allergens }) => {
	const { t, i18n } = useTranslation("menu");

	const phrase = (variant, pick, own) => (
		<View style={[layout.shrink, variant === "title" && layout.stack]}>
			<AppText lang="es" accessibilityLanguage="es" variant={variant} color={colors.allergen}>
				{pick(phrases.es)}
			</AppText>
			<AppText
				lang="ca"
				accessibilityLanguage="ca"
				variant={variant === "display" ? "title" : "heading"}
				color={colors.allergen}
			>
				{pick(phrases.ca)}
			</AppText>
			{i18n.language !== "es" && <AppText>{own}</AppText>}
		</View>
	);

	return (
		<View style={styles.card}>
			{phrase("title", ({ intro }) => intro, t("waiter.intro"))}
			{allergens.map((code) => (
				<View key={code} style={[layout.wideRow, styles.allergen]}>
					<Icon of={CODE_ICONS.allergens[code]} size={40} color={colors.allergen} />
					{phrase("display", (words) => words.allergens[code], t(`allergens.${code}`))}
				</View>
			))}
			{phrase("title", ({ question }) => question, t("waiter.question"))}
		</View>
	);
};

const styles = StyleSheet.create({
	card: {
		gap: space.m,
		padding: space.l,
		borderRadius: sizes.radius,
		backgroundColor: colors.allergenTint,
	},
	allergen: { padding: space.m, borderRadius: sizes.radius, backgroundColor: colors.card },
});

export default WaiterAllergens;
