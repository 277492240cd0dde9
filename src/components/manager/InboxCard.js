import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import Reply from "lucide-react-native/icons/reply";
import Users from "lucide-react-native/icons/users";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import useFormat from "../../hooks/useFormat";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AllergenPills from "../global/AllergenPills";
import AppText from "../global/AppText";
import BookingStatusPill from "../global/BookingStatusPill";
import Card from "../global/Card";
import IconText from "../global/IconText";
import MidnightNotice from "../global/MidnightNotice";
import Notice from "../global/Notice";
import Touchable from "../global/Touchable";
import BookingMarks from "./BookingMarks";
import InboxActions from "./InboxActions";

/** A booking as its restaurant sees it, with what can be done about it. */
const InboxCard = ({ restaurant, booking, onTurnDown, style }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const { isLarge } = useTextScale();
	const { device } = useServices();
	const call = useAction(() => device.call(booking.guestPhone));
	const name =
		booking.guestName || t(booking.byPhone ? "phoneBooking.title" : "inbox.deletedGuest");
	const phone = format.phone(booking.guestPhone);

	return (
		<Card role="group" aria-label={name} style={style}>
			<View style={isLarge ? layout.stack : layout.wideRow}>
				<View style={styles.time}>
					<AppText variant="heading" color={colors.primary}>
						{booking.time}
					</AppText>
				</View>
				<View style={[styles.guest, !isLarge && layout.fill]}>
					<View style={[layout.tightWrap, styles.apart]}>
						<AppText variant="heading" style={layout.shrink}>
							{name}
						</AppText>
						<BookingStatusPill status={booking.status} />
					</View>
					<View style={[layout.tightWrap, styles.facts]}>
						<IconText
							icon={Users}
							variant="label"
							color={colors.text}
							text={t("guests", { count: booking.partySize })}
						/>
						{Boolean(phone) && (
							<Touchable
								aria-label={t("inbox.call", { name, phone })}
								onPress={() => call.mutate()}
								style={styles.call}
							>
								<IconText icon={Phone} color={colors.primary} text={phone} />
							</Touchable>
						)}
					</View>
				</View>
			</View>
			<BookingMarks restaurant={restaurant} booking={booking} />
			<MidnightNotice {...booking} />
			{booking.allergens.length > 0 && (
				<View style={layout.stack}>
					<AppText variant="label" color={colors.allergen}>
						{t("inbox.allergens")}
					</AppText>
					<AllergenPills allergens={booking.allergens} />
				</View>
			)}
			{Boolean(booking.note) && (
				<IconText
					icon={MessageSquareText}
					iconSize={16}
					color={colors.text}
					text={booking.note}
					style={styles.note}
				/>
			)}
			{Boolean(booking.managerNote) && (
				<Notice
					tone="neutral"
					icon={Reply}
					title={t("turnDown.reason")}
					message={booking.managerNote}
				/>
			)}
			<InboxActions booking={booking} onTurnDown={onTurnDown} />
		</Card>
	);
};

const styles = StyleSheet.create({
	time: {
		minWidth: 62,
		minHeight: 48,
		paddingHorizontal: space.s,
		alignSelf: "flex-start",
		alignItems: "center",
		justifyContent: "center",
		borderRadius: sizes.radius,
		backgroundColor: colors.tint,
	},
	guest: { gap: space.xs },
	apart: { justifyContent: "space-between" },
	facts: { columnGap: space.m },
	// A full-size target that takes the room of one line.
	call: { minHeight: sizes.target, marginVertical: -space.m, justifyContent: "center" },
	note: { padding: 10, gap: space.s, borderRadius: 10, backgroundColor: colors.ground },
});

export default memo(InboxCard);
