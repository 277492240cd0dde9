import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { addDays, weekdayOf } from "../../../functions/domain/time.js";
import useFormat from "../../hooks/useFormat";
import { capitalised, WEEK } from "../../utils/formats";
import { chunks, range } from "../../utils/lists";
import layout from "../../utils/styles/layout";
import { colors, sizes } from "../../utils/styles/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Pinned from "./Pinned";
import SheetModal from "./SheetModal";
import Touchable from "./Touchable";

const firstOfMonth = (date) => `${date.slice(0, 8)}01`;

/** Picks a date from `min` to `max`. Dates are Barcelona's, whatever the phone's time zone. */
const CalendarModal = ({ title, value, min, max, onPick, onClose }) => {
	const { t } = useTranslation();
	const format = useFormat();
	const [month, setMonth] = useState(firstOfMonth(value || min));
	const next = firstOfMonth(addDays(month, 31));
	const blanks = WEEK.indexOf(weekdayOf(month));
	const days = range(6 * WEEK.length).map((cell) => addDays(month, cell - blanks));

	const pick = (date) => {
		onClose();
		onPick(date);
	};

	const cellOf = (date) =>
		firstOfMonth(date) === month ? (
			<Touchable
				key={date}
				role="radio"
				aria-label={format.date(date, "long")}
				aria-checked={date === value}
				disabled={date < min || date > max}
				onPress={() => pick(date)}
				style={[styles.cell, date === value && styles.chosen]}
			>
				<AppText variant="strong" color={date === value ? colors.onPrimary : colors.text}>
					{Number(date.slice(8))}
				</AppText>
			</Touchable>
		) : (
			<View key={date} style={styles.cell} />
		);

	return (
		<SheetModal title={title} onClose={onClose}>
			<Pinned>
				<View style={layout.row}>
					<IconButton
						icon={ChevronLeft}
						label={t("calendar.previous")}
						disabled={month <= min}
						onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
					/>
					<AppText variant="heading" aria-live="polite" center style={layout.fill}>
						{capitalised(format.date(month, "monthYear"))}
					</AppText>
					<IconButton
						icon={ChevronRight}
						label={t("calendar.next")}
						disabled={next > max}
						onPress={() => setMonth(next)}
					/>
				</View>
				<View role="radiogroup" aria-label={title}>
					<View aria-hidden style={styles.week}>
						{WEEK.map((weekday) => (
							<AppText key={weekday} variant="small" center style={layout.fill}>
								{capitalised(format.weekday(weekday, "weekdayShort"))}
							</AppText>
						))}
					</View>
					{chunks(days, WEEK.length).map((week) => (
						<View key={week[0]} style={styles.week}>
							{week.map(cellOf)}
						</View>
					))}
				</View>
			</Pinned>
		</SheetModal>
	);
};

const styles = StyleSheet.create({
	week: { flexDirection: "row" },
	cell: {
		flex: 1,
		minHeight: sizes.target,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: sizes.radius,
	},
	chosen: { backgroundColor: colors.primary },
});

export default CalendarModal;
