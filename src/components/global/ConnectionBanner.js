import History from "lucide-react-native/icons/clock-arrow-down";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOnline } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import IconText from "./IconText";

/** Says that the phone is offline, and that the screen shows a copy saved at `savedAt`. */
const ConnectionBanner = ({ savedAt }) => {
	const { t } = useTranslation();
	const format = useFormat();
	const online = useOnline();
	if (online && !savedAt) return null;
	const color = online ? colors.muted : colors.onPrimary;
	return (
		<View
			role="status"
			aria-live="polite"
			style={[layout.tightWrap, styles.banner, online ? styles.quiet : styles.loud]}
		>
			{!online && <IconText icon={WifiOff} variant="tag" color={color} text={t("offline")} />}
			{Boolean(savedAt) && (
				<IconText
					icon={History}
					variant="tag"
					color={color}
					text={t("savedCopy", { date: format.moment(savedAt) })}
				/>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	banner: {
		justifyContent: "space-between",
		paddingHorizontal: sizes.gutter,
		paddingVertical: space.s,
	},
	quiet: { backgroundColor: colors.neutral },
	loud: { backgroundColor: colors.text },
});

export default ConnectionBanner;
