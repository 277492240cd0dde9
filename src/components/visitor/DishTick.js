import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import usePicked from "../../hooks/usePicked";
import layout from "../../utils/styles/layout";
import { colors, sizes } from "../../utils/styles/theme";
import Icon from "../global/Icon";
import Touchable from "../global/Touchable";

/** Ticks a dish for the waiter's card. */
const DishTick = ({ restaurantId, dish }) => {
	const { t } = useTranslation("menu");
	const { linesOf, setQuantity } = usePicked(restaurantId);
	const lines = linesOf(dish);
	const ticked = lines.some(({ quantity }) => quantity > 0);
	const toggle = () =>
		ticked ? lines.forEach((line) => setQuantity(line, 0)) : setQuantity(lines[0], 1);
	return (
		<Touchable
			role="checkbox"
			aria-checked={ticked}
			aria-label={t("waiter.tick", { name: dish.name })}
			onPress={toggle}
			style={styles.target}
		>
			<View style={[styles.mark, layout.floating, ticked && styles.ticked]}>
				<Icon
					of={ticked ? Check : Plus}
					size={17}
					strokeWidth={2.6}
					color={ticked ? colors.onPrimary : colors.primary}
				/>
			</View>
		</Touchable>
	);
};

const styles = StyleSheet.create({
	target: {
		width: sizes.target,
		height: sizes.target,
		alignItems: "center",
		justifyContent: "center",
	},
	mark: {
		width: 28,
		height: 28,
		borderRadius: sizes.round,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.card,
	},
	ticked: { backgroundColor: colors.primary },
});

export default DishTick;
