import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { blockingGapsOf } from "../../utils/menuRows";
import layout from "../../utils/styles/layout";
import { space, tones } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Icon from "../global/Icon";

/** Why visitors cannot see a dish. It is quieter where all that is left is the editors' English. */
const DishGaps = ({ dish, isPublished, style }) => {
	const { t } = useTranslation("menuEditor");
	const gaps = blockingGapsOf(dish, isPublished);
	if (gaps.length === 0) return null;
	const { color, ground } = gaps.every((gap) => gap === "english") ? tones.neutral : tones.alert;
	return (
		<View style={[layout.row, styles.strip, { backgroundColor: ground }, style]}>
			<Icon of={EyeOff} size={18} color={color} />
			<View style={layout.fill}>
				<AppText variant="tag" color={color}>
					{isPublished ? t("gaps.hidden") : t("gaps.incomplete")}
				</AppText>
				<AppText variant="small" color={color}>
					{t("gaps.missing", { list: gaps.map((gap) => t(`gaps.${gap}`)).join(", ") })}
				</AppText>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	strip: { paddingHorizontal: space.m, paddingVertical: space.s },
});

export default DishGaps;
