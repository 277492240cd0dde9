import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { CUISINES, PRICE_LEVELS } from "../../../functions/domain/codes.js";
import { LIMITS } from "../../../functions/domain/limits.js";
import { priceSigns } from "../../utils/formats";
import { toggled } from "../../utils/lists";
import ChipGroup from "../global/ChipGroup";
import FieldError from "../global/FieldError";
import FormField from "../global/FormField";
import PhoneField from "../global/PhoneField";
import Section from "../global/Section";
import Segmented from "../global/Segmented";

const RestaurantDetailsFields = () => {
	const { t } = useTranslation("manage");
	const { values, errors, setFieldValue } = useFormikContext();
	return (
		<>
			<Section title={t("profile.details")}>
				<FormField name="name" label={t("profile.name")} autoCapitalize="words" />
				<FormField name="address" label={t("profile.address")} autoCapitalize="words" />
				<PhoneField name="phone" label={t("profile.optionalPhone")} country="ES" />
				<FormField
					name="description"
					label={t("profile.description")}
					hint={t("profile.descriptionHint")}
					limit={LIMITS.textLength}
					multiline
					numberOfLines={6}
				/>
			</Section>
			<Section title={t("profile.priceLevel")}>
				<Segmented
					label={t("profile.priceLevel")}
					options={PRICE_LEVELS.map((value) => ({ value, label: priceSigns(value) }))}
					value={values.priceLevel}
					onChange={(level) => setFieldValue("priceLevel", level)}
				/>
			</Section>
			<Section title={t("profile.cuisines")}>
				<ChipGroup
					kind="cuisines"
					label={t("profile.cuisines")}
					codes={CUISINES}
					selected={values.cuisines}
					onPress={(code) => setFieldValue("cuisines", toggled(values.cuisines, code))}
				/>
				<FieldError error={errors.cuisines} />
			</Section>
		</>
	);
};

export default RestaurantDetailsFields;
