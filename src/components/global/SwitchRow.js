import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import ListRow from "./ListRow";

/** The whole row is the switch, so that a thumb cannot miss it. */
const SwitchRow = ({ value, onChange, ...props }) => (
	<ListRow
		role="switch"
		aria-checked={value}
		onPress={() => onChange(!value)}
		trailing={
			<View aria-hidden style={styles.shown}>
				<Switch value={value} />
			</View>
		}
		{...props}
	/>
);

const styles = StyleSheet.create({
	shown: { pointerEvents: "none" },
});

export default SwitchRow;
