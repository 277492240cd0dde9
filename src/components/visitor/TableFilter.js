import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { USUAL_DINNER } from "../../../functions/domain/hours.js";
import { LIMITS } from "../../../functions/domain/limits.js";
import { addDays, madridDate, madridTime, minutesOf } from "../../../functions/domain/time.js";
import { useFinder } from "../../context/AppContext";
import useNow from "../../hooks/useNow";
import layout from "../../utils/styles/layout";
import Card from "../global/Card";
import Chip from "../global/Chip";
import DatePicker from "../global/DatePicker";
import PartySizePicker from "../global/PartySizePicker";
import Section from "../global/Section";
import TimeGrid from "../global/TimeGrid";
import TimeZonePill from "../global/TimeZonePill";

const ROUGH_TIMES = [
	"10:00",
	"12:00",
	"13:00",
	"14:00",
	"15:00",
	"19:00",
	"20:00",
	"21:00",
	"22:00",
	"23:00",
];
const LEAD_MINUTES = LIMITS.leadHours * 60;

const tableTonight = (now) => {
	const time = ROUGH_TIMES.find(
		(each) => each >= USUAL_DINNER && minutesOf(each) - minutesOf(madridTime(now)) >= LEAD_MINUTES,
	);
	return { date: addDays(madridDate(now), time ? 0 : 1), time: time ?? USUAL_DINNER, partySize: 2 };
};

/** Narrows the Finder to what is open now, or asks for free tables on a day. */
const TableFilter = () => {
	const { t } = useTranslation("guide");
	const now = useNow();
	const { filters, filter, table, setTable } = useFinder();

	const choose = (openNow, wished) => {
		filter({ openNow });
		setTable(wished);
	};

	return (
		<Section title={t("finder.when")}>
			<View style={layout.wrap}>
				<Chip
					icon={Clock}
					label={t("finder.openNow")}
					selected={filters.openNow}
					onPress={() => choose(!filters.openNow, null)}
				/>
				<Chip
					icon={CalendarClock}
					label={t("finder.freeTable")}
					selected={table !== null}
					onPress={() => choose(false, table ? null : tableTonight(now))}
				/>
			</View>
			{table && (
				<Card>
					<DatePicker value={table.date} onChange={(date) => setTable({ ...table, date })} />
					<PartySizePicker
						value={table.partySize}
						onChange={(partySize) => setTable({ ...table, partySize })}
					/>
					<Section title={t("finder.around")} aside={<TimeZonePill date={table.date} />}>
						<TimeGrid
							label={t("finder.around")}
							times={ROUGH_TIMES}
							value={table.time}
							onChange={(time) => setTable({ ...table, time })}
						/>
					</Section>
				</Card>
			)}
		</Section>
	);
};

export default TableFilter;
