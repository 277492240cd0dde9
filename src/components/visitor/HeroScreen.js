import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import BackButton from "../global/BackButton";
import Pinned from "../global/Pinned";
import Screen from "../global/Screen";
import PhotoHero, { HERO_HEIGHT } from "./PhotoHero";

const BAR_HEIGHT = sizes.target + 2 * space.m;

/** A screen that opens with photos. Back and any `action` float over them, and then get a bar. */
const HeroScreen = ({ urls, name, action, children, ...props }) => {
	const { top } = useSafeAreaInsets();
	const [pastPhotos, setPastPhotos] = useState(false);
	const follow = ({ nativeEvent }) =>
		setPastPhotos(nativeEvent.contentOffset.y > HERO_HEIGHT - BAR_HEIGHT);
	return (
		<Screen scroll={false} header={<View style={[styles.statusBar, { height: top }]} />} {...props}>
			<View style={[layout.wideRow, styles.bar, pastPhotos ? styles.solid : styles.clear]}>
				<BackButton ground={colors.card} style={layout.floating} />
				{pastPhotos && (
					<Pinned>
						<AppText aria-hidden variant="heading" numberOfLines={2} style={layout.fill}>
							{name}
						</AppText>
					</Pinned>
				)}
				{action}
			</View>
			<ScrollView onScroll={follow} scrollEventThrottle={32}>
				<PhotoHero urls={urls} name={name} />
				<View style={layout.page}>{children}</View>
			</ScrollView>
		</Screen>
	);
};

const styles = StyleSheet.create({
	statusBar: { backgroundColor: colors.card },
	bar: {
		position: "absolute",
		zIndex: 1,
		top: 0,
		left: 0,
		right: 0,
		height: BAR_HEIGHT,
		justifyContent: "space-between",
		paddingHorizontal: sizes.gutter,
	},
	clear: { pointerEvents: "box-none" },
	solid: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
});

export default HeroScreen;
