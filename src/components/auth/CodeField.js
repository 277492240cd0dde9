import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CODE_LENGTH } from "../../../functions/domain/accountSchemas.js";
import { useOnline, useToast } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import AppButton from "../global/AppButton";
import FormField from "../global/FormField";

/** The e-mailed code, with the way to a new one. */
const CodeField = ({ onResend, ...props }) => {
	const { t } = useTranslation("account");
	const online = useOnline();
	const toast = useToast();
	const { values, resetForm } = useFormikContext();
	const resend = useAction(onResend, {
		onSuccess: () => {
			resetForm({ values: { ...values, code: "" } });
			toast(t("code.resent"));
		},
	});
	return (
		<View>
			<FormField
				name="code"
				label={t("code.label", { digits: CODE_LENGTH })}
				hint={t("code.hint")}
				inputMode="numeric"
				autoComplete="one-time-code"
				{...props}
			/>
			<AppButton
				variant="text"
				compact
				label={t("code.resend")}
				busy={resend.isPending}
				disabled={!online}
				onPress={() => resend.mutate()}
				style={styles.resend}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	resend: { alignSelf: "flex-start" },
});

export default CodeField;
