import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { emailSchema, recoverySchema } from "../../../functions/domain/accountSchemas.js";
import AuthForm from "../../components/auth/AuthForm";
import CodeField from "../../components/auth/CodeField";
import EmailField from "../../components/auth/EmailField";
import PasswordField from "../../components/auth/PasswordField";
import AppButton from "../../components/global/AppButton";
import Notice from "../../components/global/Notice";
import { useSession } from "../../context/AppContext";
import useCodeForm from "../../hooks/useCodeForm";
import useLeaveOnceSignedIn from "../../hooks/useLeaveOnceSignedIn";
import useSubmitKey from "../../hooks/useSubmitKey";

const RecoverScreen = ({ route }) => {
	const { t } = useTranslation("account");
	useLeaveOnceSignedIn();
	const { form, sentTo, resend, startOver } = useCodeForm({
		purpose: "recover",
		initialValues: { email: route.params?.email ?? "", password: "" },
		requestSchema: emailSchema,
		schema: recoverySchema,
		onCode: useSession((session) => session.recover),
	});
	const submitKey = useSubmitKey(form);

	return (
		<AuthForm
			form={form}
			title={t("recover.title")}
			icon={KeyRound}
			intro={sentTo ? t("recover.sent", { email: sentTo }) : t("recover.intro")}
			submit={{ label: sentTo ? t("recover.submit") : t("code.send") }}
		>
			{sentTo ? (
				<>
					<CodeField onResend={resend} />
					<PasswordField isNew label={t("recover.newPassword")} />
					<Notice message={t("recover.endsSignIns")} />
					<AppButton variant="text" compact label={t("recover.otherAddress")} onPress={startOver} />
				</>
			) : (
				<EmailField {...submitKey} />
			)}
		</AuthForm>
	);
};

export default RecoverScreen;
