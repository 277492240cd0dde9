import { useTranslation } from "react-i18next";
import { View } from "react-native";
import layout from "../../utils/styles/layout";
import { CODE_ICONS } from "./codeIcons";
import Pill from "./Pill";

/** Allergens, each with its icon and its label. With none, it says whether that was `declared`. */
const AllergenPills = ({ allergens, traces = [], declared = true, large }) => {
	const { t } = useTranslation();
	return (
		<View style={large ? layout.wrap : layout.tightWrap}>
			{allergens.map((code) => (
				<Pill
					key={code}
					tone="warning"
					large={large}
					icon={CODE_ICONS.allergens[code]}
					label={t(`allergens.${code}`)}
				/>
			))}
			{traces.map((code) => (
				<Pill
					key={code}
					tone="warning"
					large={large}
					icon={CODE_ICONS.allergens[code]}
					label={t("mayContain", { allergen: t(`allergensInText.${code}`) })}
				/>
			))}
			{!declared && <Pill tone="alert" large={large} label={t("allergensNotDeclared")} />}
			{declared && allergens.length + traces.length === 0 && (
				<Pill tone="neutral" large={large} label={t("noListedAllergens")} />
			)}
		</View>
	);
};

export default AllergenPills;
