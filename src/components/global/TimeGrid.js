import { StyleSheet, View } from "react-native";
import ChoiceTile from "./ChoiceTile";

const TimeGrid = ({ label, times, value, onChange }) => (
	<View role="radiogroup" aria-label={label} style={styles.grid}>
		{times.map((time) => (
			<View key={time} style={styles.cell}>
				<ChoiceTile label={time} chosen={time === value} onPress={() => onChange(time)} />
			</View>
		))}
	</View>
);

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
	cell: { width: "20%", minWidth: 60, padding: 3 },
});

export default TimeGrid;
