import { ActivityIndicator, StyleSheet } from "react-native";
import layout from "../../utils/styles/layout";
import { colors, sizes, space, tones } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const LOOKS = {
	primary: tones.solid,
	tonal: tones.info,
	danger: tones.alert,
	outline: { color: colors.text, ground: colors.card },
	text: { color: colors.primary },
};

const AppButton = ({
	label,
	icon,
	variant = "primary",
	compact,
	busy,
	disabled,
	style,
	...props
}) => {
	const { color, ground } = LOOKS[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={busy}
			disabled={disabled || busy}
			style={[
				styles.button,
				{ backgroundColor: ground },
				compact && styles.compact,
				styles[variant],
				style,
			]}
			{...props}
		>
			{busy ? (
				<ActivityIndicator color={color} />
			) : (
				icon && <Icon of={icon} size={18} color={color} />
			)}
			<AppText variant={compact ? "label" : "heading"} color={color} center style={layout.shrink}>
				{label}
			</AppText>
		</Touchable>
	);
};

const styles = StyleSheet.create({
	button: {
		minHeight: 52,
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.s,
		paddingHorizontal: space.l,
		paddingVertical: space.xs,
		borderRadius: sizes.radius,
	},
	compact: { minHeight: sizes.target, minWidth: sizes.target },
	outline: { borderWidth: 1, borderColor: colors.outline },
	text: { paddingHorizontal: 0 },
});

export default AppButton;
