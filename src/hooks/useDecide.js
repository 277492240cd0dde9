import { useTranslation } from "react-i18next";
import { useServices, useToast } from "../context/AppContext";
import { decisionOn } from "../utils/inbox";

/** `decide(booking, status, reason)` moves a booking as its manager, and says that it did. */
const useDecide = () => {
	const { t } = useTranslation("manage");
	const { manage } = useServices();
	const toast = useToast();
	return async (booking, status, reason) => {
		await manage.setBookingStatus(decisionOn(booking, status, reason));
		toast(t(`decided.${status}`, { name: booking.guestName }));
	};
};

export default useDecide;
