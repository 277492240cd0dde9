import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServices } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import { useCard } from "../../hooks/useGuide";
import { dotted } from "../../utils/formats";
import { isFromEarlierYear } from "../../utils/myBookings";
import layout from "../../utils/styles/layout";
import AppText from "../global/AppText";
import BookingStatusPill from "../global/BookingStatusPill";
import MidnightNotice from "../global/MidnightNotice";
import { isAwayOn } from "../global/TimeZonePill";
import PhotoRowCard from "./PhotoRowCard";

const BookingCard = ({ booking }) => {
	const { t } = useTranslation("guide");
	const format = useFormat();
	const navigation = useNavigation();
	const now = useServices().clock.now();
	const card = useCard(booking.restaurantId);
	return (
		<PhotoRowCard
			photoUrl={card?.photoUrl}
			title={card?.name ?? booking.restaurantName ?? t("restaurant")}
			onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
		>
			<View>
				<AppText>
					{dotted(
						format.date(booking.date, isFromEarlierYear(booking, now) ? "dated" : "short"),
						booking.time,
					)}
				</AppText>
				<AppText variant="small">
					{dotted(
						t("guests", { count: booking.partySize }),
						isAwayOn(booking.date) && t("barcelonaTime"),
					)}
				</AppText>
			</View>
			<View style={layout.tightWrap}>
				<BookingStatusPill status={booking.status} />
			</View>
			<MidnightNotice {...booking} />
		</PhotoRowCard>
	);
};

export default BookingCard;
