import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useTranslation } from "react-i18next";
import { signUpSchema } from "../../../functions/domain/accountSchemas.js";
import AuthForm from "../../components/auth/AuthForm";
import EmailField from "../../components/auth/EmailField";
import PasswordField from "../../components/auth/PasswordField";
import AppButton from "../../components/global/AppButton";
import FormField from "../../components/global/FormField";
import { useSession } from "../../context/AppContext";
import useForm from "../../hooks/useForm";
import useLeaveOnceSignedIn from "../../hooks/useLeaveOnceSignedIn";

const SignUpScreen = ({ navigation, route }) => {
	const { t } = useTranslation("account");
	const signUp = useSession((session) => session.signUp);
	useLeaveOnceSignedIn();
	const form = useForm({
		initialValues: { displayName: "", email: route.params?.email ?? "", password: "" },
		validationSchema: signUpSchema,
		onSubmit: (values) => signUp(signUpSchema.cast(values)),
	});

	return (
		<AuthForm
			form={form}
			title={t("signUp.title")}
			icon={UserRoundPlus}
			intro={t("signUp.intro")}
			submit={{ label: t("signUp.submit") }}
		>
			<FormField name="displayName" label={t("name")} autoComplete="name" autoCapitalize="words" />
			<EmailField />
			<PasswordField isNew />
			{form.status?.reason === "email-taken" && (
				<AppButton
					variant="tonal"
					label={t("recover.title")}
					onPress={() => navigation.navigate("Recover", { email: form.values.email })}
				/>
			)}
			<AppButton
				variant="text"
				compact
				label={t("signUp.privacy")}
				onPress={() => navigation.navigate("Privacy")}
			/>
		</AuthForm>
	);
};

export default SignUpScreen;
