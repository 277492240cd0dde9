import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useAffectedBookings from "../../hooks/useAffectedBookings";
import useFormat from "../../hooks/useFormat";
import { dotted } from "../../utils/formats";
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

/** Lists what `useAffectedBookings` finds. Each row unfolds into its card from the inbox. */
const AffectedBookings = (plan) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const [rows, setRows] = useState(FIRST_ROWS);
	const [openId, setOpenId] = useState(null);
	const [turningDown, setTurningDown] = useState(null);
	const { affected, cutAt, failed, retry } = useAffectedBookings(plan);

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
			{failed && (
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
			{cutAt && (
				<Notice tone="neutral" message={t("affected.cut", { date: format.date(cutAt, "day") })} />
			)}
			{turningDown && <TurnDownModal {...turningDown} onClose={() => setTurningDown(null)} />}
		</>
	);
};

const styles = StyleSheet.create({
	card: { borderWidth: 0, paddingTop: space.xs },
});

export default AffectedBookings;
