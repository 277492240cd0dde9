import { FormikContext } from "formik";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { use, useEffect, useRef } from "react";
import { View } from "react-native";
import useAnnouncement from "../../hooks/useAnnouncement";
import useErrorText from "../../hooks/useErrorText";
import { colors } from "../../utils/styles/theme";
import { ShowErrorContext } from "./FormScroll";
import IconText from "./IconText";

/** Says what is wrong with the field above it, and asks to be seen whenever it stops its form. */
const FieldError = ({ error }) => {
	const errorText = useErrorText();
	const text = error && errorText(error);
	useAnnouncement(text);

	const view = useRef(null);
	const show = use(ShowErrorContext);
	const form = text && use(FormikContext);
	const stoppedTries = form && !form.isSubmitting ? form.submitCount : 0;
	useEffect(() => {
		if (stoppedTries > 0) show(view.current);
	}, [stoppedTries, show]);

	if (!text) return null;
	return (
		<View ref={view} accessible role="alert" aria-live="polite">
			<IconText icon={CircleAlert} text={text} color={colors.accentText} />
		</View>
	);
};

export default FieldError;
