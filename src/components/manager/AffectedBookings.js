import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LIVE_STATUSES } from "../../../functions/domain/bookingStatus.js";
import useFormat from "../../hooks/useFormat";
import useNow from "../../hooks/useNow";
import useRestaurantBookings from "../../hooks/useRestaurantBookings";
import { dotted } from "../../utils/formats";
import { inConflict } from "../../utils/serviceDay";
import layout from "../../utils/styles/layout";
import { colors, space } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import Icon from "../global/Icon";
import ListRow from "../global/ListRow";
import Notice from "../global/Notice";
import RowGroup from "../global/RowGroup";
import InboxCard from "./InboxCard";
import TurnDownModal from "./TurnDownModal";

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

/**
 * The coming bookings that have one of the `conflicts` with a `restaurant` and its `slots`, which
 * need not be saved yet. `from` and `to` narrow the dates.
 */
const AffectedBookings = ({ restaurant, slots, conflicts, from, to }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const now = useNow();
	const [rows, setRows] = useState(FIRST_ROWS);
	const [openId, setOpenId] = useState(null);
	const [turningDown, setTurningDown] = useState(null);
	const { data, error, retry, isCut } = useRestaurantBookings(restaurant, {
		statuses: LIVE_STATUSES,
		from,
		to,
	});
	const affected = useMemo(
		() => inConflict(restaurant, slots ?? [], data ?? []),
		[restaurant, slots, data],
	).filter(({ conflict, slotTime }) => conflicts.includes(conflict) && slotTime > now);
	const lastChecked = isCut && data.at(-1);

	const rowOf = (booking) => {
		const isOpen = booking.id === openId;
		return (
			<View key={booking.id}>
				<ListRow
					title={format.table(booking)}
					subtitle={dotted(booking.guestName, t(`conflicts.${booking.conflict}`))}
					aria-expanded={isOpen}
					trailing={<Icon of={isOpen ? ChevronUp : ChevronDown} color={colors.muted} />}
					onPress={() => setOpenId(isOpen ? null : booking.id)}
				/>
				{isOpen && <InboxCard booking={booking} onTurnDown={setTurningDown} style={styles.card} />}
			</View>
		);
	};

	return (
		<>
			{!data && error && (
				<Notice
					tone="neutral"
					message={t("affected.unchecked")}
					action={{ label: t("retry"), onPress: retry }}
				/>
			)}
			{affected.length > 0 && (
				<View style={layout.stack}>
					<Notice
						tone="warning"
						icon={TriangleAlert}
						title={t("affected.title", { count: affected.length })}
						message={t("affected.kept")}
					/>
					<RowGroup>
						{affected.slice(0, rows).map(rowOf)}
						{affected.length > rows && (
							<AppButton
								variant="text"
								compact
								label={t("affected.more")}
								onPress={() => setRows(rows + MORE_ROWS)}
							/>
						)}
					</RowGroup>
				</View>
			)}
			{lastChecked && (
				<Notice
					tone="neutral"
					message={t("affected.cut", { date: format.date(lastChecked.date, "day") })}
				/>
			)}
			{turningDown && <TurnDownModal {...turningDown} onClose={() => setTurningDown(null)} />}
		</>
	);
};

const styles = StyleSheet.create({
	card: { borderWidth: 0, paddingTop: space.xs },
});

export default AffectedBookings;
