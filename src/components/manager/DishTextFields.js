import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import FormField from "../global/FormField";
import Section from "../global/Section";

/** With `namesFollow`, the Spanish name repeats the original until it is given its own wording. */
const DishTextFields = ({ namesFollow }) => {
	const { t } = useTranslation("menuEditor");
	const { setValues } = useFormikContext();

	const rename = (originalName) =>
		setValues((values) => ({
			...values,
			originalName,
			name: namesFollow && values.name === values.originalName ? originalName : values.name,
		}));

	return (
		<Section title={t("form.texts")}>
			<FormField
				name="originalName"
				label={t("fields.originalName")}
				hint={t("form.originalHint")}
				autoCorrect={false}
				onChangeText={rename}
			/>
			<FormField name="name" label={t("fields.name")} selectTextOnFocus={namesFollow} />
			<FormField name="description" label={t("fields.description")} multiline numberOfLines={4} />
		</Section>
	);
};

export default DishTextFields;
