import useAnnouncement from "../../hooks/useAnnouncement";
import useErrorText from "../../hooks/useErrorText";
import { colors } from "../../utils/styles/theme";
import AppText from "./AppText";

const FieldError = ({ error }) => {
	const errorText = useErrorText();
	const text = error && errorText(error);
	useAnnouncement(text);
	if (!text) return null;
	return (
		<AppText role="alert" aria-live="polite" variant="small" color={colors.accentText}>
			{text}
		</AppText>
	);
};

export default FieldError;
