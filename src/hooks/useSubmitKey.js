import { useOnline } from "../context/AppContext";

/** Props for a form's last field, whose return key then does what the form's button does. */
const useSubmitKey = ({ isSubmitting, submitForm }) => {
	const online = useOnline();
	return { enterKeyHint: "done", onSubmitEditing: () => online && !isSubmitting && submitForm() };
};

export default useSubmitKey;
