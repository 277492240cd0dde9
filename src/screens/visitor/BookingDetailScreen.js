import BookOpen from "lucide-react-native/icons/book-open";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import HandPlatter from "lucide-react-native/icons/hand-platter";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { isUpcoming } from "../../../functions/domain/bookingStatus.js";
import AppButton from "../../components/global/AppButton";
import ListRow from "../../components/global/ListRow";
import MidnightNotice from "../../components/global/MidnightNotice";
import Notice from "../../components/global/Notice";
import Photo from "../../components/global/Photo";
import RowGroup from "../../components/global/RowGroup";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import { isAwayOn } from "../../components/global/TimeZonePill";
import WaitingScreen from "../../components/global/WaitingScreen";
import BookButton from "../../components/visitor/BookButton";
import BookingActions from "../../components/visitor/BookingActions";
import BookingOutcome from "../../components/visitor/BookingOutcome";
import ContactCard from "../../components/visitor/ContactCard";
import FindRestaurantButton from "../../components/visitor/FindRestaurantButton";
import useFormat from "../../hooks/useFormat";
import { useCard } from "../../hooks/useGuide";
import { useMyBooking } from "../../hooks/useMyBookings";
import useNow from "../../hooks/useNow";
import useRestaurant from "../../hooks/useRestaurant";
import { capitalised, dotted } from "../../utils/formats";
import { isFromEarlierYear } from "../../utils/myBookings";

/** One booking, live. Straight after it was `sent`, this is its confirmation. */
const BookingDetailScreen = ({ navigation, route }) => {
	const { t } = useTranslation("booking");
	const format = useFormat();
	const now = useNow();
	const source = useMyBooking(route.params.bookingId);
	const booking = source.data;
	const restaurantId = booking?.restaurantId;
	const card = useCard(restaurantId);
	const restaurant = useRestaurant(restaurantId).data;
	const seeMine = (
		<AppButton
			label={t("seeMine")}
			onPress={() => navigation.popTo("Tabs", { screen: "BookingsTab" })}
		/>
	);
	if (!booking)
		return (
			<WaitingScreen
				title={t("detailTitle")}
				source={source}
				footer={booking === null && seeMine}
				missing={t("reasons.booking-not-found")}
			>
				{route.params.sent && booking === undefined && (
					<BookingOutcome booking={{ status: "pending" }} />
				)}
			</WaitingScreen>
		);

	const name = card?.name ?? booking.restaurantName ?? t("guide:restaurant");
	const upcoming = isUpcoming(booking, now);
	const day = format.date(booking.date, isFromEarlierYear(booking, now) ? "dated" : "long");
	const open = (screen) => () => navigation.navigate(screen, { restaurantId });
	const bookAnother = card ? (
		<BookButton restaurantId={restaurantId} label={t("bookAgain")} />
	) : (
		<FindRestaurantButton />
	);

	return (
		<Screen
			savedAt={source.savedAt}
			header={<ScreenHeader title={t("detailTitle")} />}
			footer={upcoming ? route.params.sent && seeMine : bookAnother}
		>
			<BookingOutcome booking={booking} />
			{Boolean(booking.managerNote) && (
				<Notice
					icon={MessageSquareText}
					title={t("restaurantSays")}
					message={booking.managerNote}
				/>
			)}
			<RowGroup>
				<ListRow
					leading={<Photo url={card?.photoUrl} size={40} />}
					title={name}
					subtitle={restaurant === null && t("reasons.restaurant-not-found")}
					onPress={card && open("Restaurant")}
				/>
				<ListRow
					icon={CalendarCheck}
					title={dotted(capitalised(day), booking.time)}
					subtitle={dotted(
						t("guests", { count: booking.partySize }),
						isAwayOn(booking.date) && t("barcelonaTime"),
					)}
				/>
				<ListRow
					icon={UserRound}
					title={booking.guestName}
					subtitle={format.phone(booking.guestPhone)}
				/>
				{Boolean(booking.note) && (
					<ListRow icon={MessageSquareText} title={t("yourNote")} subtitle={booking.note} />
				)}
				{booking.allergens.length > 0 && (
					<ListRow
						icon={TriangleAlert}
						tone="warning"
						title={t("sharedAllergens")}
						subtitle={format.allergens(booking.allergens)}
					/>
				)}
			</RowGroup>
			<MidnightNotice {...booking} />
			{upcoming && <BookingActions booking={booking} name={name} address={restaurant?.address} />}
			{upcoming && restaurant && (
				<ContactCard restaurant={restaurant}>
					<ListRow icon={BookOpen} title={t("menu:title")} onPress={open("Menu")} />
					<ListRow icon={HandPlatter} title={t("menu:waiter.title")} onPress={open("Waiter")} />
				</ContactCard>
			)}
		</Screen>
	);
};

export default BookingDetailScreen;
