import Plus from "lucide-react-native/icons/plus";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ALLERGENS } from "../../../functions/domain/codes.js";
import { toggled } from "../../utils/lists";
import AppButton from "../global/AppButton";
import Card from "../global/Card";
import CheckRow from "../global/CheckRow";
import ChipGroup from "../global/ChipGroup";
import Section from "../global/Section";

/** It takes its values as props, so that typing elsewhere in the form does not redraw 28 chips. */
const DishAllergenFields = ({ allergens, traces, noListedAllergens, onChange }) => {
	const { t } = useTranslation("menuEditor");
	const [tracesOpen, setTracesOpen] = useState(false);
	if (traces.length > 0 && !tracesOpen) setTracesOpen(true);

	// A trace outlasts a tick and untick of the same allergen, so a slip of the thumb loses nothing.
	const toggleAllergen = (code) =>
		onChange({ allergens: toggled(allergens, code), noListedAllergens: false });

	const hasAllergens = allergens.length > 0;
	return (
		<>
			<Section title={t("allergensTitle")} hint={t("form.allergensHint")}>
				<ChipGroup
					kind="allergens"
					label={t("form.contains")}
					codes={ALLERGENS}
					selected={allergens}
					onPress={toggleAllergen}
				/>
				<Card flush>
					<CheckRow
						title={t("noListedAllergens")}
						subtitle={hasAllergens ? t("form.noneBlocked") : t("form.noneHint")}
						checked={noListedAllergens}
						disabled={hasAllergens}
						onPress={() => onChange({ noListedAllergens: !noListedAllergens })}
					/>
				</Card>
			</Section>
			<Section title={t("form.traces")} hint={t("form.tracesHint")}>
				{tracesOpen ? (
					<ChipGroup
						kind="allergens"
						label={t("form.traces")}
						codes={ALLERGENS.filter((code) => !allergens.includes(code))}
						selected={traces}
						onPress={(code) => onChange({ traces: toggled(traces, code) })}
					/>
				) : (
					<AppButton
						variant="tonal"
						compact
						icon={Plus}
						label={t("form.addTraces")}
						onPress={() => setTracesOpen(true)}
					/>
				)}
			</Section>
		</>
	);
};

export default memo(DishAllergenFields);
