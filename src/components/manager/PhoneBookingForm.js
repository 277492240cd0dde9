import { useNavigation } from "@react-navigation/native";
import { FormikProvider } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { phoneBookingSchema } from "../../../functions/domain/bookingSchemas.js";
import { ALLERGENS } from "../../../functions/domain/codes.js";
import { useServices, useToast } from "../../context/AppContext";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useFormat from "../../hooks/useFormat";
import useServiceDate from "../../hooks/useServiceDate";
import useTableForm from "../../hooks/useTableForm";
import { toggled } from "../../utils/lists";
import AppText from "../global/AppText";
import ChipGroup from "../global/ChipGroup";
import FormSubmit from "../global/FormSubmit";
import GuestFields from "../global/GuestFields";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import Section from "../global/Section";
import TableFields from "../global/TableFields";

/** A booking that a manager takes down, opening at `date` or today. It is confirmed at once. */
const PhoneBookingForm = ({ restaurant, date }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const navigation = useNavigation();
	const { manage, newId } = useServices();
	const toast = useToast();
	const today = useServiceDate(restaurant);
	const [bookingId] = useState(newId);

	const form = useTableForm({
		restaurantId: restaurant.id,
		byPhone: true,
		initialValues: {
			bookingId,
			restaurantId: restaurant.id,
			date: date > today ? date : today,
			partySize: 2,
			time: "",
			guestName: "",
			guestPhone: "",
			note: "",
			allergens: [],
		},
		validationSchema: phoneBookingSchema,
		onSubmit: async (booking) => {
			await manage.createPhoneBooking(booking);
			toast(t("decided.confirmed", { name: booking.guestName.trim() }));
			if (navigation.isFocused()) navigation.goBack();
		},
	});
	const { guestName, guestPhone, note, allergens } = form.values;
	const hasTyped = [guestName, guestPhone, note, allergens].some(({ length }) => length > 0);
	useDiscardGuard(hasTyped && !form.isSubmitting);

	return (
		<FormikProvider value={form}>
			<Screen
				white
				header={<ScreenHeader title={t("phoneBooking.title")} subtitle={restaurant.name} />}
				footer={
					<>
						<AppText variant="label">{format.table(form.values)}</AppText>
						<FormSubmit label={t("phoneBooking.submit")} />
					</>
				}
			>
				<TableFields restaurant={restaurant} />
				<Section title={t("phoneBooking.guest")}>
					<GuestFields country="ES" />
				</Section>
				<Section title={t("phoneBooking.allergens")}>
					<ChipGroup
						kind="allergens"
						label={t("inbox.allergens")}
						codes={ALLERGENS}
						selected={allergens}
						onPress={(code) => form.setFieldValue("allergens", toggled(allergens, code))}
					/>
				</Section>
			</Screen>
		</FormikProvider>
	);
};

export default PhoneBookingForm;
