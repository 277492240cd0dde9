import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "./AppText";
import Pill from "./Pill";
import Pinned from "./Pinned";
import Touchable from "./Touchable";

const PEEK = 64;

/** Underlined `tabs`, `{value, label, badge?}`, that scroll to keep the chosen one in view. */
const TabStrip = ({ tabs, value, onChange }) => {
	const strip = useRef(null);
	const offsets = useRef({});
	useEffect(() => {
		strip.current?.scrollTo({ x: Math.max(0, (offsets.current[value] ?? 0) - PEEK) });
	}, [value]);

	return (
		<ScrollView
			ref={strip}
			role="tablist"
			horizontal
			showsHorizontalScrollIndicator={false}
			contentContainerStyle={styles.strip}
		>
			<Pinned>
				{tabs.map((tab) => (
					<Touchable
						key={tab.value}
						role="tab"
						aria-selected={tab.value === value}
						onPress={() => onChange(tab.value)}
						onLayout={({ nativeEvent }) => (offsets.current[tab.value] = nativeEvent.layout.x)}
						style={[layout.row, styles.tab, tab.value === value && styles.chosen]}
					>
						<AppText variant="strong" color={tab.value === value ? colors.primary : colors.muted}>
							{tab.label}
						</AppText>
						{Boolean(tab.badge) && <Pill tone="urgent" label={String(tab.badge)} />}
					</Touchable>
				))}
			</Pinned>
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	strip: { flexGrow: 1, paddingHorizontal: sizes.gutter },
	tab: {
		flexGrow: 1,
		minHeight: sizes.target,
		minWidth: sizes.target,
		justifyContent: "center",
		paddingHorizontal: space.m,
		borderBottomWidth: 3,
		borderBottomColor: colors.clear,
	},
	chosen: { borderBottomColor: colors.primary },
});

export default TabStrip;
