import { useTranslation } from "react-i18next";
import { isDate } from "../../../functions/domain/time.js";
import ManagedRestaurant from "../../components/manager/ManagedRestaurant";
import PhoneBookingForm from "../../components/manager/PhoneBookingForm";

const PhoneBookingScreen = ({ route: { params } }) => {
	const { t } = useTranslation("manage");
	return (
		<ManagedRestaurant
			restaurantId={params.restaurantId}
			title={t("phoneBooking.title")}
			skeleton="form"
		>
			{(restaurant) => (
				<PhoneBookingForm
					restaurant={restaurant}
					date={isDate(params.date) ? params.date : undefined}
				/>
			)}
		</ManagedRestaurant>
	);
};

export default PhoneBookingScreen;
