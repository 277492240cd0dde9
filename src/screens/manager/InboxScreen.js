import { useTranslation } from "react-i18next";
import { isDate } from "../../../functions/domain/time.js";
import BookingInbox from "../../components/manager/BookingInbox";
import InboxSkeleton from "../../components/manager/InboxSkeleton";
import ManagedRestaurant from "../../components/manager/ManagedRestaurant";
import { INBOX_TABS } from "../../utils/inbox";

const InboxScreen = ({ navigation, route }) => {
	const { t } = useTranslation("manage");
	const { restaurantId, bookingId, tab, date } = route.params;
	return (
		<ManagedRestaurant
			restaurantId={restaurantId}
			title={t("inbox.title")}
			skeleton={<InboxSkeleton />}
		>
			{(restaurant) => (
				<BookingInbox
					restaurant={restaurant}
					tab={Object.keys(INBOX_TABS).includes(tab) ? tab : "pending"}
					date={isDate(date) ? date : undefined}
					linkedId={bookingId}
					onChange={(view) => navigation.setParams({ ...view, bookingId: undefined })}
				/>
			)}
		</ManagedRestaurant>
	);
};

export default InboxScreen;
