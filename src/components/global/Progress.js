import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { colors } from "../../utils/styles/theme";

/** A bar for figures that stand in text beside it. `inverse` is for a teal ground. */
const Progress = ({ done, total, inverse }) => (
	<View aria-hidden style={styles.track}>
		<ProgressBar
			animatedValue={total > 0 ? Math.min(1, done / total) : 0}
			color={inverse ? colors.onPrimary : colors.primary}
			style={[styles.track, inverse && styles.inverse]}
		/>
	</View>
);

const styles = StyleSheet.create({
	track: { height: 6, borderRadius: 3 },
	inverse: { backgroundColor: colors.onPrimaryTrack },
});

export default Progress;
