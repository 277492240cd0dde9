import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { profileSchema } from "../../../functions/domain/restaurantSchemas.js";
import { useConfirm, useToast } from "../../context/AppContext";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useForm from "../../hooks/useForm";
import usePhotoPicker from "../../hooks/usePhotoPicker";
import useRestaurantSave from "../../hooks/useRestaurantSave";
import { clashes, profileOf } from "../../utils/profileForm";
import FormSubmit from "../global/FormSubmit";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import HoursEditor from "./HoursEditor";
import RestaurantDetailsFields from "./RestaurantDetailsFields";
import RestaurantPhotos from "./RestaurantPhotos";

const schema = profileSchema.omit(["closures"]);

/** Sends only what was changed, and asks before replacing what someone else saved meanwhile. */
const RestaurantProfileForm = ({ restaurant, hoursFirst }) => {
	const { t } = useTranslation("manage");
	const confirm = useConfirm();
	const toast = useToast();
	const { saved, known, unsaved, save } = useRestaurantSave(restaurant, profileOf(restaurant));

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
		initialValues: saved,
		validationSchema: schema,
		onSubmit: async (values) => {
			const names = unsaved(values);
			if (!(await mayOverwrite(clashes(names, known, profileOf(restaurant))))) return;
			await picker.attach(values.photoUrls, () => save(values, names));
			toast(t("saved"));
		},
	});
	const picker = usePhotoPicker(restaurant.id, (url) =>
		form.setValues((values) => ({
			...values,
			photoUrls: [...new Set([...values.photoUrls, url])],
		})),
	);
	const isChanged = unsaved(form.values).length > 0;
	useDiscardGuard(isChanged || picker.busy);

	const hoursEditor = (
		<HoursEditor
			restaurant={restaurant}
			hours={form.values.hours}
			onChange={(hours) => form.setFieldValue("hours", hours)}
		/>
	);

	return (
		<FormikProvider value={form}>
			<Screen
				white
				header={<ScreenHeader title={t("profile.title")} subtitle={restaurant.name} />}
				footer={<FormSubmit label={t("save")} disabled={!isChanged || picker.busy} />}
			>
				{hoursFirst && hoursEditor}
				<RestaurantPhotos
					urls={form.values.photoUrls}
					picker={picker}
					onChange={(urls) => form.setFieldValue("photoUrls", urls)}
				/>
				<RestaurantDetailsFields />
				{!hoursFirst && hoursEditor}
			</Screen>
		</FormikProvider>
	);
};

export default RestaurantProfileForm;
