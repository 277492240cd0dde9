import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { madridDate, madridTime } from "../../../functions/domain/time.js";
import useFormat from "../../hooks/useFormat";
import { dotted } from "../../utils/formats";
import AppButton from "../global/AppButton";
import BookingStatusPill from "../global/BookingStatusPill";
import Card from "../global/Card";
import CardList from "../global/CardList";
import Notice from "../global/Notice";
import SheetModal from "../global/SheetModal";
import StatusRow from "./StatusRow";

/** Bookings as an editor may see them: when and for how many, but not whose. */
const StandingBookingsModal = ({ title, message, bookings, onClose }) => {
	const { t } = useTranslation();
	const format = useFormat();
	return (
		<SheetModal
			tall
			title={title}
			onClose={onClose}
			footer={<AppButton label={t("done")} onPress={onClose} />}
		>
			<CardList
				data={[...bookings].sort((a, b) => a.slotTime - b.slotTime)}
				ListHeaderComponent={<Notice tone="warning" message={message} />}
				contentContainerStyle={styles.flush}
				renderItem={({ item: { slotTime, partySize, status } }) => (
					<Card flush>
						<StatusRow
							title={dotted(format.date(madridDate(slotTime)), madridTime(slotTime))}
							subtitle={t("guests", { count: partySize })}
							status={<BookingStatusPill status={status} />}
						/>
					</Card>
				)}
			/>
		</SheetModal>
	);
};

const styles = StyleSheet.create({
	flush: { padding: 0 },
});

export default StandingBookingsModal;
