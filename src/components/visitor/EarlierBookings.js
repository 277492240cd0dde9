import { useTranslation } from "react-i18next";
import { useOnline } from "../../context/AppContext";
import AppButton from "../global/AppButton";
import Notice from "../global/Notice";
import Skeleton from "../global/Skeleton";

/** The end of My bookings: the way to the next `page` of past ones, or why it has not come. */
const EarlierBookings = ({ page, onMore }) => {
	const { t } = useTranslation("booking");
	const online = useOnline();
	if (onMore) return <AppButton variant="tonal" label={t("mine.more")} onPress={onMore} />;
	if (page.data) return null;
	if (!page.error) return <Skeleton shape="photoRows" count={1} />;
	return (
		<Notice
			tone="neutral"
			message={online ? t("mine.pastFailed") : t("mine.pastOffline")}
			action={online && { label: t("retry"), onPress: page.retry }}
		/>
	);
};

export default EarlierBookings;
