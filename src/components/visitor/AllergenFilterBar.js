import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import useFormat from "../../hooks/useFormat";
import layout from "../../utils/styles/layout";
import Chip from "../global/Chip";
import { CODE_ICONS } from "../global/codeIcons";
import Notice from "../global/Notice";
import AllergenModal from "./AllergenModal";
import HiddenDishesNotice from "./HiddenDishesNotice";

const COMMONEST = ["gluten", "milk", "nuts", "eggs", "crustaceans"];

/** The controls of a `useMenuFilter`, and what it hides. */
const AllergenFilterBar = ({ filter: { active, lifted, toggle, clear, restore }, hiddenCount }) => {
	const { t } = useTranslation("menu");
	const format = useFormat();
	const [choosing, setChoosing] = useState(false);
	// The visitor's own come first, but no chip moves from under a finger.
	const [leading, setLeading] = useState(active);

	const press = (code) => {
		toggle(code);
		if (code === "nuts" && !active.includes(code)) setChoosing(true);
	};

	const close = () => {
		setChoosing(false);
		setLeading([...active, ...lifted]);
	};

	return (
		<View style={layout.stack}>
			<View role="group" aria-label={t("filter.title")} style={layout.row}>
				<ScrollView
					key={leading.join()}
					horizontal
					showsHorizontalScrollIndicator={false}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={layout.row}
				>
					{[...new Set([...leading, ...COMMONEST, ...active])].map((code) => (
						<Chip
							key={code}
							icon={CODE_ICONS.allergens[code]}
							label={t(`allergens.${code}`)}
							selected={active.includes(code)}
							onPress={() => press(code)}
						/>
					))}
				</ScrollView>
				<Chip icon={SlidersHorizontal} label={t("filter.all")} onPress={() => setChoosing(true)} />
			</View>
			{active.length > 0 && (
				<HiddenDishesNotice
					count={hiddenCount}
					allergens={active}
					action={{ label: t("filter.clear"), onPress: clear }}
				/>
			)}
			{lifted.length > 0 && (
				<Notice
					tone="alert"
					title={t("filter.showing", { allergens: format.allergens(lifted) })}
					action={{ label: t("filter.restore"), onPress: restore }}
				/>
			)}
			{choosing && <AllergenModal selected={active} onToggle={toggle} onClose={close} />}
		</View>
	);
};

export default AllergenFilterBar;
