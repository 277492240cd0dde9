import { useTranslation } from "react-i18next";
import { View } from "react-native";
import layout from "../../utils/styles/layout";
import Chip from "./Chip";
import { CODE_ICONS } from "./codeIcons";

/** Chips for codes of one `kind`: "allergens", "collections", "cuisines" or "moods". */
const ChipGroup = ({ kind, codes, selected, onPress, label, chipStyle }) => {
	const { t } = useTranslation();
	return (
		<View role="group" aria-label={label} style={layout.wrap}>
			{codes.map((code) => (
				<Chip
					key={code}
					label={t(`${kind}.${code}`)}
					icon={CODE_ICONS[kind]?.[code]}
					selected={selected?.includes(code)}
					onPress={() => onPress(code)}
					style={chipStyle}
				/>
			))}
		</View>
	);
};

export default ChipGroup;
