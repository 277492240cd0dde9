import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Clock from "lucide-react-native/icons/clock";
import EyeOff from "lucide-react-native/icons/eye-off";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Inbox from "lucide-react-native/icons/inbox";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Utensils from "lucide-react-native/icons/utensils";
import { useTranslation } from "react-i18next";
import useFormat from "../../hooks/useFormat";
import { usePendingCount } from "../../hooks/useInbox";
import useSlotProblems from "../../hooks/useSlotProblems";
import ListRow from "../global/ListRow";
import RowGroup from "../global/RowGroup";
import Section from "../global/Section";

/** What keeps guests waiting or away, each one tap from the screen that mends it. */
const AttentionList = ({ restaurant, onOpen }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const { hours, menuSummary, photoUrls, status } = restaurant;
	const pending = usePendingCount(restaurant);
	const { hasNone, outside } = useSlotProblems(restaurant);
	const isPublished = status === "published";

	const items = [
		pending > 0 && {
			icon: Inbox,
			tone: "alert",
			title: t("attention.pending", { count: pending, number: format.number(pending) }),
			onPress: () => onOpen("Inbox"),
		},
		hours.length === 0 && {
			icon: Clock,
			title: t("attention.noHours"),
			onPress: () => onOpen("RestaurantProfile", { at: "hours" }),
		},
		hasNone && {
			icon: CalendarClock,
			title: t("attention.noSlots"),
			onPress: () => onOpen("Slots"),
		},
		outside.length > 0 && {
			icon: TriangleAlert,
			title: t("attention.outsideHours", { count: outside.length }),
			onPress: () => onOpen("Slots", { weekday: String(outside[0].weekday) }),
		},
		!isPublished &&
			menuSummary.dishCount === 0 && {
				icon: Utensils,
				title: t("attention.noDishes"),
				onPress: () => onOpen("MenuEditor"),
			},
		menuSummary.hiddenCount > 0 && {
			icon: EyeOff,
			title: t(isPublished ? "attention.hidden" : "attention.incomplete", {
				count: menuSummary.hiddenCount,
			}),
			onPress: () => onOpen("MenuEditor"),
		},
		photoUrls.length === 0 && {
			icon: ImagePlus,
			title: t("attention.noPhotos"),
			onPress: () => onOpen("RestaurantProfile"),
		},
	].filter(Boolean);

	if (items.length === 0) return null;
	return (
		<Section variant="eyebrow" title={t("attention.title")}>
			<RowGroup>
				{items.map((item) => (
					<ListRow key={item.title} tone="warning" {...item} />
				))}
			</RowGroup>
		</Section>
	);
};

export default AttentionList;
