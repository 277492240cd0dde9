import { useNavigation } from "@react-navigation/native";
import ContactRound from "lucide-react-native/icons/contact-round";
import { useTranslation } from "react-i18next";
import { detailsSchema } from "../../../functions/domain/accountSchemas.js";
import { useServices, useToast } from "../../context/AppContext";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useForm from "../../hooks/useForm";
import FormField from "../global/FormField";
import PhoneField from "../global/PhoneField";
import AuthForm from "./AuthForm";

const DetailsForm = ({ profile }) => {
	const { t } = useTranslation("account");
	const navigation = useNavigation();
	const { account } = useServices();
	const toast = useToast();
	const form = useForm({
		initialValues: { displayName: profile.displayName, phone: profile.phone ?? "" },
		validationSchema: detailsSchema,
		onSubmit: async (values) => {
			const { displayName, phone } = detailsSchema.cast(values);
			await account.updateProfile(profile.id, { displayName, phone: phone || null });
			toast(t("saved"));
			if (navigation.isFocused()) navigation.goBack();
		},
	});
	useDiscardGuard(form.dirty && !form.isSubmitting);

	return (
		<AuthForm
			form={form}
			title={t("details.title")}
			icon={ContactRound}
			intro={t("details.intro")}
			submit={{ label: t("save") }}
		>
			<FormField name="displayName" label={t("name")} autoComplete="name" autoCapitalize="words" />
			<PhoneField name="phone" label={t("details.phone")} hint={t("details.optional")} />
		</AuthForm>
	);
};

export default DetailsForm;
