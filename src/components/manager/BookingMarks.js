import Info from "lucide-react-native/icons/info";
import PhoneIncoming from "lucide-react-native/icons/phone-incoming";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isLive } from "../../../functions/domain/bookingStatus.js";
import { whyShut } from "../../utils/serviceDay";
import layout from "../../utils/styles/layout";
import Pill from "../global/Pill";

/** What a booking's status does not tell. Given the `restaurant`, also that it is shut by now. */
const BookingMarks = ({ restaurant, booking }) => {
	const { t } = useTranslation("manage");
	const { status, changedBy, byPhone, rebookedAt } = booking;
	const shut = restaurant && isLive(booking) && whyShut(restaurant, booking);
	const marks = [
		shut && { icon: TriangleAlert, tone: "alert", label: t(`conflicts.${shut}`) },
		isLive(booking) && rebookedAt && { icon: RefreshCw, tone: "info", label: t("marks.changed") },
		byPhone && { icon: PhoneIncoming, label: t("marks.byPhone") },
		status === "declined" && changedBy === "server" && { label: t("marks.unanswered") },
		status === "cancelled" &&
			["guest", "deletion"].includes(changedBy) && { label: t("marks.guestCancelled") },
	].filter(Boolean);

	if (marks.length === 0) return null;
	return (
		<View style={layout.tightWrap}>
			{marks.map((mark) => (
				<Pill key={mark.label} icon={Info} tone="neutral" {...mark} />
			))}
		</View>
	);
};

export default BookingMarks;
