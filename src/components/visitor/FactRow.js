import { View } from "react-native";
import layout from "../../utils/styles/layout";
import { colors } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Icon from "../global/Icon";

/** A sentence after its icon. */
const FactRow = ({ icon, text }) => (
	<View style={layout.wideRow}>
		<Icon of={icon} color={colors.muted} />
		<AppText style={layout.fill}>{text}</AppText>
	</View>
);

export default FactRow;
