import { useFormik } from "formik";

/**
 * Formik, with one way to fail: what `onSubmit` throws becomes `status`, which `FormSubmit` shows
 * above the button, and the input stays as it is.
 */
const useForm = ({ onSubmit, ...options }) =>
	useFormik({
		...options,
		onSubmit: async (values, form) => {
			form.setStatus(undefined);
			try {
				await onSubmit(values, form);
			} catch (error) {
				form.setStatus(error);
			}
		},
	});

export default useForm;
