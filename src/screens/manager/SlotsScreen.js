import { useTranslation } from "react-i18next";
import ManagedRestaurant from "../../components/manager/ManagedRestaurant";
import SlotEditor from "../../components/manager/SlotEditor";
import { WEEK } from "../../utils/formats";

const SlotsScreen = ({ route: { params } }) => {
	const { t } = useTranslation("manage");
	return (
		<ManagedRestaurant restaurantId={params.restaurantId} title={t("slots.title")}>
			{(restaurant) => (
				<SlotEditor
					restaurant={restaurant}
					firstWeekday={WEEK.find((weekday) => String(weekday) === params.weekday)}
				/>
			)}
		</ManagedRestaurant>
	);
};

export default SlotsScreen;
