import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "./AppText";
import BackButton from "./BackButton";

/**
 * The white top of a screen. With an `eyebrow` it is a tab's hero; without, it has Back. `action`
 * stands beside the title, `children` under it, and `tabs` on its bottom edge. An `open` one
 * runs on into the page.
 */
const ScreenHeader = ({ eyebrow, title, subtitle, action, tabs, open, children }) => {
	const { top } = useSafeAreaInsets();
	return (
		<View
			style={[
				styles.header,
				!open && styles.closed,
				{ paddingTop: top + (eyebrow ? space.l : space.s) },
			]}
		>
			<View style={[styles.content, tabs && styles.aboveTabs]}>
				<View style={layout.row}>
					{!eyebrow && <BackButton style={styles.back} />}
					<View style={layout.fill}>
						{eyebrow && <AppText variant="eyebrow">{eyebrow}</AppText>}
						<AppText role="heading" variant={eyebrow ? "display" : "title"} numberOfLines={2}>
							{title}
						</AppText>
						{Boolean(subtitle) && (
							<AppText variant="small" numberOfLines={2}>
								{subtitle}
							</AppText>
						)}
					</View>
					{action}
				</View>
				{children}
			</View>
			{tabs}
		</View>
	);
};

const styles = StyleSheet.create({
	header: { backgroundColor: colors.card },
	closed: { borderBottomWidth: 1, borderBottomColor: colors.border },
	content: { paddingHorizontal: sizes.gutter, paddingBottom: space.m, gap: 10 },
	aboveTabs: { paddingBottom: space.xs },
	back: { marginLeft: -space.m, marginRight: -space.xs },
});

export default ScreenHeader;
