import { Pressable, StyleSheet } from "react-native";

/** Anything that can be tapped: a button unless given another `role`, dimmed while pressed. */
const Touchable = ({ style, ...props }) => (
	<Pressable
		role="button"
		style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
		{...props}
	/>
);

const styles = StyleSheet.create({
	pressed: { opacity: 0.65 },
	disabled: { opacity: 0.45 },
});

export default Touchable;
