import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "../../utils/styles/theme";
import IconText from "./IconText";
import Touchable from "./Touchable";

/** One choice of a few `options`, `{value, label, icon?}`: a full-width bar, or a small `pill`. */
const Segmented = ({ label, options, value, onChange, pill, style }) => (
	<View role="radiogroup" aria-label={label} style={[pill ? styles.pill : styles.bar, style]}>
		{options.map((option, index) => {
			const chosen = option.value === value;
			const resting = pill ? colors.primary : colors.text;
			return (
				<Touchable
					key={option.value}
					role="radio"
					aria-checked={chosen}
					onPress={() => onChange(option.value)}
					style={[
						styles.segment,
						pill ? styles.pillSegment : styles.barSegment,
						!pill && index > 0 && styles.divided,
						chosen && styles.chosen,
					]}
				>
					<IconText
						icon={option.icon}
						iconSize={16}
						text={option.label}
						variant="label"
						color={chosen ? colors.onPrimary : resting}
					/>
				</Touchable>
			);
		})}
	</View>
);

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		borderRadius: sizes.radius,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
		overflow: "hidden",
	},
	pill: { flexDirection: "row", borderRadius: sizes.round, backgroundColor: colors.tint },
	segment: { minHeight: sizes.target, alignItems: "center", justifyContent: "center" },
	barSegment: { flexGrow: 1, flexShrink: 1, minWidth: 64, paddingHorizontal: space.s },
	pillSegment: { paddingHorizontal: space.m, borderRadius: sizes.round },
	divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
	chosen: { backgroundColor: colors.primary },
});

export default Segmented;
