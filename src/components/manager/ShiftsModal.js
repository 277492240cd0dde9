import { FormikProvider } from "formik";
import Moon from "lucide-react-native/icons/moon";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { array, object } from "yup";
import { shiftsOn } from "../../../functions/domain/hours.js";
import { profileSchema } from "../../../functions/domain/restaurantSchemas.js";
import { parse } from "../../../functions/domain/validate.js";
import useForm from "../../hooks/useForm";
import useFormat from "../../hooks/useFormat";
import { capitalised } from "../../utils/formats";
import { withShifts } from "../../utils/profileForm";
import layout from "../../utils/styles/layout";
import { colors, space } from "../../utils/styles/theme";
import { readTime, typedTimeRule } from "../../utils/typedTime";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import FieldError from "../global/FieldError";
import IconButton from "../global/IconButton";
import IconText from "../global/IconText";
import Section from "../global/Section";
import SheetModal from "../global/SheetModal";
import OtherWeekdays from "./OtherWeekdays";
import TimeRangeFields from "./TimeRangeFields";

const schema = object({ shifts: array(object({ open: typedTimeRule, close: typedTimeRule })) });

/** Edits a weekday's shifts, and hands the whole week's hours to `onChange`. */
const ShiftsModal = ({ hours, weekday, onChange, onClose }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const form = useForm({
		initialValues: { shifts: shiftsOn(hours, weekday), alsoOn: [] },
		validationSchema: schema,
		onSubmit: (values) => {
			const week = withShifts(hours, [weekday, ...values.alsoOn], schema.cast(values).shifts);
			parse(profileSchema.pick(["hours"]), { hours: week });
			onChange(week);
			onClose();
		},
	});
	const { shifts, alsoOn } = form.values;
	const setShifts = (next) => {
		form.setTouched({}, false);
		form.setFieldValue("shifts", next);
	};

	const fieldsOf = (shift, index) => {
		const number = index + 1;
		const [open, close] = [shift.open, shift.close].map(readTime);
		return (
			<View key={index} role="group" aria-label={t("hours.shift", { number })} style={layout.stack}>
				<TimeRangeFields
					start={{ name: `shifts.${index}.open`, label: t("hours.opens") }}
					end={{ name: `shifts.${index}.close`, label: t("hours.closes") }}
				>
					<IconButton
						icon={Trash}
						color={colors.muted}
						label={t("hours.remove", { number })}
						onPress={() => setShifts(shifts.filter((other) => other !== shift))}
						style={styles.remove}
					/>
				</TimeRangeFields>
				{open && close && close <= open && (
					<IconText icon={Moon} text={t("hours.nextDay", { time: close })} />
				)}
			</View>
		);
	};

	return (
		<FormikProvider value={form}>
			<SheetModal
				title={capitalised(format.weekday(weekday))}
				dirty={form.dirty}
				onClose={onClose}
				footer={
					<>
						<FieldError error={form.status} />
						<AppButton label={t("done")} onPress={() => form.submitForm()} />
					</>
				}
			>
				{shifts.length === 0 && <AppText color={colors.muted}>{t("hours.closedHint")}</AppText>}
				{shifts.map(fieldsOf)}
				<AppButton
					variant="tonal"
					compact
					icon={Plus}
					label={t("hours.add")}
					onPress={() => setShifts([...shifts, { open: "", close: "" }])}
				/>
				<Section variant="label" title={t("hours.sameOn")}>
					<OtherWeekdays
						label={t("hours.sameOn")}
						besides={weekday}
						value={alsoOn}
						onChange={(weekdays) => form.setFieldValue("alsoOn", weekdays)}
					/>
				</Section>
			</SheetModal>
		</FormikProvider>
	);
};

const styles = StyleSheet.create({
	remove: { marginTop: 9, marginRight: -space.s },
});

export default ShiftsModal;
