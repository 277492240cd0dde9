import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOnline } from "../../context/AppContext";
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
	const isFocused = useIsFocused();
	// The photos run under the status bar, unless the connection banner stands between them.
	const inset = useOnline() && !props.savedAt ? top : 0;
	const [pastPhotos, setPastPhotos] = useState(false);
	const follow = ({ nativeEvent }) =>
		setPastPhotos(nativeEvent.contentOffset.y > HERO_HEIGHT - BAR_HEIGHT - inset);
	return (
		<Screen
			scroll={false}
			header={<View style={[styles.statusBar, { height: top - inset }]} />}
			{...props}
		>
			{inset > 0 && !pastPhotos && (
				<LinearGradient
					colors={[colors.photoShade, colors.clear]}
					style={[styles.over, styles.inert, { height: inset + space.xl }]}
				>
					{isFocused && <StatusBar style="light" />}
				</LinearGradient>
			)}
			<View
				style={[
					layout.wideRow,
					styles.over,
					styles.bar,
					{ height: BAR_HEIGHT + inset, paddingTop: inset },
					pastPhotos ? styles.solid : styles.clear,
				]}
			>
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
	over: { position: "absolute", zIndex: 1, top: 0, left: 0, right: 0 },
	inert: { pointerEvents: "none" },
	bar: { justifyContent: "space-between", paddingHorizontal: sizes.gutter },
	clear: { pointerEvents: "box-none" },
	solid: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
});

export default HeroScreen;
