import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SOURCE_LANGUAGE } from "../../../functions/domain/codes.js";
import { colors, sizes, space } from "../../utils/styles/theme";
import { changedWords, hasChanged } from "../../utils/translationQueue";
import AppText from "../global/AppText";

const lookOf = ({ added, removed }) => {
	if (added) return { variant: "strong", color: colors.allergen, style: styles.added };
	return removed ? { color: colors.muted, style: styles.removed } : {};
};

/** A Spanish text, with the words that it has gained and lost since `translatedFrom`. */
const SpanishText = ({ style, ...texts }) => {
	const { t } = useTranslation("editorial");
	const { source, translatedFrom } = texts;
	const changed = hasChanged(texts);
	const change = (!translatedFrom && "added") || (source ? "reworded" : "removed");
	return (
		<View
			accessible
			role="group"
			aria-label={changed ? t(`queue.${change}`, { now: source, before: translatedFrom }) : source}
			accessibilityLanguage={changed ? undefined : SOURCE_LANGUAGE}
			style={[styles.box, style]}
		>
			<AppText selectable>
				{changed
					? changedWords(texts).map((run, index) => (
							<AppText key={index} {...lookOf(run)}>
								{run.value}
							</AppText>
						))
					: source}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({
	box: {
		paddingHorizontal: space.m,
		paddingVertical: 11,
		borderRadius: sizes.radius,
		backgroundColor: colors.ground,
	},
	added: { backgroundColor: colors.allergenTint },
	removed: { textDecorationLine: "line-through" },
});

export default memo(SpanishText);
