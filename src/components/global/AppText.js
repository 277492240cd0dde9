import { useContext } from "react";
import { StyleSheet, Text } from "react-native";
import { useTheme } from "react-native-paper";
import TextGrowthContext from "../../context/TextGrowthContext";
import { colors, textGrowth } from "../../utils/styles/theme";

const DEFAULT_COLORS = { small: colors.muted, eyebrow: colors.primary };

/** Text in one of the theme's variants. */
const AppText = ({
	variant = "body",
	color = DEFAULT_COLORS[variant] ?? colors.text,
	center,
	style,
	...props
}) => {
	const { fonts } = useTheme();
	const growth = useContext(TextGrowthContext);
	return (
		<Text
			lineBreakStrategyIOS="hangul-word"
			maxFontSizeMultiplier={Math.min(growth, textGrowth[variant] ?? growth)}
			style={[fonts[variant], { color }, styles[variant], center && styles.center, style]}
			{...props}
		/>
	);
};

const styles = StyleSheet.create({
	display: { letterSpacing: -0.5 },
	eyebrow: { textTransform: "uppercase", letterSpacing: 1 },
	center: { textAlign: "center" },
});

export default AppText;
