import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOnline } from "../../context/AppContext";
import layout from "../../utils/styles/layout";
import { colors, space, tones } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import IconButton from "../global/IconButton";

const MenuSectionHeading = ({ name, count, onEdit, onAddDish }) => {
	const { t } = useTranslation("menuEditor");
	const online = useOnline();
	return (
		<View style={[layout.row, styles.heading]}>
			<View style={layout.fill}>
				<AppText role="heading" variant="title">
					{name}
				</AppText>
				<AppText variant="small">{t("dishes", { count })}</AppText>
			</View>
			<IconButton
				icon={Pencil}
				label={t("section.editNamed", { name })}
				color={colors.muted}
				disabled={!online}
				onPress={onEdit}
			/>
			<IconButton
				icon={Plus}
				label={t("addDishTo", { name })}
				{...tones.info}
				onPress={onAddDish}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	heading: { paddingTop: space.s, gap: space.xs },
});

export default MenuSectionHeading;
