import { FormikProvider } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { newRestaurantSchema } from "../../../functions/domain/restaurantSchemas.js";
import NamesakeNotice from "../../components/editor/NamesakeNotice";
import PlaceFields from "../../components/editor/PlaceFields";
import FormField from "../../components/global/FormField";
import FormSubmit from "../../components/global/FormSubmit";
import PriceAndCuisineFields from "../../components/global/PriceAndCuisineFields";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import Section from "../../components/global/Section";
import { useServices } from "../../context/AppContext";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useForm from "../../hooks/useForm";

const BLANK = {
	name: "",
	neighbourhood: "",
	placeRef: null,
	address: "",
	coordinates: "",
	lat: null,
	lng: null,
	priceLevel: 2,
	cuisines: [],
};

const NewRestaurantScreen = ({ navigation }) => {
	const { t } = useTranslation("editorial");
	const { editorial, newId } = useServices();
	const [restaurantId] = useState(newId);
	const form = useForm({
		initialValues: BLANK,
		validationSchema: newRestaurantSchema,
		onSubmit: async ({ coordinates, ...fields }) => {
			await editorial.createRestaurant({ restaurantId, ...fields });
			if (navigation.isFocused()) navigation.replace("EditorialRestaurant", { restaurantId });
		},
	});
	useDiscardGuard(form.dirty && !form.isSubmitting);

	return (
		<FormikProvider value={form}>
			<Screen
				white
				header={<ScreenHeader title={t("create.title")} subtitle={t("create.subtitle")} />}
				footer={<FormSubmit label={t("create.action")} />}
			>
				<FormField
					name="name"
					label={t("create.name")}
					autoCapitalize="words"
					autoCorrect={false}
				/>
				<NamesakeNotice name={form.values.name.trim()} ownId={restaurantId} />
				<Section title={t("place.title")}>
					<PlaceFields />
				</Section>
				<PriceAndCuisineFields />
			</Screen>
		</FormikProvider>
	);
};

export default NewRestaurantScreen;
