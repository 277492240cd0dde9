import { StyleSheet, View } from "react-native";
import { colors } from "../../utils/styles/theme";

/** A grey block of a Skeleton: by default, a line of text. */
const Bone = ({ width, height = 12, radius = 6, style }) => (
	<View style={[styles.bone, { width, height, borderRadius: radius }, style]} />
);

const styles = StyleSheet.create({
	bone: { backgroundColor: colors.border },
});

export default Bone;
