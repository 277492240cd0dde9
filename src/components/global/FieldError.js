import useErrorText from "../../hooks/useErrorText";
import { colors } from "../../utils/styles/theme";
import AppText from "./AppText";

const FieldError = ({ error }) => {
	const errorText = useErrorText();
	if (!error) return null;
	return (
		<AppText role="alert" variant="small" color={colors.accentText}>
			{errorText(error)}
		</AppText>
	);
};

export default FieldError;
