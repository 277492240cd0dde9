import { FormikProvider } from "formik";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { emailSchema } from "../../../functions/domain/accountSchemas.js";
import { useServices, useToast } from "../../context/AppContext";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useForm from "../../hooks/useForm";
import useSubmitKey from "../../hooks/useSubmitKey";
import Card from "../global/Card";
import FormField from "../global/FormField";
import FormSubmit from "../global/FormSubmit";
import Section from "../global/Section";

const AssignManagerForm = ({ restaurant }) => {
	const { t } = useTranslation("editorial");
	const { editorial } = useServices();
	const toast = useToast();
	const form = useForm({
		initialValues: { email: "" },
		validationSchema: emailSchema,
		onSubmit: async ({ email }, { resetForm }) => {
			await editorial.assignManager({ restaurantId: restaurant.id, email });
			toast(t("managers.assigned", { email: email.trim() }));
			resetForm();
		},
	});
	const submitKey = useSubmitKey(form);
	useDiscardGuard(form.dirty && !form.isSubmitting);

	return (
		<FormikProvider value={form}>
			<Card>
				<Section title={t("managers.add")} hint={t("managers.addHint")}>
					<FormField
						name="email"
						label={t("managers.email")}
						inputMode="email"
						autoCapitalize="none"
						autoComplete="off"
						autoCorrect={false}
						onChange={() => form.setStatus(undefined)}
						{...submitKey}
					/>
					<FormSubmit icon={UserPlus} label={t("managers.assign")} />
				</Section>
			</Card>
		</FormikProvider>
	);
};

export default AssignManagerForm;
