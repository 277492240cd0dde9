import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Clock from "lucide-react-native/icons/clock";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import useHasNoSlots from "../../hooks/useHasNoSlots";
import ListRow from "../global/ListRow";
import RowGroup from "../global/RowGroup";
import Section from "../global/Section";

/** What a restaurant lacks to take bookings. None of it stops publication. */
const BookingReadiness = ({ restaurant }) => {
	const { id: restaurantId, hours, managerIds } = restaurant;
	const { t } = useTranslation("editorial");
	const navigation = useNavigation();
	const hasNoSlots = useHasNoSlots(restaurant);
	const open = (screen) => () => navigation.navigate(screen, { restaurantId });

	const lacks = [
		managerIds.length === 0 && {
			icon: UserRound,
			title: t("managers.none"),
			onPress: open("RestaurantManagers"),
		},
		hours.length === 0 && {
			icon: Clock,
			title: t("publish.noHours"),
			onPress: open("RestaurantProfile"),
		},
		hasNoSlots && {
			icon: CalendarClock,
			title: t("publish.noSlots"),
			subtitle: t("publish.noSlotsHint"),
		},
	].filter(Boolean);
	if (lacks.length === 0) return null;

	return (
		<Section title={t("publish.forBookings")} hint={t("publish.forBookingsHint")}>
			<RowGroup>
				{lacks.map((row) => (
					<ListRow key={row.title} tone="warning" {...row} />
				))}
			</RowGroup>
		</Section>
	);
};

export default BookingReadiness;
