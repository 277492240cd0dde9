import { useTranslation } from "react-i18next";
import { restaurantSchema } from "../../functions/domain/restaurantSchemas.js";
import { useToast } from "../context/AppContext";
import { picked } from "../utils/profileForm";
import useForm from "./useForm";
import useRestaurantSave from "./useRestaurantSave";

/**
 * A form for some of a restaurant's fields, in `groups` that belong together. Only the groups that
 * were changed are sent, so what a colleague has saved in the others meanwhile stays.
 */
const useRestaurantFields = (restaurant, groups, { extra, onSaved }) => {
	const { t } = useTranslation();
	const toast = useToast();
	const initial = { ...picked(restaurant, groups.flat()), ...extra };
	const { saved, unsaved, save } = useRestaurantSave(restaurant, initial);
	return useForm({
		initialValues: saved,
		validationSchema: restaurantSchema.pick(groups.flat()),
		onSubmit: async (values) => {
			const names = unsaved(values);
			const changed = groups.filter((group) => group.some((name) => names.includes(name)));
			await save(values, changed.flat());
			toast(t("saved"));
			onSaved();
		},
	});
};

export default useRestaurantFields;
