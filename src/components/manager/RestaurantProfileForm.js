import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { profileSchema } from "../../../functions/domain/restaurantSchemas.js";
import { useConfirm, useServices, useToast } from "../../context/AppContext";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useForm from "../../hooks/useForm";
import usePhotoPicker from "../../hooks/usePhotoPicker";
import { clashes, differences, profileOf } from "../../utils/profileForm";
import FormSubmit from "../global/FormSubmit";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import HoursEditor from "./HoursEditor";
import RestaurantDetailsFields from "./RestaurantDetailsFields";
import RestaurantPhotos from "./RestaurantPhotos";

/** Sends only what was changed, and asks before replacing what someone else saved meanwhile. */
const RestaurantProfileForm = ({ restaurant }) => {
	const { t } = useTranslation("manage");
	const { staff } = useServices();
	const confirm = useConfirm();
	const toast = useToast();

	const mayOverwrite = (names) =>
		names.length === 0 ||
		confirm({
			title: t("profile.overwrite.title"),
			message: t("profile.overwrite.message", {
				fields: names.map((name) => t(`profile.${name}`)).join(", "),
			}),
			action: t("profile.overwrite.action"),
			destructive: true,
		});

	const form = useForm({
		initialValues: profileOf(restaurant),
		validationSchema: profileSchema,
		onSubmit: async (values) => {
			if (!(await mayOverwrite(clashes(form.initialValues, values, profileOf(restaurant))))) return;
			const changes = differences(form.initialValues, values).map((name) => [name, values[name]]);
			await picker.attach(values.photoUrls, () =>
				staff.saveRestaurant({ restaurantId: restaurant.id, ...Object.fromEntries(changes) }),
			);
			// What was typed while the save was under way stays, as a change.
			await form.setValues((current) => {
				form.resetForm({ values });
				return current;
			});
			toast(t("saved"));
		},
	});
	const picker = usePhotoPicker(restaurant.id, (url) =>
		form.setValues((values) => ({
			...values,
			photoUrls: [...new Set([...values.photoUrls, url])],
		})),
	);
	useDiscardGuard(form.dirty || picker.busy);

	return (
		<FormikProvider value={form}>
			<Screen
				white
				header={<ScreenHeader title={t("profile.title")} subtitle={restaurant.name} />}
				footer={<FormSubmit label={t("save")} disabled={!form.dirty || picker.busy} />}
			>
				<RestaurantPhotos
					urls={form.values.photoUrls}
					picker={picker}
					onChange={(urls) => form.setFieldValue("photoUrls", urls)}
				/>
				<RestaurantDetailsFields />
				<HoursEditor
					restaurant={restaurant}
					hours={form.values.hours}
					onChange={(hours) => form.setFieldValue("hours", hours)}
				/>
			</Screen>
		</FormikProvider>
	);
};

export default RestaurantProfileForm;
