import { useTranslation } from "react-i18next";
import FormField from "../global/FormField";

const EmailField = (props) => {
	const { t } = useTranslation("account");
	return (
		<FormField
			name="email"
			label={t("email")}
			inputMode="email"
			autoComplete="email"
			textContentType="username"
			autoCapitalize="none"
			autoCorrect={false}
			{...props}
		/>
	);
};

export default EmailField;
