import { StyleSheet } from "react-native";
import { colors, sizes } from "../../utils/styles/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `label` is what a screen reader says. With `ground`, the button is a filled circle. */
const IconButton = ({
	icon,
	label,
	color = colors.text,
	fill = "none",
	ground,
	style,
	...props
}) => (
	<Touchable
		aria-label={label}
		style={[styles.button, { backgroundColor: ground }, style]}
		{...props}
	>
		<Icon of={icon} size={22} color={color} fill={fill} />
	</Touchable>
);

const styles = StyleSheet.create({
	button: {
		width: sizes.target,
		height: sizes.target,
		borderRadius: sizes.round,
		alignItems: "center",
		justifyContent: "center",
	},
});

export default IconButton;
