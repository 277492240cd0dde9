import { useTranslation } from "react-i18next";
import AssignManagerForm from "../../components/editor/AssignManagerForm";
import ManagerList from "../../components/editor/ManagerList";
import Loadable from "../../components/global/Loadable";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import { useStaffRestaurant } from "../../hooks/useStaffData";

const RestaurantManagersScreen = ({ route }) => {
	const { t } = useTranslation("editorial");
	const source = useStaffRestaurant(route.params.restaurantId);
	return (
		<Screen header={<ScreenHeader title={t("managers.title")} subtitle={source.data?.name} />}>
			<Loadable source={source}>
				{(restaurant) => (
					<>
						<AssignManagerForm restaurant={restaurant} />
						<ManagerList restaurant={restaurant} />
					</>
				)}
			</Loadable>
		</Screen>
	);
};

export default RestaurantManagersScreen;
