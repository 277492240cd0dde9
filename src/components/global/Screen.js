import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import ConnectionBanner from "./ConnectionBanner";
import FormScroll from "./FormScroll";
import Pinned from "./Pinned";

/**
 * A screen's frame: `header`, the offline and saved-copy banner, a padded scrolling body (with
 * `scroll={false}`, a bare one for a list) and a `footer` that stays above the keyboard.
 */
const Screen = ({
	header,
	footer,
	savedAt,
	banner = <ConnectionBanner savedAt={savedAt} />,
	scroll = true,
	scrollRef,
	white,
	children,
}) => {
	const insets = useSafeAreaInsets();
	const bottom = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
	return (
		<KeyboardAvoidingView
			behavior="padding"
			// The keyboard covers the home bar, so it may cover the space kept for it.
			keyboardVerticalOffset={-Math.max(0, bottom - space.m)}
			style={[layout.fill, white ? styles.white : styles.ground]}
		>
			<Pinned>
				{header}
				{banner}
			</Pinned>
			<View style={styles.body}>
				{scroll ? (
					<FormScroll ref={scrollRef} contentContainerStyle={layout.page}>
						{children}
					</FormScroll>
				) : (
					children
				)}
			</View>
			{footer ? (
				<View style={[styles.footer, { paddingBottom: Math.max(bottom, space.m) }]}>
					<Pinned>{footer}</Pinned>
				</View>
			) : (
				<View style={{ height: bottom }} />
			)}
		</KeyboardAvoidingView>
	);
};

const styles = StyleSheet.create({
	ground: { backgroundColor: colors.ground },
	white: { backgroundColor: colors.card },
	// Where the keyboard leaves too little for both, the footer goes under it and the field stays.
	body: { flex: 1, minHeight: 120 },
	footer: {
		paddingHorizontal: sizes.gutter,
		paddingTop: space.m,
		gap: space.s,
		backgroundColor: colors.card,
		borderTopWidth: 1,
		borderTopColor: colors.border,
	},
});

export default Screen;
