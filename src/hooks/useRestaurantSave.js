import { useState } from "react";
import { useServices } from "../context/AppContext";
import { differences, picked } from "../utils/profileForm";
import { gotNoAnswer } from "../utils/waits";

/**
 * Saves fields of a restaurant for a form that opened on `initial`. A save that got no answer may be
 * what is stored: it counts among the `known` values, and its fields stay `unsaved` even if they are
 * changed back.
 */
const useRestaurantSave = ({ id: restaurantId, menuRevision: revision }, initial) => {
	const { staff } = useServices();
	// Kept apart from Formik, whose reset would lose what is typed while a save is under way.
	const [known, setKnown] = useState([initial]);
	const [saved] = known;
	return {
		saved,
		known,
		unsaved: (values) => [
			...new Set([values, ...known].flatMap((each) => differences(saved, each))),
		],
		save: async (values, names) => {
			try {
				await staff.saveRestaurant({ restaurantId, revision, ...picked(values, names) });
			} catch (error) {
				if (gotNoAnswer(error)) setKnown((earlier) => [...earlier, values]);
				throw error;
			}
			setKnown([values]);
		},
	};
};

export default useRestaurantSave;
