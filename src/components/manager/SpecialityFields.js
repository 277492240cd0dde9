import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import layout from "../../utils/styles/layout";
import Card from "../global/Card";
import FormField from "../global/FormField";
import SwitchRow from "../global/SwitchRow";

const SpecialityFields = () => {
	const { t } = useTranslation("menuEditor");
	const { values, errors, setFieldValue } = useFormikContext();
	return (
		<View style={layout.stack}>
			<Card flush>
				<SwitchRow
					title={t("localSpeciality")}
					subtitle={t("form.specialityHint")}
					value={values.isLocalSpeciality}
					onChange={(isOn) => setFieldValue("isLocalSpeciality", isOn)}
				/>
			</Card>
			{(values.isLocalSpeciality || Boolean(errors.localNote)) && (
				<FormField name="localNote" label={t("form.localNote")} multiline numberOfLines={6} />
			)}
		</View>
	);
};

export default SpecialityFields;
