import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import BackButton from "../global/BackButton";
import Screen from "../global/Screen";
import PhotoHero from "./PhotoHero";

/** A screen that opens with photos, over which Back and any `action` float. */
const HeroScreen = ({ urls, name, action, children, ...props }) => {
	const { top } = useSafeAreaInsets();
	return (
		<Screen scroll={false} header={<View style={{ height: top }} />} {...props}>
			<View style={styles.buttons}>
				<BackButton ground={colors.card} style={layout.floating} />
				{action}
			</View>
			<ScrollView>
				<PhotoHero urls={urls} name={name} />
				<View style={layout.page}>{children}</View>
			</ScrollView>
		</Screen>
	);
};

const styles = StyleSheet.create({
	buttons: {
		position: "absolute",
		zIndex: 1,
		top: space.m,
		left: sizes.gutter,
		right: sizes.gutter,
		flexDirection: "row",
		justifyContent: "space-between",
		pointerEvents: "box-none",
	},
});

export default HeroScreen;
