import { StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
import { colors } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** A short fact after its icon. */
const IconText = ({
	icon,
	text,
	variant = "small",
	color = colors.muted,
	iconSize = 14,
	style,
}) => (
	<View style={[styles.line, style]}>
		{icon && <Icon of={icon} size={iconSize} color={color} />}
		<AppText variant={variant} color={color} style={layout.shrink}>
			{text}
		</AppText>
	</View>
);

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center", gap: 5, maxWidth: "100%" },
});

export default IconText;
