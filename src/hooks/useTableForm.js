import { useEffect } from "react";
import { gotNoAnswer } from "../utils/waits";
import useAvailability from "./useAvailability";
import useForm from "./useForm";

/**
 * `useForm` for a form with TableFields, plus its `availability`. A refusal refreshes the times,
 * and a chosen time that is no longer among them is let go; the rest of the form stays. A time
 * `isUnchecked` until the server has offered it.
 */
const useTableForm = ({ restaurantId, changing, byPhone, onSubmit, ...options }) => {
	const form = useForm({
		...options,
		onSubmit: async (values) => {
			try {
				await onSubmit(values);
			} catch (error) {
				// A request that got no answer may have taken the table, and sending it again finds that out.
				if (!gotNoAnswer(error)) availability.refresh();
				throw error;
			}
		},
	});
	const { date, time, partySize } = form.values;
	const availability = useAvailability({
		restaurantId,
		date,
		time,
		partySize,
		bookingId: changing,
		byPhone,
	});

	const { setFieldValue } = form;
	const isUnchecked = Boolean(time && !availability.offer) && !gotNoAnswer(form.status);
	const isTimeGone = isUnchecked && availability.times !== undefined && !form.isSubmitting;
	useEffect(() => {
		if (isTimeGone) setFieldValue("time", "");
	}, [isTimeGone, setFieldValue]);

	return { ...form, availability, isUnchecked };
};

export default useTableForm;
