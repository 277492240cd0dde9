import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import SignInPrompt from "../../components/global/SignInPrompt";
import BookingList from "../../components/visitor/BookingList";
import { useUserId } from "../../context/AppContext";

const MyBookingsScreen = () => {
	const { t } = useTranslation("booking");
	const uid = useUserId();
	const header = <ScreenHeader eyebrow={t("mine.eyebrow")} title={t("mine.title")} />;
	if (!uid)
		return (
			<Screen header={header}>
				<SignInPrompt icon={CalendarCheck} title={t("mine.signIn")} message={t("mine.hint")} />
			</Screen>
		);
	return (
		<Screen scroll={false} header={header} banner={null}>
			<BookingList key={uid} />
		</Screen>
	);
};

export default MyBookingsScreen;
