import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import useMyBookings, { usePastBookings } from "../../hooks/useMyBookings";
import useNow from "../../hooks/useNow";
import { upcomingAndPast } from "../../utils/myBookings";
import CardList from "../global/CardList";
import ConnectionBanner from "../global/ConnectionBanner";
import EmptyState from "../global/EmptyState";
import Loadable from "../global/Loadable";
import Skeleton from "../global/Skeleton";
import BookingCard from "./BookingCard";
import EarlierBookings from "./EarlierBookings";
import FindRestaurantButton from "./FindRestaurantButton";

/** The signed-in guest's bookings: all the upcoming ones, and the past ones a page at a time. */
const BookingList = () => {
	const { t } = useTranslation("booking");
	const now = useNow();
	const source = useMyBookings();
	const past = usePastBookings();

	const sectionsOf = (followed) =>
		Object.entries(upcomingAndPast([...past.bookings, ...followed], now))
			.map(([key, data]) => ({ key, title: t(`mine.${key}`), data }))
			.filter(({ data }) => data.length > 0);

	const none = (
		<EmptyState icon={CalendarCheck} title={t("mine.empty")} message={t("mine.hint")}>
			<FindRestaurantButton />
		</EmptyState>
	);

	return (
		<>
			<ConnectionBanner savedAt={source.savedAt ?? past.page.savedAt} />
			<Loadable source={source} skeleton={<Skeleton shape="photoRows" padded />}>
				{(followed) => (
					<CardList
						sections={sectionsOf(followed)}
						renderItem={({ item }) => <BookingCard booking={item} />}
						ListEmptyComponent={past.page.data ? none : null}
						ListFooterComponent={<EarlierBookings page={past.page} onMore={past.more} />}
					/>
				)}
			</Loadable>
		</>
	);
};

export default BookingList;
