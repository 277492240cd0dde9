import { useNavigation } from "@react-navigation/native";
import Calendar from "lucide-react-native/icons/calendar";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { lastBookableDate } from "../../../functions/domain/availability.js";
import { addDays } from "../../../functions/domain/time.js";
import useFormat from "../../hooks/useFormat";
import { usePendingCount } from "../../hooks/useInbox";
import useNow from "../../hooks/useNow";
import useServiceDate from "../../hooks/useServiceDate";
import { useStaffRestaurant } from "../../hooks/useStaffData";
import useTextScale from "../../hooks/useTextScale";
import { dotted } from "../../utils/formats";
import { INBOX_TABS, badgeCount } from "../../utils/inbox";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";
import CalendarModal from "../global/CalendarModal";
import Chip from "../global/Chip";
import IconButton from "../global/IconButton";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import SearchField from "../global/SearchField";
import TabStrip from "../global/TabStrip";
import { isAwayOn } from "../global/TimeZonePill";
import InboxList from "./InboxList";
import TurnDownModal from "./TurnDownModal";

const DAYS_BACK = 366;

/** The inbox at a `tab`, for all days or one `date`. `onChange` takes either. */
const BookingInbox = ({ restaurant, tab, date, linkedId, onChange }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const navigation = useNavigation();
	const { isLarge } = useTextScale();
	const now = useNow();
	const today = useServiceDate(restaurant);
	const pending = usePendingCount(restaurant);
	const { savedAt } = useStaffRestaurant(restaurant.id);
	const [search, setSearch] = useState("");
	const [calendarOpen, setCalendarOpen] = useState(false);
	// Held here, since a live update may take the booking's card away while its reason is typed.
	const [turningDown, setTurningDown] = useState(null);

	const pickDate = (picked) => {
		setSearch("");
		onChange({ date: picked });
	};
	const addBooking = () =>
		navigation.navigate("PhoneBooking", { restaurantId: restaurant.id, ...(date && { date }) });
	const tabs = Object.keys(INBOX_TABS).map((value) => ({
		value,
		label: t(`inbox.tabs.${value}`),
		badge: value === "pending" ? badgeCount(pending) : 0,
	}));

	const header = (
		<ScreenHeader
			title={t("inbox.title")}
			subtitle={dotted(restaurant.name, isAwayOn(today) && t("barcelonaTime"))}
			action={
				<View style={styles.actions}>
					<IconButton icon={Plus} label={t("inbox.add")} onPress={addBooking} />
					<IconButton
						icon={Calendar}
						label={t("inbox.chooseDay")}
						onPress={() => setCalendarOpen(true)}
					/>
				</View>
			}
			tabs={<TabStrip tabs={tabs} value={tab} onChange={(value) => onChange({ tab: value })} />}
		>
			{date && (
				<View style={layout.wrap}>
					<Chip
						icon={X}
						label={format.date(date, "day")}
						aria-label={t("inbox.allDays", { date: format.date(date, "day") })}
						onPress={() => pickDate(undefined)}
					/>
					<View style={isLarge ? styles.ownLine : layout.fill}>
						<SearchField label={t("inbox.search")} value={search} onChangeText={setSearch} />
					</View>
				</View>
			)}
		</ScreenHeader>
	);

	return (
		<Screen scroll={false} savedAt={savedAt} header={header}>
			<InboxList
				restaurant={restaurant}
				view={{ tab, date, search: date ? search.trim() : "" }}
				linkedId={linkedId}
				onPickDate={pickDate}
				onTurnDown={setTurningDown}
			/>
			{calendarOpen && (
				<CalendarModal
					title={t("inbox.chooseDay")}
					value={date ?? today}
					min={addDays(today, -DAYS_BACK)}
					max={lastBookableDate(now)}
					onPick={pickDate}
					onClose={() => setCalendarOpen(false)}
				/>
			)}
			{turningDown && <TurnDownModal {...turningDown} onClose={() => setTurningDown(null)} />}
		</Screen>
	);
};

const styles = StyleSheet.create({
	actions: { flexDirection: "row", marginRight: -space.m },
	ownLine: { width: "100%" },
});

export default BookingInbox;
