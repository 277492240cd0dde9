import { StyleSheet, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import { sizes, space, tones } from "../../utils/styles/theme";
import AppText from "./AppText";

const NARROWEST = 84;

/** Figures side by side, each `{label, count, tone}`. A zero stays quiet. */
const CountTiles = ({ counts }) => {
	const flexBasis = NARROWEST * useTextScale().scale;
	return (
		<View style={styles.tiles}>
			{counts.map(({ label, count, tone }) => {
				const { color, ground } = tones[count > 0 ? tone : "neutral"];
				return (
					<View
						key={label}
						accessible
						role="group"
						aria-label={`${label}: ${count}`}
						style={[styles.tile, { flexBasis, backgroundColor: ground }]}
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
};

const styles = StyleSheet.create({
	tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
	tile: {
		flexGrow: 1,
		alignItems: "center",
		paddingVertical: space.s,
		borderRadius: sizes.radius,
	},
});

export default CountTiles;
