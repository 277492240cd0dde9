import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useFormat from "../../hooks/useFormat";
import { useCard } from "../../hooks/useGuide";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import AppText from "../global/AppText";
import BookingStatusPill from "../global/BookingStatusPill";
import MidnightNotice from "../global/MidnightNotice";
import TimeZonePill from "../global/TimeZonePill";
import PhotoRowCard from "./PhotoRowCard";

const BookingCard = ({ booking }) => {
	const { t } = useTranslation("guide");
	const format = useFormat();
	const navigation = useNavigation();
	const card = useCard(booking.restaurantId);
	return (
		<PhotoRowCard
			photoUrl={card?.photoUrl}
			title={card?.name ?? booking.restaurantName ?? t("restaurant")}
			onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
		>
			<View>
				<AppText>{dotted(format.date(booking.date), booking.time)}</AppText>
				<AppText variant="small">{t("guests", { count: booking.partySize })}</AppText>
			</View>
			<View style={layout.tightWrap}>
				<BookingStatusPill status={booking.status} />
				<TimeZonePill date={booking.date} tone="neutral" />
			</View>
			<MidnightNotice {...booking} />
		</PhotoRowCard>
	);
};

export default BookingCard;
