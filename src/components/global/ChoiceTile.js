import { StyleSheet } from "react-native";
import { colors, sizes, textGrowth } from "../../utils/styles/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A day or a time to choose, with an optional `caption` above it. */
const ChoiceTile = ({ caption, label, chosen, style, ...props }) => (
	<Touchable
		role="radio"
		aria-checked={chosen}
		style={[styles.tile, chosen && styles.chosen, style]}
		{...props}
	>
		{caption && (
			<AppText
				variant="tag"
				color={chosen ? colors.onPrimary : colors.muted}
				numberOfLines={1}
				maxFontSizeMultiplier={textGrowth.pinned}
			>
				{caption}
			</AppText>
		)}
		<AppText
			variant={caption ? "title" : "strong"}
			color={chosen ? colors.onPrimary : colors.text}
			maxFontSizeMultiplier={textGrowth.pinned}
		>
			{label}
		</AppText>
	</Touchable>
);

const styles = StyleSheet.create({
	tile: {
		minHeight: sizes.target,
		alignItems: "center",
		justifyContent: "center",
		paddingVertical: 9,
		borderRadius: sizes.radius,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
});

export default ChoiceTile;
