import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { nextShift, runningShift, serviceMoments } from "../../../functions/domain/hours.js";
import { addDays, madridDate, weekdayOf } from "../../../functions/domain/time.js";
import useFormat from "../../hooks/useFormat";
import useNow from "../../hooks/useNow";
import { capitalised, dotted, WEEK } from "../../utils/formats";
import { shiftsText } from "../../utils/shiftsText";
import { colors, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Icon from "../global/Icon";
import ListRow from "../global/ListRow";
import Notice from "../global/Notice";
import { isAwayOn } from "../global/TimeZonePill";

/** Whether the restaurant is open or when it opens, unfolding into its week. */
const OpeningHours = ({ restaurant }) => {
	const { t } = useTranslation("guide");
	const format = useFormat();
	const now = useNow();
	const [unfolded, setUnfolded] = useState(false);

	const today = madridDate(now);
	const running = runningShift(restaurant, serviceMoments(now));
	const shift = running ?? nextShift(restaurant, now);
	if (!shift) return <ListRow icon={Clock} title={t("hours.unknown")} />;

	const headline = () => {
		if (running) return t("hours.openUntil", { time: shift.close });
		if (shift.date === today) return t("hours.opensToday", { time: shift.open });
		if (shift.date === addDays(today, 1)) return t("hours.opensTomorrow", { time: shift.open });
		return t("hours.opensOn", { date: format.date(shift.date), time: shift.open });
	};

	return (
		<View>
			<ListRow
				icon={Clock}
				title={headline()}
				subtitle={dotted(
					shiftsText(restaurant.hours, shift.weekday),
					isAwayOn(today) && t("barcelonaTime"),
				)}
				aria-expanded={unfolded}
				trailing={<Icon of={unfolded ? ChevronUp : ChevronDown} color={colors.text} />}
				onPress={() => setUnfolded(!unfolded)}
			/>
			{unfolded && (
				<View style={styles.week}>
					{WEEK.map((weekday) => {
						const variant = weekday === weekdayOf(today) ? "strong" : "body";
						return (
							<View key={weekday} style={styles.day}>
								<AppText variant={variant}>{capitalised(format.weekday(weekday))}</AppText>
								<AppText variant={variant} style={styles.times}>
									{shiftsText(restaurant.hours, weekday, "\n") || t("hours.closed")}
								</AppText>
							</View>
						);
					})}
					{restaurant.closures
						.filter(({ to }) => to >= today)
						.map(({ from, to }) => (
							<Notice
								key={from + to}
								tone="warning"
								message={
									from === to
										? t("hours.closedOn", { date: format.date(from) })
										: t("hours.closedFromTo", { from: format.date(from), to: format.date(to) })
								}
							/>
						))}
				</View>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	week: { paddingHorizontal: 14, paddingBottom: space.m, gap: 6 },
	day: { flexDirection: "row", flexWrap: "wrap", columnGap: space.s },
	times: { flexGrow: 1, textAlign: "right" },
});

export default OpeningHours;
