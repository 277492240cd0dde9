import { useTranslation } from "react-i18next";
import { canMove } from "../../../functions/domain/bookingStatus.js";
import useNow from "../../hooks/useNow";
import Notice from "../global/Notice";

/** Warns, before it is requested, of a time too close to be cancelled. */
const LateBookingNotice = ({ offer }) => {
	const { t } = useTranslation("booking");
	const now = useNow();
	if (
		!offer ||
		canMove({ status: "pending", slotTime: Date.parse(offer.slotTime) }, "guest", "cancelled", now)
	)
		return null;
	return <Notice tone="warning" message={t("lateWarning")} />;
};

export default LateBookingNotice;
