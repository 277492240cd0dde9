import { StyleSheet, View } from "react-native";
import { sizes, space, tones } from "../../utils/styles/theme";
import AppText from "./AppText";

/** Figures side by side, each `{label, count, tone}`. A zero stays quiet. */
const CountTiles = ({ counts }) => (
	<View style={styles.tiles}>
		{counts.map(({ label, count, tone }) => {
			const { color, ground } = tones[count > 0 ? tone : "neutral"];
			return (
				<View
					key={label}
					accessible
					role="group"
					aria-label={`${label}: ${count}`}
					style={[styles.tile, { backgroundColor: ground }]}
				>
					<AppText variant="display" color={color}>
						{count}
					</AppText>
					<AppText variant="tag" color={color} center>
						{label}
					</AppText>
				</View>
			);
		})}
	</View>
);

const styles = StyleSheet.create({
	tiles: { flexDirection: "row", gap: space.s },
	tile: {
		flex: 1,

		alignItems: "center",
		paddingVertical: space.s,
		borderRadius: sizes.radius,
	},
});

export default CountTiles;
