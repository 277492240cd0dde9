import Funnel from "lucide-react-native/icons/funnel";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { countWithout } from "../../../functions/domain/allergens.js";
import { useAllergens } from "../../context/AppContext";
import { CODE_ICONS } from "../global/codeIcons";
import Pill from "../global/Pill";

/** How much of a menu, given as its dishes' allergen masks, the visitor's allergens leave. */
const OrderablePill = ({ masks, large }) => {
	const { t } = useTranslation("guide");
	const chosen = useAllergens((state) => state.chosen);
	if (chosen.length === 0 || masks.length === 0) return null;

	const figures = { count: masks.length, left: countWithout(masks, chosen) };
	const only = chosen.length === 1 && chosen[0];
	const label = only
		? t("dishesWithout", { ...figures, allergen: t(`afterWithout.${only}`) })
		: t("dishesWithoutMine", figures);
	return (
		<Pill
			icon={CODE_ICONS.allergens[only] ?? Funnel}
			label={label}
			large={large}
			style={styles.pill}
		/>
	);
};

const styles = StyleSheet.create({
	pill: { alignSelf: "flex-start" },
});

export default OrderablePill;
