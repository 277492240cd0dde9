import Moon from "lucide-react-native/icons/moon";
import { useTranslation } from "react-i18next";
import { madridDate } from "../../../functions/domain/time.js";
import useFormat from "../../hooks/useFormat";
import Notice from "./Notice";

export const calendarDateOf = (slotTime) => madridDate(new Date(slotTime).getTime());

/** Points out a time that is offered under one day and happens on the next. */
const MidnightNotice = ({ date, time, slotTime }) => {
	const { t } = useTranslation();
	const format = useFormat();
	const happensOn = calendarDateOf(slotTime);
	return (
		happensOn !== date && (
			<Notice
				icon={Moon}
				message={t("afterMidnight", { time, date: format.date(happensOn, "long") })}
			/>
		)
	);
};

export default MidnightNotice;
