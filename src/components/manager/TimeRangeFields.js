import { StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";
import TimeField from "./TimeField";

/** Two times side by side. `start` and `end` are each a field's `{name, label}`. */
const TimeRangeFields = ({ start, end, children }) => (
	<View style={styles.fields}>
		<TimeField style={layout.fill} {...start} />
		<TimeField style={layout.fill} {...end} />
		{children}
	</View>
);

const styles = StyleSheet.create({
	fields: { flexDirection: "row", alignItems: "flex-start", gap: space.s },
});

export default TimeRangeFields;
