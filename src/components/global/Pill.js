import { StyleSheet } from "react-native";
import { space, tones } from "../../utils/styles/theme";
import IconText from "./IconText";

/** A label that cannot be tapped. Put it in a row, or it stretches. */
const Pill = ({ label, icon, tone = "info", large, style }) => (
	<IconText
		icon={icon}
		text={label}
		variant={large ? "label" : "tag"}
		iconSize={large ? 18 : 14}
		color={tones[tone].color}
		style={[large ? styles.large : styles.pill, { backgroundColor: tones[tone].ground }, style]}
	/>
);

const styles = StyleSheet.create({
	pill: { paddingHorizontal: space.s, paddingVertical: space.xs, borderRadius: 12 },
	large: { paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: 18 },
});

export default Pill;
