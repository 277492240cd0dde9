import { useTranslation } from "react-i18next";
import { useOnline } from "../../context/AppContext";
import useRetryAction from "../../hooks/useRetryAction";
import AppButton from "../global/AppButton";
import Notice from "../global/Notice";
import Skeleton from "../global/Skeleton";

/** The end of My bookings: the way to the next `page` of past ones, or why it has not come. */
const EarlierBookings = ({ page, onMore }) => {
	const { t } = useTranslation("booking");
	const online = useOnline();
	const retryAction = useRetryAction();
	if (onMore) return <AppButton variant="tonal" label={t("mine.more")} onPress={onMore} />;
	if (page.data) return null;
	if (!page.error) return <Skeleton shape="photoRows" count={1} />;
	return (
		<Notice
			tone="neutral"
			message={online ? t("mine.pastFailed") : t("mine.pastOffline")}
			action={online && retryAction(page)}
		/>
	);
};

export default EarlierBookings;
