import { useEffect, useId } from "react";
import { View } from "react-native";
import { useFeedback } from "../../context/AppContext";
import layout from "../../utils/styles/layout";
import ConfirmDialog from "./ConfirmDialog";
import Toast from "./Toast";

/**
 * Shows toasts and questions over its `children`, which no screen reader or keyboard reaches during
 * a question. A sheet covers the app's own host, so each sheet has another.
 */
const FeedbackHost = ({ children }) => {
	const { notice, dismissToast, question, answer, layers, addLayer } = useFeedback();
	const id = useId();
	useEffect(() => addLayer(id), [addLayer, id]);
	const isInFront = layers.at(-1) === id;
	const asking = isInFront && question !== null;
	return (
		<>
			<View aria-hidden={asking} inert={asking} collapsable={false} style={layout.fill}>
				{children}
			</View>
			{asking && <ConfirmDialog question={question} onAnswer={answer} />}
			{isInFront && notice && (
				<Toast key={notice.id} message={notice.message} onDismiss={dismissToast} />
			)}
		</>
	);
};

export default FeedbackHost;
