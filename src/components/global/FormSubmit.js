import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOnline } from "../../context/AppContext";
import useErrorText from "../../hooks/useErrorText";
import layout from "../../utils/styles/layout";
import AppButton from "./AppButton";
import Notice from "./Notice";

/** A form's button, under the reason why the last try failed. Offline, only it is disabled. */
const FormSubmit = ({ disabled, ...props }) => {
	const { t } = useTranslation();
	const errorText = useErrorText();
	const online = useOnline();
	const { status, submitCount, isValid, isSubmitting, submitForm } = useFormikContext();
	const problem = status ? errorText(status) : submitCount > 0 && !isValid && t("checkFields");
	return (
		<View style={layout.stack}>
			{Boolean(problem) && <Notice tone="alert" message={problem} />}
			<AppButton
				busy={isSubmitting}
				disabled={disabled || !online}
				onPress={() => void submitForm()}
				{...props}
			/>
		</View>
	);
};

export default FormSubmit;
