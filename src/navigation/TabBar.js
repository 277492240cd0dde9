import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Compass from "lucide-react-native/icons/compass";
import Search from "lucide-react-native/icons/search";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../components/global/AppText";
import Icon from "../components/global/Icon";
import Touchable from "../components/global/Touchable";
import useTextScale from "../hooks/useTextScale";
import layout from "../utils/styles/layout";
import { colors } from "../utils/styles/theme";

const ICONS = {
	DiscoverTab: Compass,
	FinderTab: Search,
	BookingsTab: CalendarCheck,
	ProfileTab: UserRound,
};

const TabBar = ({ state, navigation, insets }) => {
	const { t } = useTranslation();
	// Larger labels need widths of their own.
	const width = useTextScale().scale > 1 ? layout.share : layout.fill;
	return (
		<View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
			{state.routes.map(({ key, name }, index) => {
				const current = index === state.index;
				const color = current ? colors.primary : colors.muted;
				const open = () => {
					const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
					if (!current && !event.defaultPrevented) navigation.navigate(name);
				};
				return (
					<Touchable
						key={key}
						role="tab"
						aria-selected={current}
						onPress={open}
						style={[styles.tab, width]}
					>
						<View style={[styles.icon, current && styles.current]}>
							<Icon of={ICONS[name]} size={22} strokeWidth={current ? 2.6 : 1.8} color={color} />
						</View>
						<AppText variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
							{t(`tabs.${name}`)}
						</AppText>
					</Touchable>
				);
			})}
		</View>
	);
};

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		backgroundColor: colors.card,
		borderTopWidth: 1,
		borderTopColor: colors.border,
	},
	tab: { alignItems: "center", gap: 2, paddingTop: 7 },
	icon: {
		width: 58,
		height: 30,
		borderRadius: 15,
		overflow: "hidden",
		alignItems: "center",
		justifyContent: "center",
	},
	current: { backgroundColor: colors.tint },
});

export default TabBar;
