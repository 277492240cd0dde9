import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useUserId } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import { capitalised, WEEK } from "../../utils/formats";
import { shiftsText } from "../../utils/shiftsText";
import BookingsOutsideHours from "../editor/BookingsOutsideHours";
import ListRow from "../global/ListRow";
import RowGroup from "../global/RowGroup";
import Section from "../global/Section";
import AffectedBookings from "./AffectedBookings";
import ShiftsModal from "./ShiftsModal";

/** A week's `hours` and, once they are edited, the bookings that they leave outside. */
const HoursEditor = ({ restaurant, hours, onChange }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const seesBookings = restaurant.managerIds.includes(useUserId());
	const [editing, setEditing] = useState(null);
	const [wasEdited, setWasEdited] = useState(false);
	const planned = useMemo(() => ({ ...restaurant, hours }), [restaurant, hours]);

	const change = (week) => {
		setWasEdited(true);
		onChange(week);
	};

	return (
		<Section title={t("profile.hours")}>
			<RowGroup>
				{WEEK.map((weekday) => (
					<ListRow
						key={weekday}
						title={capitalised(format.weekday(weekday))}
						subtitle={shiftsText(hours, weekday) || t("hours.closed")}
						onPress={() => setEditing(weekday)}
					/>
				))}
			</RowGroup>
			{wasEdited &&
				(seesBookings ? (
					<AffectedBookings restaurant={restaurant} hours={hours} conflicts={["outsideHours"]} />
				) : (
					<BookingsOutsideHours restaurant={planned} />
				))}
			{editing !== null && (
				<ShiftsModal
					hours={hours}
					weekday={editing}
					onChange={change}
					onClose={() => setEditing(null)}
				/>
			)}
		</Section>
	);
};

export default HoursEditor;
