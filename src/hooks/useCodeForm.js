import { useState } from "react";
import { useLanguage, useServices } from "../context/AppContext";
import useForm from "./useForm";

/**
 * A form in two steps: the first mails a code for this `purpose`, and the second hands the form,
 * cast by `schema`, to `onCode`. `sentTo` is the address that the code went to, or null before.
 */
const useCodeForm = ({ purpose, initialValues, requestSchema, schema, onCode }) => {
	const { account, newId } = useServices();
	const language = useLanguage((state) => state.language);
	const [sentTo, setSentTo] = useState(null);

	// The id changes only with an answer, so a retry does not replace a code that is on its way.
	const [requestId, setRequestId] = useState(newId);
	const request = async (email) => {
		const sent = await account.requestCode({ purpose, language, email, requestId });
		setRequestId(newId());
		return sent;
	};

	const form = useForm({
		initialValues: { code: "", ...initialValues },
		validationSchema: sentTo ? schema : requestSchema,
		onSubmit: async (values, { resetForm }) => {
			if (sentTo) return onCode(schema.cast(values));
			setSentTo((await request(values.email)).email);
			return resetForm({ values });
		},
	});

	const startOver = () => {
		setSentTo(null);
		form.resetForm({ values: { ...form.values, code: "" } });
	};
	return { form, sentTo, resend: () => request(sentTo), startOver };
};

export default useCodeForm;
