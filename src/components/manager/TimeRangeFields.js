import { StyleSheet, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";
import TimeField from "./TimeField";

/** Two times, side by side where they fit. `start` and `end` are each a field's `{name, label}`. */
const TimeRangeFields = ({ start, end, children }) => {
	const { isLarge } = useTextScale();
	return (
		<View style={styles.row}>
			<View style={[layout.fill, isLarge ? layout.stack : styles.row]}>
				<TimeField style={!isLarge && layout.fill} {...start} />
				<TimeField style={!isLarge && layout.fill} {...end} />
			</View>
			{children}
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "flex-start", gap: space.s },
});

export default TimeRangeFields;
