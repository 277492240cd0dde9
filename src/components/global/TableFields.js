import { useFormikContext } from "formik";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import DatePicker from "./DatePicker";
import FieldError from "./FieldError";
import MidnightNotice from "./MidnightNotice";
import PartySizePicker from "./PartySizePicker";
import Section from "./Section";
import TimePicker from "./TimePicker";
import TimeZonePill from "./TimeZonePill";

/** The `date`, `partySize` and `time` of a form made with `useTableForm`. */
const TableFields = ({ restaurant }) => {
	const { t } = useTranslation("booking");
	const { values, errors, submitCount, setValues, setStatus, availability } = useFormikContext();

	const change = useCallback(
		(changes) => {
			setStatus(undefined);
			setValues((current) => ({ ...current, ...changes }));
		},
		[setStatus, setValues],
	);
	const changeDate = useCallback((date) => change({ date }), [change]);

	return (
		<>
			<DatePicker restaurant={restaurant} value={values.date} onChange={changeDate} />
			<PartySizePicker value={values.partySize} onChange={(partySize) => change({ partySize })} />
			<Section title={t("time")} aside={<TimeZonePill date={values.date} />}>
				<TimePicker
					restaurant={restaurant}
					availability={availability}
					table={values}
					onChange={change}
				/>
				{availability.offer && <MidnightNotice date={values.date} {...availability.offer} />}
				{submitCount > 0 && <FieldError error={errors.time} />}
			</Section>
		</>
	);
};

export default TableFields;
