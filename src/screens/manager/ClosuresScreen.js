import { useTranslation } from "react-i18next";
import ManagedRestaurant from "../../components/manager/ManagedRestaurant";
import ClosuresForm from "../../components/manager/ClosuresForm";

const ClosuresScreen = ({ route: { params } }) => {
	const { t } = useTranslation("manage");
	return (
		<ManagedRestaurant restaurantId={params.restaurantId} title={t("closures.title")}>
			{(restaurant) => <ClosuresForm restaurant={restaurant} />}
		</ManagedRestaurant>
	);
};

export default ClosuresScreen;
