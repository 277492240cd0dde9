import { StyleSheet, View } from "react-native";
import useIsNarrow from "../../hooks/useIsNarrow";
import ChoiceTile from "./ChoiceTile";

const TimeGrid = ({ label, times, value, onChange }) => {
	const narrow = useIsNarrow();
	return (
		<View role="radiogroup" aria-label={label} style={styles.grid}>
			{times.map((time) => (
				<View key={time} style={[styles.cell, narrow && styles.wideCell]}>
					<ChoiceTile label={time} chosen={time === value} onPress={() => onChange(time)} />
				</View>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
	cell: { width: "20%", padding: 3 },
	wideCell: { width: "25%" },
});

export default TimeGrid;
