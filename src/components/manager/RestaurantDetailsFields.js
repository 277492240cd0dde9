import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../functions/domain/limits.js";
import FormField from "../global/FormField";
import PhoneField from "../global/PhoneField";
import PriceAndCuisineFields from "../global/PriceAndCuisineFields";
import Section from "../global/Section";

const RestaurantDetailsFields = () => {
	const { t } = useTranslation("manage");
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
			<PriceAndCuisineFields />
		</>
	);
};

export default RestaurantDetailsFields;
