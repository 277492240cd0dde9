import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { whyNot } from "../../../functions/domain/bookingStatus.js";
import { HOUR, ZONE } from "../../../functions/domain/time.js";
import { useConfirm, useOnline, useServices, useToast } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import useErrorText from "../../hooks/useErrorText";
import useFormat from "../../hooks/useFormat";
import useNow from "../../hooks/useNow";
import { colors } from "../../utils/styles/theme";
import ListRow from "../global/ListRow";
import Notice from "../global/Notice";
import RowGroup from "../global/RowGroup";

const MEAL = 2 * HOUR;

/** What a guest can do with an upcoming booking, and why not where it is too late. */
const BookingActions = ({ booking, name, address }) => {
	const { t } = useTranslation("booking");
	const format = useFormat();
	const errorText = useErrorText();
	const navigation = useNavigation();
	const confirm = useConfirm();
	const toast = useToast();
	const online = useOnline();
	const { bookings, calendar } = useServices();
	const tooLate = whyNot(booking, "guest", "cancelled", useNow());

	const cancel = useAction(async () => {
		await bookings.cancelBooking({ bookingId: booking.id });
		toast(t("outcome.cancelled.title"));
	});

	const askToCancel = async () => {
		const question = {
			title: t("cancelling.title"),
			message: `${name}\n${format.table(booking)}`,
			action: t("cancelling.action"),
			dismiss: t("cancelling.keep"),
			destructive: true,
		};
		if (await confirm(question)) cancel.mutate();
	};

	const addToCalendar = useAction(() =>
		calendar.add({
			title: t("calendarTitle", { name }),
			start: booking.slotTime,
			end: booking.slotTime + MEAL,
			timeZone: ZONE,
			location: address ? `${address}, Barcelona` : name,
			notes: `${format.table(booking)} (${t("barcelonaTime")})`,
		}),
	);

	const disabled = Boolean(tooLate) || !online || cancel.isPending;
	return (
		<>
			{tooLate && <Notice tone="warning" message={errorText(tooLate)} />}
			<RowGroup>
				<ListRow
					icon={CalendarPlus}
					title={t("addToCalendar")}
					onPress={() => addToCalendar.mutate()}
				/>
				<ListRow
					icon={CalendarClock}
					title={t("change.open")}
					disabled={disabled}
					onPress={() => navigation.navigate("ChangeBooking", { bookingId: booking.id })}
				/>
				<ListRow
					icon={Ban}
					tone="alert"
					title={t("cancelling.action")}
					disabled={disabled}
					aria-busy={cancel.isPending}
					trailing={cancel.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
					onPress={askToCancel}
				/>
			</RowGroup>
		</>
	);
};

export default BookingActions;
