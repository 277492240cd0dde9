import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import ConnectionBanner from "./ConnectionBanner";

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
			style={[layout.fill, white ? styles.white : styles.ground]}
		>
			{header}
			{banner}
			<View style={layout.fill}>
				{scroll ? (
					<ScrollView
						ref={scrollRef}
						contentContainerStyle={layout.page}
						keyboardShouldPersistTaps="handled"
					>
						{children}
					</ScrollView>
				) : (
					children
				)}
			</View>
			{footer ? (
				<View style={[styles.footer, { paddingBottom: Math.max(bottom, space.m) }]}>{footer}</View>
			) : (
				<View style={{ height: bottom }} />
			)}
		</KeyboardAvoidingView>
	);
};

const styles = StyleSheet.create({
	ground: { backgroundColor: colors.ground },
	white: { backgroundColor: colors.card },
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
