import { useField } from "formik";
import TextField from "./TextField";

/** A TextField bound to the surrounding Formik form. Its error shows once it has been left. */
const FormField = ({ name, ...props }) => {
	const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
	return (
		<TextField
			value={value}
			onChangeText={(text) => setValue(text)}
			onBlur={() => setTouched(true)}
			error={touched ? error : undefined}
			{...props}
		/>
	);
};

export default FormField;
