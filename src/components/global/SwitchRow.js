import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { colors, sizes } from "../../utils/styles/theme";
import Icon from "./Icon";
import ListRow from "./ListRow";

/**
 * The whole row is the switch, so that a thumb cannot miss it. The track only shows its state.
 * Paper's Switch is the platform's own: it would look like a stock control, be a second one inside
 * the row, and have no tick for those who cannot tell its colours apart.
 */
const SwitchRow = ({ value, onChange, ...props }) => (
	<ListRow
		role="switch"
		aria-checked={value}
		onPress={() => onChange(!value)}
		trailing={
			<View style={[styles.track, value && styles.on]}>
				<View style={styles.knob}>{value && <Icon of={Check} size={14} strokeWidth={3} />}</View>
			</View>
		}
		{...props}
	/>
);

const styles = StyleSheet.create({
	track: { width: 50, padding: 3, borderRadius: sizes.round, backgroundColor: colors.outline },
	on: { alignItems: "flex-end", backgroundColor: colors.primary },
	knob: {
		width: 24,
		height: 24,
		borderRadius: sizes.round,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.card,
	},
});

export default SwitchRow;
