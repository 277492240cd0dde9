import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { signInSchema } from "../../../functions/domain/accountSchemas.js";
import AuthForm from "../../components/auth/AuthForm";
import EmailField from "../../components/auth/EmailField";
import PasswordField from "../../components/auth/PasswordField";
import AppButton from "../../components/global/AppButton";
import Section from "../../components/global/Section";
import { useSession } from "../../context/AppContext";
import useForm from "../../hooks/useForm";
import useLeaveOnceSignedIn from "../../hooks/useLeaveOnceSignedIn";
import { space } from "../../utils/styles/theme";

const SignInScreen = ({ navigation }) => {
	const { t } = useTranslation("account");
	const signIn = useSession((session) => session.signIn);
	useLeaveOnceSignedIn();
	const form = useForm({
		initialValues: { email: "", password: "" },
		validationSchema: signInSchema,
		onSubmit: (values) => signIn(signInSchema.cast(values)),
	});
	const open = (name) => () => navigation.navigate(name, { email: form.values.email });

	return (
		<AuthForm
			form={form}
			title={t("signIn")}
			icon={CalendarHeart}
			intro={t("whySignIn")}
			submit={{ label: t("signIn") }}
		>
			<EmailField />
			<PasswordField />
			<AppButton
				variant="text"
				compact
				label={t("recover.open")}
				onPress={open("Recover")}
				style={styles.forgot}
			/>
			<Section title={t("signUp.question")}>
				<AppButton variant="tonal" label={t("signUp.title")} onPress={open("SignUp")} />
			</Section>
		</AuthForm>
	);
};

const styles = StyleSheet.create({
	forgot: { alignSelf: "flex-start", marginTop: -space.m },
});

export default SignInScreen;
