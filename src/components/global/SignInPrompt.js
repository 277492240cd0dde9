import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyState from "./EmptyState";

const SignInPrompt = (props) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<EmptyState
			action={{ label: t("signIn"), onPress: () => navigation.navigate("SignIn") }}
			{...props}
		/>
	);
};

export default SignInPrompt;
