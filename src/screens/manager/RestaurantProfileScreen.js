import { useTranslation } from "react-i18next";
import ManagedRestaurant from "../../components/manager/ManagedRestaurant";
import RestaurantProfileForm from "../../components/manager/RestaurantProfileForm";

const RestaurantProfileScreen = ({ route: { params } }) => {
	const { t } = useTranslation("manage");
	return (
		<ManagedRestaurant
			editorsToo
			restaurantId={params.restaurantId}
			title={t("profile.title")}
			skeleton="form"
		>
			{(restaurant) => (
				<RestaurantProfileForm restaurant={restaurant} hoursFirst={params.at === "hours"} />
			)}
		</ManagedRestaurant>
	);
};

export default RestaurantProfileScreen;
