import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { CUISINES, PRICE_LEVELS } from "../../../functions/domain/codes.js";
import { priceSigns } from "../../utils/formats";
import { toggled } from "../../utils/lists";
import ChipGroup from "./ChipGroup";
import FieldError from "./FieldError";
import Section from "./Section";
import Segmented from "./Segmented";

/** A restaurant form's `priceLevel` and `cuisines`. */
const PriceAndCuisineFields = () => {
	const { t } = useTranslation("manage");
	const { values, errors, submitCount, setFieldValue } = useFormikContext();
	return (
		<>
			<Section title={t("profile.priceLevel")}>
				<Segmented
					even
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
				{submitCount > 0 && <FieldError error={errors.cuisines} />}
			</Section>
		</>
	);
};

export default PriceAndCuisineFields;
