import { useTranslation } from "react-i18next";
import PlaceForm from "../../components/editor/PlaceForm";
import WaitingScreen from "../../components/global/WaitingScreen";
import { useStaffRestaurant } from "../../hooks/useStaffData";

const RestaurantPlaceScreen = ({ route }) => {
	const { t } = useTranslation("editorial");
	const source = useStaffRestaurant(route.params.restaurantId);
	if (!source.data)
		return <WaitingScreen title={t("place.title")} source={source} skeleton="form" />;
	return <PlaceForm restaurant={source.data} />;
};

export default RestaurantPlaceScreen;
