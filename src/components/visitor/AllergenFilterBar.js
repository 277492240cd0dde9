import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
import { sizes } from "../../utils/styles/theme";
import Chip from "../global/Chip";
import { CODE_ICONS } from "../global/codeIcons";
import Pinned from "../global/Pinned";
import AllergenModal from "./AllergenModal";

const COMMONEST = ["gluten", "milk", "nuts", "eggs", "crustaceans"];

/** The controls of a `useMenuFilter`. */
const AllergenFilterBar = ({ filter: { active, lifted, toggle } }) => {
	const { t } = useTranslation("menu");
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
		<>
			<Pinned>
				<View role="group" aria-label={t("filter.title")} style={layout.row}>
					<Chip
						icon={SlidersHorizontal}
						label={t("filter.all")}
						onPress={() => setChoosing(true)}
					/>
					<ScrollView
						key={leading.join()}
						horizontal
						showsHorizontalScrollIndicator={false}
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={[layout.row, styles.chips]}
						style={styles.strip}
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
				</View>
			</Pinned>
			{choosing && <AllergenModal selected={active} onToggle={toggle} onClose={close} />}
		</>
	);
};

const styles = StyleSheet.create({
	strip: { marginRight: -sizes.gutter },
	chips: { paddingRight: sizes.gutter },
});

export default AllergenFilterBar;
