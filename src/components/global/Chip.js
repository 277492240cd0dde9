import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A checkbox that fills and gets a tick when `selected`; without that prop, a plain button. */
const Chip = ({ label, icon, selected, style, ...props }) => (
	<Touchable
		role={selected === undefined ? "button" : "checkbox"}
		aria-checked={selected}
		style={[styles.chip, selected && styles.selected, style]}
		{...props}
	>
		{Boolean(icon || selected) && (
			<Icon of={icon || Check} size={16} color={selected ? colors.onPrimary : colors.primary} />
		)}
		<AppText
			variant="label"
			color={selected ? colors.onPrimary : colors.text}
			style={layout.shrink}
		>
			{label}
		</AppText>
		{icon && selected && (
			<View style={styles.tick}>
				<Icon of={Check} size={10} strokeWidth={4} />
			</View>
		)}
	</Touchable>
);

const styles = StyleSheet.create({
	chip: {
		minHeight: sizes.target,
		minWidth: sizes.target,
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: space.m,
		borderRadius: sizes.round,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	tick: {
		position: "absolute",
		top: -1,
		right: -1,
		padding: 2,
		borderRadius: sizes.round,
		borderWidth: 1.5,
		borderColor: colors.primary,
		backgroundColor: colors.card,
	},
	selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});

export default Chip;
