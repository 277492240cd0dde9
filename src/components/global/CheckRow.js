import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import { colors, sizes } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import ListRow from "./ListRow";

/** A row that is a checkbox or, with `radio`, one choice of several. */
const CheckRow = ({ checked, radio, note, style, ...props }) => {
	const { isLarge } = useTextScale();
	return (
		<ListRow
			role={radio ? "radio" : "checkbox"}
			aria-checked={checked}
			style={[radio && checked && styles.chosen, style]}
			subtitle={isLarge && note}
			trailing={
				<>
					{Boolean(note) && !isLarge && (
						<AppText variant="small" color={checked ? colors.primary : colors.muted}>
							{note}
						</AppText>
					)}
					<View style={[styles.mark, radio && styles.round, checked && styles.filled]}>
						{checked && <Icon of={Check} size={15} strokeWidth={3} color={colors.onPrimary} />}
					</View>
				</>
			}
			{...props}
		/>
	);
};

const styles = StyleSheet.create({
	chosen: { backgroundColor: colors.tint },
	mark: {
		width: 24,
		height: 24,
		borderRadius: 6,
		borderWidth: 2,
		borderColor: colors.outline,
		alignItems: "center",
		justifyContent: "center",
	},
	round: { borderRadius: sizes.round },
	filled: { backgroundColor: colors.primary, borderColor: colors.primary },
});

export default CheckRow;
