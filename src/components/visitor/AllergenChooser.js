import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ALLERGENS } from "../../../functions/domain/codes.js";
import layout from "../../utils/styles/layout";
import ChipGroup from "../global/ChipGroup";
import { CODE_ICONS } from "../global/codeIcons";
import Notice from "../global/Notice";

/** The fourteen allergens to choose one's own from, with what "nuts" does not cover. */
const AllergenChooser = ({ selected, onToggle }) => {
	const { t } = useTranslation();
	const hasNuts = selected.includes("nuts");
	return (
		<View style={layout.wideStack}>
			<ChipGroup
				kind="allergens"
				label={t("allergensTitle")}
				codes={ALLERGENS}
				selected={selected}
				onPress={onToggle}
			/>
			{hasNuts && !selected.includes("peanuts") && (
				<Notice
					tone="warning"
					icon={CODE_ICONS.allergens.peanuts}
					message={t("nuts.peanuts")}
					action={{ label: t("nuts.addPeanuts"), onPress: () => onToggle("peanuts") }}
				/>
			)}
			{hasNuts && <Notice message={t("nuts.pineNuts")} />}
		</View>
	);
};

export default AllergenChooser;
