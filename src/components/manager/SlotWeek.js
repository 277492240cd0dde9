import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useFormat from "../../hooks/useFormat";
import { capitalised, dotted, WEEK } from "../../utils/formats";
import { isOutsideHours } from "../../utils/slotPlan";
import { colors, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import IconText from "../global/IconText";
import Touchable from "../global/Touchable";

/** The week as tabs, all in view. Each counts its slots, and flags any outside opening hours. */
const SlotWeek = ({ hours, slots, value, onChange }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();

	const tabOf = (weekday) => {
		const ofDay = slots.filter((slot) => slot.weekday === weekday);
		const outside = ofDay.filter((slot) => isOutsideHours(hours, slot)).length;
		const chosen = weekday === value;
		return (
			<Touchable
				key={weekday}
				role="tab"
				aria-selected={chosen}
				aria-label={dotted(
					capitalised(format.weekday(weekday)),
					t("slots.preview", { count: ofDay.length }),
					outside > 0 && t("attention.outsideHours", { count: outside }),
				)}
				onPress={() => onChange(weekday)}
				style={[styles.day, chosen && styles.chosen]}
			>
				<AppText
					variant="strong"
					color={chosen ? colors.primary : colors.muted}
					numberOfLines={1}
					maxFontSizeMultiplier={1.2}
				>
					{capitalised(format.weekday(weekday, "weekdayShort"))}
				</AppText>
				<IconText
					icon={outside > 0 ? TriangleAlert : ofDay.length > 0 && Clock}
					iconSize={12}
					color={outside > 0 ? colors.accentText : colors.muted}
					text={outside || ofDay.length || "–"}
				/>
			</Touchable>
		);
	};

	return (
		<View role="tablist" style={styles.week}>
			{WEEK.map(tabOf)}
		</View>
	);
};

const styles = StyleSheet.create({
	week: { flexDirection: "row", paddingHorizontal: 6 },
	day: {
		flex: 1,
		alignItems: "center",
		paddingVertical: space.xs,
		borderBottomWidth: 3,
		borderBottomColor: colors.clear,
	},
	chosen: { borderBottomColor: colors.primary },
});

export default SlotWeek;
