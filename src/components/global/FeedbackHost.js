import { useEffect } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { useFeedback } from "../../context/AppContext";
import { sizes } from "../../utils/styles/theme";
import ConfirmDialog from "./ConfirmDialog";

const TOAST_MS = 5000;

/** Shows the toasts and questions that screens raise. */
const FeedbackHost = () => {
	const { notice, dismissToast, question, answer } = useFeedback();
	useEffect(() => {
		// The keyboard would cover either.
		if (question || notice) Keyboard.dismiss();
	}, [question, notice]);

	return (
		<Portal>
			{question && <ConfirmDialog question={question} onAnswer={answer} />}
			{notice && (
				<Snackbar
					key={notice.id}
					visible
					duration={TOAST_MS}
					onDismiss={dismissToast}
					wrapperStyle={styles.aboveBars}
					style={styles.toast}
				>
					{notice.message}
				</Snackbar>
			)}
		</Portal>
	);
};

const styles = StyleSheet.create({
	aboveBars: { bottom: 76, pointerEvents: "none" },
	toast: { marginHorizontal: sizes.gutter, borderRadius: sizes.radius },
});

export default FeedbackHost;
