import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import { StyleSheet, View } from "react-native";
import useAnnouncement from "../../hooks/useAnnouncement";
import useTextScale from "../../hooks/useTextScale";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { colors, sizes, space, tones } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const LONGEST_BESIDE_ACTION = 55;

/** A tinted message, with an optional `action`, `{label, onPress}`, at its end. */
const Notice = ({
	tone = "info",
	icon = tone === "alert" ? CircleAlert : Info,
	title,
	message,
	action,
	style,
}) => {
	const { color, ground } = tones[tone];
	useAnnouncement(tone === "alert" && dotted(title, message));
	const { isLarge } = useTextScale();
	const isLong = isLarge || message?.length > LONGEST_BESIDE_ACTION;
	const button = action && (
		<Touchable
			onPress={action.onPress}
			style={[styles.action, isLong ? styles.below : styles.beside]}
		>
			<AppText variant="label" color={tone === "neutral" ? colors.primary : color} center>
				{action.label}
			</AppText>
		</Touchable>
	);
	return (
		<View
			role={tone === "alert" ? "alert" : "status"}
			aria-live="polite"
			style={[layout.row, styles.notice, { backgroundColor: ground }, style]}
		>
			<Icon of={icon} size={18} color={color} />
			<View style={styles.texts}>
				{Boolean(title) && (
					<AppText variant="label" color={color}>
						{title}
					</AppText>
				)}
				{Boolean(message) && (
					<AppText variant="small" color={color}>
						{message}
					</AppText>
				)}
				{isLong && button}
			</View>
			{!isLong && button}
		</View>
	);
};

const styles = StyleSheet.create({
	notice: { paddingHorizontal: space.m, borderRadius: sizes.radius },
	beside: { maxWidth: "40%" },
	below: { alignSelf: "flex-start", marginBottom: -10 },
	texts: { flex: 1, paddingVertical: 10 },
	action: {
		minHeight: sizes.target,
		minWidth: sizes.target,
		justifyContent: "center",
	},
});

export default Notice;
