import { useTranslation } from "react-i18next";
import WaitingScreen from "../../components/global/WaitingScreen";
import ChangeBookingForm from "../../components/visitor/ChangeBookingForm";
import { useMyBooking } from "../../hooks/useMyBookings";

const ChangeBookingScreen = ({ route }) => {
	const { t } = useTranslation("booking");
	const source = useMyBooking(route.params.bookingId);
	if (!source.data)
		return (
			<WaitingScreen
				skeleton="form"
				title={t("change.title")}
				source={source}
				missing={t("reasons.booking-not-found")}
			/>
		);
	return <ChangeBookingForm booking={source.data} />;
};

export default ChangeBookingScreen;
