import Store from "lucide-react-native/icons/store";
import { useTranslation } from "react-i18next";
import { findById } from "../../../functions/domain/menu.js";
import EmptyState from "../../components/global/EmptyState";
import Notice from "../../components/global/Notice";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import WaitingScreen from "../../components/global/WaitingScreen";
import AttentionList from "../../components/manager/AttentionList";
import CoversCard from "../../components/manager/CoversCard";
import ManageTiles from "../../components/manager/ManageTiles";
import RestaurantSwitcher from "../../components/manager/RestaurantSwitcher";
import { useServices } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import { useMine } from "../../hooks/useLive";
import useServiceDate from "../../hooks/useServiceDate";
import useTextScale from "../../hooks/useTextScale";
import { capitalised } from "../../utils/formats";

const publishedFirst = (a, b) =>
	(b.status === "published") - (a.status === "published") || a.name.localeCompare(b.name);

const ManageScreen = ({ navigation, route }) => {
	const { t } = useTranslation("manage");
	const { isLarge } = useTextScale();
	const format = useFormat();
	const { manage } = useServices();
	const source = useMine("managed", (observer, uid) => manage.watchRestaurants(uid, observer));
	const restaurants = [...(source.data ?? [])].sort(publishedFirst);
	const restaurant = findById(restaurants, route.params?.restaurantId) ?? restaurants[0];
	const today = useServiceDate(restaurant);

	if (!source.data)
		return <WaitingScreen title={t("home.title")} source={source} skeleton="tiles" />;
	if (!restaurant)
		return (
			<Screen header={<ScreenHeader title={t("home.title")} />}>
				<EmptyState icon={Store} title={t("home.none")} message={t("home.noneHint")} />
			</Screen>
		);

	const open = (screen, params) =>
		navigation.navigate(screen, { restaurantId: restaurant.id, ...params });

	const switcher = (
		<RestaurantSwitcher
			restaurant={restaurant}
			restaurants={restaurants}
			onChange={(restaurantId) => navigation.setParams({ restaurantId })}
		/>
	);

	return (
		<Screen
			savedAt={source.savedAt}
			header={
				<ScreenHeader title={t("home.title")} subtitle={capitalised(format.date(today, "long"))}>
					{!isLarge && switcher}
				</ScreenHeader>
			}
		>
			{isLarge && switcher}
			{restaurant.status !== "published" && <Notice message={t("home.notPublished")} />}
			<CoversCard
				restaurant={restaurant}
				date={today}
				onPress={() => open("Inbox", { tab: "confirmed", date: today })}
			/>
			<AttentionList restaurant={restaurant} onOpen={open} />
			<ManageTiles restaurant={restaurant} onOpen={open} />
		</Screen>
	);
};

export default ManageScreen;
