import { useMemo, useState } from "react";
import { useAllergens, useSession } from "../context/AppContext";
import { toggled } from "../utils/lists";

/**
 * One menu's allergen filter, which starts from the visitor's allergens. Ticking and unticking is
 * remembered on the phone. Clearing the filter, or unticking what the profile holds, lasts for this
 * menu only, so the next one opens filtered again.
 */
const useMenuFilter = () => {
	const { chosen, onDevice, setOnDevice } = useAllergens();
	const inProfile = useSession((session) => session.profile?.allergens);
	const [lifted, setLifted] = useState([]);
	const active = useMemo(() => chosen.filter((code) => !lifted.includes(code)), [chosen, lifted]);

	return {
		active,
		/** The visitor's allergens that are not being filtered out. */
		lifted: chosen.filter((code) => lifted.includes(code)),
		toggle: (code) => {
			if (lifted.includes(code) || inProfile?.includes(code)) setLifted(toggled(lifted, code));
			else setOnDevice(toggled(onDevice, code));
		},
		clear: () => setLifted(chosen),
		restore: () => setLifted([]),
	};
};

export default useMenuFilter;
