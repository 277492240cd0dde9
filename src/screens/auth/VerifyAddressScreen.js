import MailCheck from "lucide-react-native/icons/mail-check";
import { useTranslation } from "react-i18next";
import { codeSchema } from "../../../functions/domain/accountSchemas.js";
import AuthForm from "../../components/auth/AuthForm";
import CodeField from "../../components/auth/CodeField";
import { useServices, useSession, useToast } from "../../context/AppContext";
import useCodeForm from "../../hooks/useCodeForm";
import useSubmitKey from "../../hooks/useSubmitKey";

const VerifyAddressScreen = ({ navigation }) => {
	const { t } = useTranslation("account");
	const { account } = useServices();
	const toast = useToast();
	const email = useSession((session) => session.user?.email);
	const { form, sentTo, resend } = useCodeForm({
		purpose: "verify",
		schema: codeSchema,
		onCode: async (values) => {
			await account.verifyAddress(values);
			toast(t("verify.done"));
			if (navigation.isFocused()) navigation.goBack();
		},
	});
	const submitKey = useSubmitKey(form);

	return (
		<AuthForm
			form={form}
			title={t("verify.title")}
			icon={MailCheck}
			intro={sentTo ? t("verify.sent", { email: sentTo }) : t("verify.intro", { email })}
			submit={{ label: sentTo ? t("verify.submit") : t("code.send") }}
		>
			{sentTo && <CodeField onResend={resend} {...submitKey} />}
		</AuthForm>
	);
};

export default VerifyAddressScreen;
