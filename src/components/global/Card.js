import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "../../utils/styles/theme";
import Touchable from "./Touchable";

/** A white card, which can be tapped if given `onPress`. `flush` leaves out the padding. */
const Card = ({ flush, style, ...props }) => {
	const Frame = props.onPress ? Touchable : View;
	return <Frame style={[styles.card, !flush && styles.padded, style]} {...props} />;
};

const styles = StyleSheet.create({
	card: {
		backgroundColor: colors.card,
		borderRadius: sizes.radius,
		borderWidth: 1,
		borderColor: colors.border,
		overflow: "hidden",
	},
	padded: { padding: space.m, gap: space.m },
});

export default Card;
