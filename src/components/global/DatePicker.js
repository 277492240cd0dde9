import Calendar from "lucide-react-native/icons/calendar";
import { memo, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { lastBookableDate } from "../../../functions/domain/availability.js";
import { LIMITS } from "../../../functions/domain/limits.js";
import { addDays, madridDate } from "../../../functions/domain/time.js";
import useFormat from "../../hooks/useFormat";
import useNow from "../../hooks/useNow";
import useServiceDate from "../../hooks/useServiceDate";
import useTextScale from "../../hooks/useTextScale";
import { capitalised } from "../../utils/formats";
import { range } from "../../utils/lists";
import { textGrowth } from "../../utils/styles/theme";
import CalendarModal from "./CalendarModal";
import ChoiceTile from "./ChoiceTile";
import Section from "./Section";

const STEP = 63;
const GAP = 6;
const DAYS_BEFORE_CHOSEN = 2;

/** The days that can be booked, as a strip and as a calendar. */
const DatePicker = ({ restaurant, value, onChange }) => {
	const { t } = useTranslation("booking");
	const format = useFormat();
	const now = useNow();
	const first = useServiceDate(restaurant);
	const [today, last] = [madridDate(now), lastBookableDate(now)];
	const dates = useMemo(
		() =>
			range(LIMITS.daysAhead + 2)
				.map((days) => addDays(first, days))
				.filter((date) => date <= last),
		[first, last],
	);
	const [calendarOpen, setCalendarOpen] = useState(false);

	const step = Math.round(STEP * Math.min(useTextScale().scale, textGrowth.pinned));
	const strip = useRef(null);
	const leftmost = Math.max(0, dates.indexOf(value) - DAYS_BEFORE_CHOSEN);
	const [initialIndex] = useState(leftmost);
	useEffect(() => {
		strip.current?.scrollToOffset({ offset: step * leftmost });
	}, [step, leftmost]);

	return (
		<Section
			title={t("date")}
			action={{
				icon: Calendar,
				label: capitalised(format.date(value, "month")),
				"aria-label": t("openCalendar"),
				onPress: () => setCalendarOpen(true),
			}}
		>
			<FlatList
				ref={strip}
				role="radiogroup"
				aria-label={t("date")}
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				data={dates}
				extraData={value}
				keyExtractor={(date) => date}
				getItemLayout={(_dates, index) => ({ index, length: step, offset: step * index })}
				initialScrollIndex={initialIndex}
				windowSize={5}
				renderItem={({ item: date }) => (
					<ChoiceTile
						caption={
							date === today ? t("todayShort") : capitalised(format.date(date, "weekdayShort"))
						}
						label={Number(date.slice(8))}
						aria-label={format.date(date, "long")}
						chosen={date === value}
						onPress={() => onChange(date)}
						style={[styles.day, { width: step - GAP }]}
					/>
				)}
			/>
			{calendarOpen && (
				<CalendarModal
					title={t("date")}
					value={value}
					min={first}
					max={last}
					onPick={onChange}
					onClose={() => setCalendarOpen(false)}
				/>
			)}
		</Section>
	);
};

const styles = StyleSheet.create({
	day: { marginRight: GAP },
});

export default memo(DatePicker);
