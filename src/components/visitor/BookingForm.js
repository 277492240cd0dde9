import { useIsFocused, useNavigation } from "@react-navigation/native";
import { FormikProvider } from "formik";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { bookingSchema } from "../../../functions/domain/bookingSchemas.js";
import { useAllergens, useSession, useToast } from "../../context/AppContext";
import useBookingRequest from "../../hooks/useBookingRequest";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useFormat from "../../hooks/useFormat";
import { useLastPhone } from "../../hooks/useMyBookings";
import useTableForm from "../../hooks/useTableForm";
import { dotted } from "../../utils/formats";
import { fulfils } from "../../utils/myBookings";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import AppButton from "../global/AppButton";
import Card from "../global/Card";
import CheckRow from "../global/CheckRow";
import GuestFields from "../global/GuestFields";
import Notice from "../global/Notice";
import Screen from "../global/Screen";
import ScreenHeader from "../global/ScreenHeader";
import Section from "../global/Section";
import TableFields from "../global/TableFields";
import BookingFooter from "./BookingFooter";

/** Signed out, it leads through sign-in and waits underneath with its input. */
const BookingForm = ({ restaurant, table }) => {
	const { t } = useTranslation("booking");
	const format = useFormat();
	const navigation = useNavigation();
	const toast = useToast();
	const focused = useIsFocused();
	const { send, made } = useBookingRequest();
	const { user, profile } = useSession();
	const chosen = useAllergens((state) => state.chosen);
	const lastPhone = useLastPhone(Boolean(profile) && !profile.phone);
	const known = {
		guestName: profile?.displayName ?? "",
		guestPhone: profile?.phone ?? lastPhone ?? "",
	};

	const requestOf = ({ sharesAllergens, ...values }) => ({
		...values,
		allergens: sharesAllergens ? chosen : [],
	});
	const form = useTableForm({
		restaurantId: restaurant.id,
		initialValues: {
			restaurantId: restaurant.id,
			...table,
			...known,
			note: "",
			sharesAllergens: false,
		},
		validationSchema: bookingSchema,
		onSubmit: async (values) => {
			await send(requestOf(values));
			if (!navigation.isFocused()) toast(t("outcome.pending.title"));
		},
	});

	const fillBlanks = useEffectEvent(() => {
		for (const [name, value] of Object.entries(known))
			if (value && !form.values[name]) form.setFieldValue(name, value);
	});
	useEffect(() => fillBlanks(), [known.guestName, known.guestPhone]);

	const hasTyped = Object.entries({ ...known, note: "" }).some(
		([name, value]) => form.values[name] && form.values[name] !== value,
	);
	useDiscardGuard(hasTyped && !form.isSubmitting && !made);

	const isOver = Boolean(made) && !form.isSubmitting;
	const isSent = isOver && fulfils(made, requestOf(form.values));
	const showBooking = () =>
		navigation.replace("BookingDetail", { bookingId: made.id, sent: "true" });
	const moveOn = useEffectEvent(showBooking);
	useEffect(() => {
		if (isSent && focused) moveOn();
	}, [isSent, focused]);

	const changesNotSent = (
		<>
			<Notice tone="alert" message={t("reasons.changes-not-sent")} />
			<AppButton label={t("seeEarlier")} onPress={showBooking} />
		</>
	);
	const submit = user ? (
		<BookingFooter label={t("submit")} />
	) : (
		<BookingFooter label={t("signInToBook")} onPress={() => navigation.navigate("SignIn")} />
	);

	return (
		<FormikProvider value={form}>
			<Screen
				white
				header={
					<ScreenHeader
						title={t("title")}
						subtitle={dotted(restaurant.name, neighbourhoodLabel(restaurant.neighbourhood))}
					/>
				}
				footer={isOver && !isSent ? changesNotSent : submit}
			>
				<TableFields restaurant={restaurant} />
				<Section title={t("yourDetails")}>
					<GuestFields />
					{chosen.length > 0 && (
						<Card flush>
							<CheckRow
								title={t("shareAllergens")}
								subtitle={format.allergens(chosen)}
								checked={form.values.sharesAllergens}
								onPress={() => form.setFieldValue("sharesAllergens", !form.values.sharesAllergens)}
							/>
						</Card>
					)}
				</Section>
			</Screen>
		</FormikProvider>
	);
};

export default BookingForm;
