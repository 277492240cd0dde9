import { useState } from "react";
import { useTranslation } from "react-i18next";
import { restaurantSchema } from "../../functions/domain/restaurantSchemas.js";
import { useServices, useToast } from "../context/AppContext";
import { differences } from "../utils/profileForm";
import useForm from "./useForm";

const picked = (object, names) =>
	Object.fromEntries(names.map((name) => [name, object[name] ?? null]));

/**
 * A form for some of a restaurant's fields, in `groups` that belong together. Only the groups that
 * were changed are sent, so what a colleague has saved in the others meanwhile stays.
 */
const useRestaurantFields = (restaurant, groups, { extra, onSaved }) => {
	const { t } = useTranslation();
	const { staff } = useServices();
	const toast = useToast();
	const [initialValues] = useState({ ...picked(restaurant, groups.flat()), ...extra });
	// What was sent without an answer may be stored, so it is sent again even if it was changed back.
	const [sent] = useState(() => new Set());
	return useForm({
		initialValues,
		validationSchema: restaurantSchema.pick(groups.flat()),
		onSubmit: async (values) => {
			for (const name of differences(initialValues, values)) sent.add(name);
			const changed = groups.filter((names) => names.some((name) => sent.has(name)));
			await staff.saveRestaurant({
				restaurantId: restaurant.id,
				...picked(values, changed.flat()),
			});
			toast(t("saved"));
			onSaved();
		},
	});
};

export default useRestaurantFields;
