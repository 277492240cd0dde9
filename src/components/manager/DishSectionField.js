import { useField } from "formik";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findById } from "../../../functions/domain/menu.js";
import { dotted } from "../../utils/formats";
import { colors } from "../../utils/styles/theme";
import Icon from "../global/Icon";
import PickerField from "../global/PickerField";
import Section from "../global/Section";
import SheetModal from "../global/SheetModal";
import SectionChoices from "./SectionChoices";
import SectionModal from "./SectionModal";

const DishSectionField = ({ menu: { restaurant, sections } }) => {
	const { t } = useTranslation("menuEditor");
	const [{ value }, { touched, error }, { setValue }] = useField("sectionId");
	const [sheet, setSheet] = useState(null);
	const close = () => setSheet(null);
	const pick = (sectionId) => {
		close();
		setValue(sectionId);
	};

	const title = findById(sections, value)?.title.es ?? t("section.choose");
	return (
		<Section
			title={t("fields.sectionId")}
			action={{ icon: Plus, label: t("section.new"), onPress: () => setSheet("new") }}
		>
			<PickerField
				error={touched && error}
				title={title}
				aria-label={dotted(t("fields.sectionId"), title)}
				trailing={<Icon of={ChevronDown} color={colors.muted} />}
				onPress={() => setSheet(sections.length > 0 ? "choose" : "new")}
			/>
			{sheet === "choose" && (
				<SheetModal title={t("section.choose")} onClose={close}>
					<SectionChoices sections={sections} value={value} onPick={pick} />
				</SheetModal>
			)}
			{sheet === "new" && (
				<SectionModal restaurantId={restaurant.id} onSaved={pick} onClose={close} />
			)}
		</Section>
	);
};

export default DishSectionField;
