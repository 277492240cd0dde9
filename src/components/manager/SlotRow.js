import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { colors, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import IconButton from "../global/IconButton";
import IconText from "../global/IconText";

const SlotRow = ({ slot: { time, covers }, isOutside, onEdit, onRemove }) => {
	const { t } = useTranslation("manage");
	const { isLarge } = useTextScale();
	return (
		<View style={styles.row}>
			<View style={[layout.fill, !isLarge && layout.row]}>
				<AppText
					variant="heading"
					color={isOutside ? colors.accentText : colors.primary}
					style={styles.time}
				>
					{time}
				</AppText>
				<View style={layout.shrink}>
					<AppText>{t("covers.count", { count: covers })}</AppText>
					{isOutside && (
						<IconText
							icon={TriangleAlert}
							color={colors.accentText}
							text={t("conflicts.outsideHours")}
						/>
					)}
				</View>
			</View>
			<IconButton
				icon={Pencil}
				color={colors.muted}
				label={t("slots.edit", { time })}
				onPress={onEdit}
			/>
			<IconButton
				icon={Trash}
				color={colors.muted}
				label={t("slots.remove", { time })}
				onPress={onRemove}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", padding: space.xs, paddingLeft: 14 },
	time: { minWidth: 52 },
});

export default SlotRow;
