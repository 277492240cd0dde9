import { useNavigation } from "@react-navigation/native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../context/AppContext";
import useIsNarrow from "../../hooks/useIsNarrow";
import { tones } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import IconButton from "../global/IconButton";

const BookButton = ({ restaurantId, inHeader, ...props }) => {
	const { t } = useTranslation("guide");
	const navigation = useNavigation();
	const online = useOnline();
	const narrow = useIsNarrow();
	const button = {
		label: t("book"),
		disabled: !online,
		onPress: () => navigation.navigate("Booking", { restaurantId }),
	};
	if (inHeader && narrow) return <IconButton icon={CalendarCheck} {...tones.solid} {...button} />;
	return <AppButton compact={inHeader} {...button} {...props} />;
};

export default BookButton;
