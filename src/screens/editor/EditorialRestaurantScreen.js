import BookOpen from "lucide-react-native/icons/book-open";
import Eye from "lucide-react-native/icons/eye";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Languages from "lucide-react-native/icons/languages";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapPin from "lucide-react-native/icons/map-pin";
import Store from "lucide-react-native/icons/store";
import Tags from "lucide-react-native/icons/tags";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import CurationModal from "../../components/editor/CurationModal";
import RestaurantSummary from "../../components/editor/RestaurantSummary";
import UncheckedMenuNotice from "../../components/editor/UncheckedMenuNotice";
import Card from "../../components/global/Card";
import ListRow from "../../components/global/ListRow";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import TileGrid from "../../components/global/TileGrid";
import WaitingScreen from "../../components/global/WaitingScreen";
import useMenuOutline from "../../hooks/useMenuOutline";
import { dotted } from "../../utils/formats";
import { workLeft } from "../../utils/translationQueue";

const EditorialRestaurantScreen = ({ navigation, route }) => {
	const { restaurantId } = route.params;
	const { t } = useTranslation("editorial");
	const source = useMenuOutline(restaurantId);
	const [curating, setCurating] = useState(false);
	if (!source.data) return <WaitingScreen title={t("title")} source={source} skeleton="tiles" />;

	const { restaurant, dishes } = source.data;
	const open = (screen) => () => navigation.navigate(screen, { restaurantId });
	const left = workLeft(restaurant.menuSummary);
	const failing = dishes.filter(({ isComplete }) => !isComplete).length;
	const managers = restaurant.managerIds.length;
	const obstacle =
		(dishes.length === 0 && t("menu:empty")) ||
		(failing > 0 && t("publish.toFix", { count: failing }));
	const readiness = t(restaurant.status === "published" ? "publish.live" : "publish.ready");

	const tiles = [
		{
			icon: Languages,
			title: t("queue.title"),
			subtitle: t("tiles.queueHint"),
			badge: left > 0 && String(left),
			onPress: open("TranslationQueue"),
		},
		{
			icon: BookOpen,
			title: t("menu:title"),
			subtitle: t("tiles.menuHint"),
			onPress: open("MenuEditor"),
		},
		{
			icon: Store,
			title: t("manage:profile.title"),
			subtitle: t("tiles.profileHint"),
			onPress: open("RestaurantProfile"),
		},
		{
			icon: MapPin,
			title: t("place.title"),
			subtitle: restaurant.address,
			onPress: open("RestaurantPlace"),
		},
		{
			icon: UserRound,
			title: t("managers.title"),
			subtitle: managers > 0 ? t("managers.count", { count: managers }) : t("managers.none"),
			onPress: open("RestaurantManagers"),
		},
		{
			icon: Tags,
			title: t("curation.title"),
			subtitle:
				dotted(
					...["moods", "collections"].flatMap((kind) =>
						restaurant[kind].map((code) => t(`${kind}.${code}`)),
					),
				) || t("curation.none"),
			onPress: () => setCurating(true),
		},
		{
			icon: FileSpreadsheet,
			title: t("tiles.files"),
			subtitle: t("tiles.filesHint"),
			onPress: open("TranslationFiles"),
		},
		{
			icon: Eye,
			title: t("preview.title"),
			subtitle: t("tiles.previewHint"),
			onPress: open("Preview"),
		},
	];

	return (
		<Screen
			header={
				<ScreenHeader title={t("title")}>
					<RestaurantSummary restaurant={restaurant} />
				</ScreenHeader>
			}
		>
			<Card flush>
				<ListRow
					icon={ListChecks}
					tone={obstacle ? "alert" : "solid"}
					title={t("publish.title")}
					subtitle={obstacle || readiness}
					onPress={open("PublishChecklist")}
				/>
			</Card>
			{source.failedCheck && <UncheckedMenuNotice check={source.failedCheck} />}
			<TileGrid tiles={tiles} />
			{curating && <CurationModal restaurant={restaurant} onClose={() => setCurating(false)} />}
		</Screen>
	);
};

export default EditorialRestaurantScreen;
