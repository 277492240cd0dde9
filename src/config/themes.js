import { DefaultTheme } from "@react-navigation/native";
// Under its other name, MD3LightTheme, this theme would pull all of Paper into the bundle.
import { configureFonts, DefaultTheme as PaperTheme } from "react-native-paper";
import { colors, typeScale } from "../utils/styles/theme";

export const navigationTheme = {
	...DefaultTheme,
	colors: {
		primary: colors.primary,
		background: colors.ground,
		card: colors.card,
		text: colors.text,
		border: colors.border,
		notification: colors.accent,
	},
};

export const paperThemeFor = ({ families }) => ({
	...PaperTheme,
	roundness: 3,
	fonts: {
		...configureFonts({
			config: { fontFamily: families.regular, fontWeight: "normal", letterSpacing: 0 },
		}),
		...Object.fromEntries(
			Object.entries(typeScale).map(([variant, [fontSize, lineHeight, weight]]) => [
				variant,
				{ fontSize, lineHeight, fontFamily: families[weight] },
			]),
		),
	},
	colors: {
		...PaperTheme.colors,
		primary: colors.primary,
		primaryContainer: colors.tint,
		error: colors.accentText,
		background: colors.card,
		surface: colors.card,
		surfaceVariant: colors.tint,
		onSurface: colors.text,
		onSurfaceVariant: colors.muted,
		outline: colors.outline,
		inverseSurface: colors.text,
		inverseOnSurface: colors.onPrimary,
		backdrop: colors.scrim,
		elevation: { ...PaperTheme.colors.elevation, level3: colors.card },
	},
});
