import { StyleSheet, View } from "react-native";
import { colors, space, textGrowth } from "../../utils/styles/theme";
import AppText from "./AppText";

export const ROOM_FOR_LABEL = 6;

/** The label on a field's top edge. Paper's own cuts the accent off a capital, as in "Öffnet". */
const FieldLabel = ({ text, color }) => (
	<View aria-hidden style={styles.label}>
		<AppText
			variant="small"
			color={color}
			numberOfLines={1}
			maxFontSizeMultiplier={textGrowth.input}
		>
			{text}
		</AppText>
	</View>
);

const styles = StyleSheet.create({
	label: {
		position: "absolute",
		top: ROOM_FOR_LABEL,
		left: space.m,
		maxWidth: "90%",
		paddingHorizontal: space.xs,
		borderRadius: space.xs,
		backgroundColor: colors.card,
		pointerEvents: "none",
		transform: [{ translateY: "-50%" }],
	},
});

export default FieldLabel;
