import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { object } from "yup";
import { noteRule } from "../../../functions/domain/bookingSchemas.js";
import { LIMITS } from "../../../functions/domain/limits.js";
import useDecide from "../../hooks/useDecide";
import useForm from "../../hooks/useForm";
import useFormat from "../../hooks/useFormat";
import AppText from "../global/AppText";
import FormField from "../global/FormField";
import FormSubmit from "../global/FormSubmit";
import Notice from "../global/Notice";
import SheetModal from "../global/SheetModal";

// A guest who was promised a table is owed a reason.
const SCHEMAS = {
	declined: object({ reason: noteRule }),
	cancelled: object({ reason: noteRule.required("reason-required") }),
};

/** Declines a request or cancels a confirmed booking, as `status` says. Neither can be undone. */
const TurnDownModal = ({ booking, status, onClose }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const decide = useDecide();
	const form = useForm({
		initialValues: { reason: "" },
		validationSchema: SCHEMAS[status],
		onSubmit: async ({ reason }) => {
			await decide(booking, status, reason);
			onClose();
		},
	});

	return (
		<FormikProvider value={form}>
			<SheetModal
				title={t(`turnDown.${status}.title`)}
				dirty={form.dirty}
				onClose={onClose}
				footer={<FormSubmit variant="danger" label={t(`turnDown.${status}.action`)} />}
			>
				<View>
					<AppText variant="strong">{booking.guestName}</AppText>
					<AppText variant="small">{format.table(booking)}</AppText>
				</View>
				<FormField
					name="reason"
					label={t(status === "declined" ? "turnDown.optionalReason" : "turnDown.reason")}
					hint={booking.userId ? t("turnDown.hint") : undefined}
					limit={LIMITS.noteLength}
					multiline
					numberOfLines={3}
				/>
				{!booking.userId && <Notice tone="warning" message={t("turnDown.callThem")} />}
			</SheetModal>
		</FormikProvider>
	);
};

export default TurnDownModal;
