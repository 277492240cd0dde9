import { FormikProvider } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { profileSchema } from "../../../functions/domain/restaurantSchemas.js";
import { useConfirm, useServices, useToast } from "../../context/AppContext";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useForm from "../../hooks/useForm";
import usePhotoPicker from "../../hooks/usePhotoPicker";
import { clashes, differences, profileOf } from "../../utils/profileForm";
import { gotNoAnswer } from "../../utils/waits";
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
	const { staff } = useServices();
	const confirm = useConfirm();
	const toast = useToast();
	// Kept apart from Formik, whose reset would lose what is typed while a save is under way.
	const [saved, setSaved] = useState(() => profileOf(restaurant));
	// Saves that got no answer. Any of them may be what is stored, so their fields are sent again.
	const [unconfirmed, setUnconfirmed] = useState([]);
	const namesToSend = (values) => [
		...new Set([values, ...unconfirmed].flatMap((each) => differences(saved, each))),
	];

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
			const names = namesToSend(values);
			const known = [saved, values, ...unconfirmed];
			if (!(await mayOverwrite(clashes(names, known, profileOf(restaurant))))) return;
			const changes = Object.fromEntries(names.map((name) => [name, values[name]]));
			try {
				await picker.attach(values.photoUrls, () =>
					staff.saveRestaurant({ restaurantId: restaurant.id, ...changes }),
				);
			} catch (error) {
				if (gotNoAnswer(error)) setUnconfirmed([...unconfirmed, values]);
				throw error;
			}
			setUnconfirmed([]);
			setSaved(values);
			toast(t("saved"));
		},
	});
	const picker = usePhotoPicker(restaurant.id, (url) =>
		form.setValues((values) => ({
			...values,
			photoUrls: [...new Set([...values.photoUrls, url])],
		})),
	);
	const isChanged = namesToSend(form.values).length > 0;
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
