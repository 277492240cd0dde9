import { useFormik } from "formik";
import { useEffect, useRef } from "react";
import { useToast } from "../context/AppContext";
import useErrorText from "./useErrorText";

/**
 * Formik, with one way to fail: what `onSubmit` throws becomes `status`, which `FormSubmit` shows
 * above the button, and the input stays as it is. Someone who left meanwhile is told in a toast.
 */
const useForm = ({ onSubmit, ...options }) => {
	const toast = useToast();
	const errorText = useErrorText();
	const open = useRef(false);
	useEffect(() => {
		open.current = true;
		return () => void (open.current = false);
	}, []);

	return useFormik({
		...options,
		onSubmit: async (values, form) => {
			form.setStatus(undefined);
			try {
				await onSubmit(values, form);
			} catch (error) {
				if (open.current) form.setStatus(error);
				else toast(errorText(error));
			}
		},
	});
};

export default useForm;
