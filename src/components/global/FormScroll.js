import { createContext, useRef } from "react";
import { ScrollView } from "react-native";
import useKeptInView from "../../hooks/useKeptInView";

export const ShowErrorContext = createContext(() => {});

/** A scrolling body that keeps the focused field in view, and goes to a form's first error. */
const FormScroll = ({ ref, children, ...props }) => {
	const own = useRef(null);
	const { handlers, showError } = useKeptInView(ref ?? own);
	return (
		<ScrollView
			ref={ref ?? own}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			{...handlers}
			{...props}
		>
			<ShowErrorContext value={showError}>{children}</ShowErrorContext>
		</ScrollView>
	);
};

export default FormScroll;
