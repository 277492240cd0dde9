import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "../../utils/styles/theme";
import Icon from "./Icon";
import IconText from "./IconText";
import Pinned from "./Pinned";
import Touchable from "./Touchable";

/** One choice of a few `options`, `{value, label, icon?}`: a full-width bar, or a small `pill`. */
const Segmented = ({ label, options, value, onChange, pill, even, iconsOnly, style }) => (
	<View role="radiogroup" aria-label={label} style={[pill ? styles.pill : styles.bar, style]}>
		{options.map((option, index) => {
			const chosen = option.value === value;
			const resting = pill ? colors.primary : colors.text;
			const color = chosen ? colors.onPrimary : resting;
			return (
				<Touchable
					key={option.value}
					role="radio"
					aria-label={option.label}
					aria-checked={chosen}
					onPress={() => onChange(option.value)}
					style={[
						styles.segment,
						pill ? styles.pillSegment : styles.barSegment,
						!pill && index > 0 && styles.divided,
						even && styles.even,
						chosen && styles.chosen,
					]}
				>
					{iconsOnly ? (
						<Icon of={option.icon} color={color} />
					) : (
						<Pinned>
							<IconText
								icon={option.icon}
								iconSize={16}
								text={option.label}
								variant="label"
								color={color}
							/>
						</Pinned>
					)}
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
	barSegment: { flexGrow: 1, flexShrink: 1, minWidth: sizes.target, paddingHorizontal: space.s },
	even: { flexBasis: 0 },
	pillSegment: { paddingHorizontal: space.m, borderRadius: sizes.round },
	divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
	chosen: { backgroundColor: colors.primary },
});

export default Segmented;
