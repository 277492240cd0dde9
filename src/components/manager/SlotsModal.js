import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useForm from "../../hooks/useForm";
import useTextScale from "../../hooks/useTextScale";
import { SLOT_STEPS, slotFormSchema, timesOf } from "../../utils/slotForm";
import { isOutsideHours } from "../../utils/slotPlan";
import layout from "../../utils/styles/layout";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import FormField from "../global/FormField";
import Notice from "../global/Notice";
import Segmented from "../global/Segmented";
import SheetModal from "../global/SheetModal";
import TimeField from "./TimeField";
import TimeRangeFields from "./TimeRangeFields";

/** Describes new slots for a weekday, starting from the `suggested` ones, or edits one `slot`. */
const SlotsModal = ({ hours, weekday, slot, suggested, onDone, onClose }) => {
	const { t } = useTranslation("manage");
	const { isLarge } = useTextScale();
	const form = useForm({
		initialValues: {
			several: !slot,
			from: slot?.time ?? suggested.from,
			to: suggested.to,
			step: 30,
			covers: String((slot ?? suggested).covers ?? ""),
		},
		validationSchema: slotFormSchema,
		onSubmit: (values) => {
			onDone(timesOf(values).map((time) => ({ weekday, time, covers: Number(values.covers) })));
			onClose();
		},
	});
	const { several, step } = form.values;
	const times = timesOf(form.values);
	const outside = times.filter((time) => isOutsideHours(hours, { weekday, time })).length;

	return (
		<FormikProvider value={form}>
			<SheetModal
				title={slot ? t("slots.edit", { time: slot.time }) : t("slots.addTimes")}
				dirty={form.dirty}
				onClose={onClose}
				footer={
					<AppButton label={slot ? t("done") : t("slots.add")} onPress={() => form.submitForm()} />
				}
			>
				{!slot && (
					<Segmented
						label={t("slots.addTimes")}
						options={[
							{ value: true, label: t("slots.several") },
							{ value: false, label: t("slots.single") },
						]}
						value={several}
						onChange={(value) => form.setFieldValue("several", value)}
					/>
				)}
				{several ? (
					<>
						<View style={isLarge ? layout.stack : layout.wideRow}>
							<AppText variant="label">{t("slots.every")}</AppText>
							<Segmented
								label={t("slots.every")}
								options={SLOT_STEPS.map((minutes) => ({
									value: minutes,
									label: t("slots.minutes", { minutes }),
								}))}
								value={step}
								onChange={(value) => form.setFieldValue("step", value)}
								style={!isLarge && layout.fill}
							/>
						</View>
						<TimeRangeFields
							start={{ name: "from", label: t("slots.from") }}
							end={{ name: "to", label: t("slots.to") }}
						/>
					</>
				) : (
					<TimeField name="from" label={t("slots.time")} />
				)}
				<FormField
					name="covers"
					label={t("slots.covers")}
					hint={t("slots.coversHint")}
					inputMode="numeric"
					selectTextOnFocus
				/>
				{several && times.length > 0 && (
					<Notice title={t("slots.preview", { count: times.length })} message={times.join(", ")} />
				)}
				{outside > 0 && <Notice tone="warning" message={t("slots.outside", { count: outside })} />}
			</SheetModal>
		</FormikProvider>
	);
};

export default SlotsModal;
