import { useNavigation } from "@react-navigation/native";
import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useRestaurantFields from "../../hooks/useRestaurantFields";
import { coordinatesText } from "../../utils/coordinates";
import FormSubmit from "../global/FormSubmit";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import PlaceFields from "./PlaceFields";

const GROUPS = [["neighbourhood", "placeRef"], ["address"], ["lat", "lng"]];

const PlaceForm = ({ restaurant }) => {
	const { t } = useTranslation("editorial");
	const navigation = useNavigation();
	const form = useRestaurantFields(restaurant, GROUPS, {
		extra: { coordinates: coordinatesText(restaurant) },
		onSaved: () => navigation.isFocused() && navigation.goBack(),
	});
	useDiscardGuard(form.dirty && !form.isSubmitting);

	return (
		<FormikProvider value={form}>
			<Screen
				white
				header={<ScreenHeader title={t("place.title")} subtitle={restaurant.name} />}
				footer={<FormSubmit label={t("save")} />}
			>
				<PlaceFields />
			</Screen>
		</FormikProvider>
	);
};

export default PlaceForm;
