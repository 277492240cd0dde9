import { useKeepAwake } from "expo-keep-awake";
import HandPlatter from "lucide-react-native/icons/hand-platter";
import { useTranslation } from "react-i18next";
import AppButton from "../../components/global/AppButton";
import EmptyState from "../../components/global/EmptyState";
import Loadable from "../../components/global/Loadable";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import SavedMenuNotices from "../../components/visitor/SavedMenuNotices";
import WaiterAllergens from "../../components/visitor/WaiterAllergens";
import WaiterOrder from "../../components/visitor/WaiterOrder";
import { useAllergens } from "../../context/AppContext";
import { useCard } from "../../hooks/useGuide";
import useMenu, { dishesOf } from "../../hooks/useMenu";
import usePicked from "../../hooks/usePicked";
import useServiceDate from "../../hooks/useServiceDate";

/** The card to hold up at the table. Without a restaurant, it has the allergens alone. */
const WaiterScreen = ({ navigation, route }) => {
	const restaurantId = route.params?.restaurantId;
	const { t } = useTranslation("menu");
	const card = useCard(restaurantId);
	const today = useServiceDate(card);
	const menu = useMenu(restaurantId);
	const picked = usePicked(restaurantId);
	const { chosen: allergens, known } = useAllergens();
	const isWaiting = !known || (picked.hasAny && menu.data === undefined);
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });

	const lines = (menu.data ? dishesOf(menu.data) : [])
		.flatMap(picked.linesOf)
		.filter(({ quantity }) => quantity > 0);
	return (
		<Screen
			white
			savedAt={menu.savedAt}
			header={<ScreenHeader title={t("waiter.title")} subtitle={card?.name} />}
		>
			{allergens.length > 0 && <WaiterAllergens allergens={allergens} />}
			<SavedMenuNotices source={menu} />
			{isWaiting && <Loadable source={menu} />}
			{lines.length > 0 && (
				<WaiterOrder lines={lines} today={today} onChange={picked.setQuantity} />
			)}
			{!isWaiting && allergens.length + lines.length === 0 && (
				<EmptyState
					icon={HandPlatter}
					title={t("waiter.empty")}
					message={restaurantId && t("waiter.hint")}
				/>
			)}
			<AppButton
				variant="tonal"
				compact
				label={t("waiter.editAllergens")}
				onPress={() => navigation.navigate("Allergens")}
			/>
			{lines.length > 0 && (
				<AppButton variant="text" compact label={t("waiter.clear")} onPress={picked.clear} />
			)}
		</Screen>
	);
};

export default WaiterScreen;
