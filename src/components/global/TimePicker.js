import CalendarX from "lucide-react-native/icons/calendar-x";
import Coffee from "lucide-react-native/icons/coffee";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { closureOn, mealOf, shiftsOn } from "../../../functions/domain/hours.js";
import { minutesOf, weekdayOf } from "../../../functions/domain/time.js";
import { useOnline } from "../../context/AppContext";
import useErrorText from "../../hooks/useErrorText";
import useFormat from "../../hooks/useFormat";
import { groupsOf } from "../../utils/lists";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";
import AppButton from "./AppButton";
import IconText from "./IconText";
import { calendarDateOf } from "./MidnightNotice";
import Notice from "./Notice";
import Skeleton from "./Skeleton";
import TimeGrid from "./TimeGrid";

const MEAL_ICONS = { breakfast: Coffee, lunch: Sun, dinner: Moon };

const isClosedOn = (restaurant, date) =>
	closureOn(restaurant, date) || shiftsOn(restaurant.hours, weekdayOf(date)).length === 0;

/** The times of a `useAvailability`, by meal. A full or closed day offers the next ones with room. */
const TimePicker = ({
	availability: { times, error, refresh, nextDays },
	restaurant,
	table,
	onChange,
}) => {
	const { t } = useTranslation("booking");
	const format = useFormat();
	const errorText = useErrorText();
	const online = useOnline();

	if (!times && !online) return <Notice tone="neutral" message={t("timesNeedConnection")} />;
	if (!times && error)
		return (
			<Notice
				tone="alert"
				message={errorText(error)}
				action={{ label: t("retry"), onPress: refresh }}
			/>
		);
	if (!times) return <Skeleton shape="chips" count={12} />;

	if (times.length === 0) {
		const isClosed = restaurant && isClosedOn(restaurant, table.date);
		return (
			<>
				<Notice
					tone="neutral"
					icon={CalendarX}
					title={
						isClosed ? t("reasons.restaurant-closed") : t("noTimes", { count: table.partySize })
					}
					message={nextDays.length > 0 ? t("nextDays") : t("tryAnotherDay")}
				/>
				<View style={layout.wrap}>
					{nextDays.map(({ date, time }) => (
						<AppButton
							key={date}
							variant="tonal"
							compact
							label={format.date(date)}
							onPress={() => onChange({ date, time })}
							style={styles.day}
						/>
					))}
				</View>
			</>
		);
	}

	const mealAt = ({ time, slotTime }) =>
		calendarDateOf(slotTime) === table.date ? mealOf(minutesOf(time)) : "dinner";
	return groupsOf(times, mealAt).map(([meal, offers]) => (
		<View key={meal} style={layout.stack}>
			<IconText icon={MEAL_ICONS[meal]} variant="tag" text={t(`meals.${meal}`)} />
			<TimeGrid
				label={t(`meals.${meal}`)}
				times={offers.map(({ time }) => time)}
				value={table.time}
				onChange={(time) => onChange({ time })}
			/>
		</View>
	));
};

const styles = StyleSheet.create({
	day: { flexGrow: 1, paddingHorizontal: space.xs },
});

export default TimePicker;
