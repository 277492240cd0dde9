import { useField, useFormikContext } from "formik";
import { readTime } from "../../utils/typedTime";
import FormField from "../global/FormField";

/** A time of day. Once it is left, it shows how it was read. */
const TimeField = ({ name, ...props }) => {
	const [{ value }] = useField(name);
	const { setFieldValue, setFieldTouched } = useFormikContext();
	const tidy = () => {
		setFieldTouched(name, true, false);
		setFieldValue(name, readTime(value) ?? value);
	};
	return <FormField name={name} inputMode="decimal" selectTextOnFocus onBlur={tidy} {...props} />;
};

export default TimeField;
