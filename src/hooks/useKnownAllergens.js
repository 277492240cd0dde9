import { useAllergens, useSession } from "../context/AppContext";

/** The visitor's allergens as a source, which has no `data` until the profile's are among them. */
const useKnownAllergens = () => {
	const { chosen, known } = useAllergens();
	const error = useSession((session) => session.profileError);
	const retry = useSession((session) => session.retryProfile);
	return known ? { data: chosen } : { error, retry };
};

export default useKnownAllergens;
