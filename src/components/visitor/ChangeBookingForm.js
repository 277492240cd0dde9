import { useNavigation } from "@react-navigation/native";
import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { changeSchema } from "../../../functions/domain/bookingSchemas.js";
import { useServices, useToast } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import { useCard } from "../../hooks/useGuide";
import useTableForm from "../../hooks/useTableForm";
import Notice from "../global/Notice";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import TableFields from "../global/TableFields";
import BookingFooter from "./BookingFooter";

const ChangeBookingForm = ({ booking }) => {
	const { t } = useTranslation("booking");
	const format = useFormat();
	const navigation = useNavigation();
	const toast = useToast();
	const { bookings } = useServices();
	const { id: bookingId, restaurantId, date, time, partySize } = booking;
	const card = useCard(restaurantId);

	const form = useTableForm({
		restaurantId,
		changing: bookingId,
		initialValues: { bookingId, date, time, partySize },
		validationSchema: changeSchema,
		onSubmit: async (values) => {
			await bookings.changeBooking(values);
			toast(t("outcome.pending.title"));
			if (navigation.isFocused()) navigation.goBack();
		},
	});

	return (
		<FormikProvider value={form}>
			<Screen
				white
				header={
					<ScreenHeader title={t("change.title")} subtitle={card?.name ?? booking.restaurantName} />
				}
				footer={<BookingFooter label={t("change.submit")} disabled={!form.dirty} />}
			>
				<Notice
					title={t("change.now", { table: format.table(booking) })}
					message={t("change.hint")}
				/>
				<TableFields restaurant={card} />
			</Screen>
		</FormikProvider>
	);
};

export default ChangeBookingForm;
