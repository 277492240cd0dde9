import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import Clock from "lucide-react-native/icons/clock";
import UserX from "lucide-react-native/icons/user-x";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import Pill from "./Pill";

export const STATUS_LOOKS = {
	pending: { icon: Clock, tone: "alert" },
	confirmed: { icon: Check, tone: "info" },
	declined: { icon: X, tone: "neutral" },
	cancelled: { icon: Ban, tone: "neutral" },
	completed: { icon: CheckCheck, tone: "neutral" },
	no_show: { icon: UserX, tone: "warning" },
};

const BookingStatusPill = ({ status, ...props }) => {
	const { t } = useTranslation();
	return <Pill label={t(`bookingStatus.${status}`)} {...STATUS_LOOKS[status]} {...props} />;
};

export default BookingStatusPill;
