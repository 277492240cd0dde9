import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LIVE_STATUSES } from "../../../functions/domain/bookingStatus.js";
import useFormat from "../../hooks/useFormat";
import useRestaurantBookings from "../../hooks/useRestaurantBookings";
import { dotted } from "../../utils/formats";
import { colors, space } from "../../utils/styles/theme";
import Card from "../global/Card";
import Icon from "../global/Icon";
import ListRow from "../global/ListRow";
import InboxCard from "./InboxCard";
import NextPage from "./NextPage";

/** The first `rows` bookings of a span in conflict. Each unfolds into its card from the inbox. */
const AffectedRows = ({ restaurant, span, rows, openId, onOpen, onTurnDown }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const { conflict, from, until } = span;
	const [size] = useState(rows);
	const source = useRestaurantBookings(restaurant, { statuses: LIVE_STATUSES, from, until, size });
	const { data: bookings = [], more } = source;
	const lacking = rows - bookings.length;
	useEffect(() => {
		if (lacking > 0) more?.(lacking);
	}, [lacking, more]);

	const rowOf = (booking) => {
		const isOpen = booking.id === openId;
		return (
			<Card key={booking.id} flush>
				<ListRow
					title={format.table(booking)}
					subtitle={dotted(booking.guestName, t(`conflicts.${conflict}`))}
					aria-expanded={isOpen}
					trailing={<Icon of={isOpen ? ChevronUp : ChevronDown} color={colors.muted} />}
					onPress={() => onOpen(isOpen ? null : booking.id)}
				/>
				{isOpen && <InboxCard booking={booking} onTurnDown={onTurnDown} style={styles.card} />}
			</Card>
		);
	};

	return (
		<>
			{bookings.slice(0, rows).map(rowOf)}
			{(!source.data || source.isGrowing) && <NextPage source={source} />}
		</>
	);
};

const styles = StyleSheet.create({
	card: { borderWidth: 0, paddingTop: space.xs },
});

export default AffectedRows;
