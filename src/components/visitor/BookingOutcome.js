import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import BookingStatusPill, { STATUS_LOOKS } from "../global/BookingStatusPill";
import IconTile from "../global/IconTile";

const outcomeOf = ({ status, changedBy }) => {
	if (status === "declined" && changedBy === "server") return "unanswered";
	return status === "cancelled" && changedBy === "manager" ? "cancelledByRestaurant" : status;
};

/** A booking's status, and what it means for the guest. */
const BookingOutcome = ({ booking }) => {
	const { t } = useTranslation("booking");
	const outcome = outcomeOf(booking);
	return (
		<View aria-live="polite" style={styles.outcome}>
			<IconTile round size={60} {...STATUS_LOOKS[booking.status]} />
			<AppText role="heading" variant="title" center>
				{t(`outcome.${outcome}.title`)}
			</AppText>
			<BookingStatusPill status={booking.status} />
			<AppText color={colors.muted} center>
				{t(`outcome.${outcome}.message`)}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({
	outcome: { alignItems: "center", gap: space.s },
});

export default BookingOutcome;
