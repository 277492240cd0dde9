import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PORTIONS, PRICE_UNITS } from "../../../functions/domain/codes.js";
import { LIMITS } from "../../../functions/domain/limits.js";
import { capitalised } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import Chip from "../global/Chip";
import ChipGroup from "../global/ChipGroup";
import FormField from "../global/FormField";
import Section from "../global/Section";
import Stepper from "../global/Stepper";

const DishPriceFields = () => {
	const { t } = useTranslation("menuEditor");
	const { values, setFieldValue } = useFormikContext();
	const { priceUnit, minPersons, portion } = values;

	const togglePortion = (kind) =>
		setFieldValue(
			"portion",
			kind === portion?.kind ? null : { kind, priceCents: portion?.priceCents ?? "" },
		);

	return (
		<>
			<Section title={t("fields.price")}>
				<FormField name="priceCents" label={t("form.price")} inputMode="decimal" />
				<View role="radiogroup" aria-label={t("form.priceUnit")} style={layout.wrap}>
					{PRICE_UNITS.map((unit) => (
						<Chip
							key={unit}
							role="radio"
							label={capitalised(t(`priceUnits.${unit}`))}
							selected={unit === priceUnit}
							style={styles.unit}
							onPress={() => setFieldValue("priceUnit", unit)}
						/>
					))}
				</View>
				{priceUnit === "person" && (
					<Section
						variant="label"
						title={t("form.minPersons")}
						aside={
							<Stepper
								label={t("form.minPersons")}
								value={minPersons ?? 1}
								min={1}
								max={LIMITS.partySize}
								onChange={(count) => setFieldValue("minPersons", count > 1 ? count : null)}
							/>
						}
					/>
				)}
			</Section>
			<Section title={t("fields.portion")} hint={t("form.portionHint")}>
				<ChipGroup
					kind="portions"
					label={t("fields.portion")}
					codes={PORTIONS}
					selected={[portion?.kind]}
					onPress={togglePortion}
				/>
				{portion && (
					<FormField name="portion.priceCents" label={t("form.portionPrice")} inputMode="decimal" />
				)}
			</Section>
		</>
	);
};

const styles = StyleSheet.create({
	unit: { flexGrow: 1, minWidth: "46%" },
});

export default DishPriceFields;
