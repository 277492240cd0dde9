import { useTranslation } from "react-i18next";
import { closureOn } from "../../../functions/domain/hours.js";
import useDayCovers from "../../hooks/useDayCovers";
import useFormat from "../../hooks/useFormat";
import { dotted } from "../../utils/formats";
import AppText from "../global/AppText";

/** "46 of 70 covers", counted over the whole day whatever the list beside it shows. */
const DayCovers = ({ restaurant, date }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const day = useDayCovers(restaurant, date).data;
	if (!day) return null;
	return (
		<AppText variant="small">
			{day.covers > 0
				? t("covers.ofDay", {
						count: day.covers,
						booked: format.number(day.booked),
						total: format.number(day.covers),
					})
				: dotted(
						closureOn(restaurant, date) && t("hours.closed"),
						t("guests", { count: day.booked }),
					)}
		</AppText>
	);
};

export default DayCovers;
