import { useEffect } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import useAnnouncement from "../../hooks/useAnnouncement";
import { sizes, textGrowth } from "../../utils/styles/theme";

const SHORTEST_MS = 5000;
const READING_MS_A_LETTER = 70;

const Toast = ({ message, onDismiss }) => {
	useAnnouncement(message);
	// The keyboard would cover it.
	useEffect(() => void Keyboard.dismiss(), []);
	return (
		<Snackbar
			visible
			duration={Math.max(SHORTEST_MS, READING_MS_A_LETTER * message.length)}
			maxFontSizeMultiplier={textGrowth.most}
			onDismiss={onDismiss}
			wrapperStyle={styles.aboveBars}
			style={styles.toast}
		>
			{message}
		</Snackbar>
	);
};

const styles = StyleSheet.create({
	aboveBars: { bottom: 76, pointerEvents: "none" },
	toast: { marginHorizontal: sizes.gutter, borderRadius: sizes.radius },
});

export default Toast;
