import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import { isUpcoming } from "../../../functions/domain/bookingStatus.js";
import CardList from "../../components/global/CardList";
import EmptyState from "../../components/global/EmptyState";
import Loadable from "../../components/global/Loadable";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import SignInPrompt from "../../components/global/SignInPrompt";
import BookingCard from "../../components/visitor/BookingCard";
import { useUserId } from "../../context/AppContext";
import useMyBookings from "../../hooks/useMyBookings";
import useNow from "../../hooks/useNow";

// A table that the restaurant turned down stays among the upcoming until its time, to be noticed.
const isAhead = (booking, now) =>
	isUpcoming(booking, now) || (booking.slotTime > now && booking.changedBy === "manager");

const MyBookingsScreen = ({ navigation }) => {
	const { t } = useTranslation("booking");
	const uid = useUserId();
	const now = useNow();
	const source = useMyBookings();

	const sectionsOf = (newestFirst) =>
		[
			{
				title: t("mine.upcoming"),
				data: newestFirst.filter((booking) => isAhead(booking, now)).reverse(),
			},
			{ title: t("mine.past"), data: newestFirst.filter((booking) => !isAhead(booking, now)) },
		].filter(({ data }) => data.length > 0);

	return (
		<Screen
			scroll={false}
			savedAt={source.savedAt}
			header={<ScreenHeader eyebrow={t("mine.eyebrow")} title={t("mine.title")} />}
		>
			{uid ? (
				<Loadable source={source}>
					{(bookings) => (
						<CardList
							sections={sectionsOf(bookings)}
							renderItem={({ item }) => <BookingCard booking={item} />}
							ListEmptyComponent={
								<EmptyState
									icon={CalendarCheck}
									title={t("mine.empty")}
									message={t("mine.hint")}
									action={{
										label: t("mine.find"),
										onPress: () => navigation.navigate("DiscoverTab"),
									}}
								/>
							}
						/>
					)}
				</Loadable>
			) : (
				<SignInPrompt icon={CalendarCheck} title={t("mine.signIn")} message={t("mine.hint")} />
			)}
		</Screen>
	);
};

export default MyBookingsScreen;
