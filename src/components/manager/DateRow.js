import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import useFormat from "../../hooks/useFormat";
import { capitalised, dotted } from "../../utils/formats";
import CalendarModal from "../global/CalendarModal";
import ListRow from "../global/ListRow";

/** A date that a tap picks from the calendar. */
const DateRow = ({ title, value, ...calendar }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const [open, setOpen] = useState(false);
	return (
		<>
			<ListRow
				icon={Calendar}
				title={title}
				subtitle={
					value
						? dotted(capitalised(format.date(value, "weekday")), format.date(value, "dated"))
						: t("closures.choose")
				}
				onPress={() => setOpen(true)}
			/>
			{open && (
				<CalendarModal title={title} value={value} onClose={() => setOpen(false)} {...calendar} />
			)}
		</>
	);
};

export default DateRow;
