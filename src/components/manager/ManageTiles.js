import BookOpen from "lucide-react-native/icons/book-open";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Camera from "lucide-react-native/icons/camera";
import FileUp from "lucide-react-native/icons/file-up";
import Inbox from "lucide-react-native/icons/inbox";
import PhoneIncoming from "lucide-react-native/icons/phone-incoming";
import Store from "lucide-react-native/icons/store";
import { useTranslation } from "react-i18next";
import { usePendingCount } from "../../hooks/useInbox";
import { badgeCount } from "../../utils/inbox";
import TileGrid from "../global/TileGrid";

const ManageTiles = ({ restaurant, onOpen }) => {
	const { t } = useTranslation("manage");
	const pending = usePendingCount(restaurant);
	const { dishCount, sectionCount } = restaurant.menuSummary;

	const tile = (name, icon, screen, more) => ({
		icon,
		title: t(`${name}.title`),
		subtitle: t(`${name}.tile`),
		onPress: () => onOpen(screen),
		...more,
	});

	return (
		<TileGrid
			tiles={[
				tile("inbox", Inbox, "Inbox", {
					badge: pending > 0 && t("home.pending", { number: badgeCount(pending) }),
				}),
				tile(
					"menu",
					BookOpen,
					"MenuEditor",
					dishCount > 0 && { subtitle: t("dishes", { count: dishCount }) },
				),
				tile("slots", CalendarClock, "Slots"),
				tile("profile", Store, "RestaurantProfile"),
				// A dish needs a section, and the menu editor is where the first one is made.
				tile("addDish", Camera, sectionCount > 0 ? "DishForm" : "MenuEditor"),
				tile("importMenu", FileUp, "MenuImport"),
				tile("phoneBooking", PhoneIncoming, "PhoneBooking"),
				tile("closures", CalendarOff, "Closures"),
			]}
		/>
	);
};

export default ManageTiles;
