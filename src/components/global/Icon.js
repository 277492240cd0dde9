import { View } from "react-native";
import { colors } from "../../utils/styles/theme";

/** A decorative icon: `of` is a Lucide icon. What it means is always said in text too. */
const Icon = ({ of: Drawing, size = 20, color = colors.primary, ...props }) => (
	<View aria-hidden>
		<Drawing size={size} color={color} {...props} />
	</View>
);

export default Icon;
