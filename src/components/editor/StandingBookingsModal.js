import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { madridDate, madridTime } from "../../../functions/domain/time.js";
import useFormat from "../../hooks/useFormat";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import AppButton from "../global/AppButton";
import BookingStatusPill from "../global/BookingStatusPill";
import Card from "../global/Card";
import ListRow from "../global/ListRow";
import Notice from "../global/Notice";
import SheetModal from "../global/SheetModal";

/** The bookings that a restaurant keeps after leaving the guide. */
const StandingBookingsModal = ({ bookings, onClose }) => {
	const { t } = useTranslation("editorial");
	const format = useFormat();
	return (
		<SheetModal
			tall
			title={t("unpublish.standing", { count: bookings.length })}
			onClose={onClose}
			footer={<AppButton label={t("done")} onPress={onClose} />}
		>
			<Notice tone="warning" message={t("unpublish.standingHint")} />
			<FlatList
				data={[...bookings].sort((a, b) => a.slotTime - b.slotTime)}
				contentContainerStyle={layout.stack}
				renderItem={({ item: { slotTime, partySize, status } }) => (
					<Card flush>
						<ListRow
							title={dotted(format.date(madridDate(slotTime)), madridTime(slotTime))}
							subtitle={t("guests", { count: partySize })}
							trailing={<BookingStatusPill status={status} />}
						/>
					</Card>
				)}
			/>
		</SheetModal>
	);
};

export default StandingBookingsModal;
