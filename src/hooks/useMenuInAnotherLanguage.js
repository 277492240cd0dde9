import { useQuery } from "@tanstack/react-query";
import { LANGUAGES } from "../../functions/domain/codes.js";
import { useServices } from "../context/AppContext";
import { pageKey } from "./useRestaurant";

/**
 * While `wanted`, a menu's saved copy in whichever language: `{data, savedAt, language}`. The newest
 * is taken, as its allergens are the least likely to have changed.
 */
const useMenuInAnotherLanguage = (restaurantId, wanted) => {
	const { persisted } = useServices();
	const readIn = async (language) => {
		const copy = await persisted.copies.read(pageKey(restaurantId, `menu/${language}`));
		return copy && { data: copy.data, savedAt: copy.savedAt, language };
	};
	const { data } = useQuery({
		queryKey: ["saved menus", restaurantId],
		queryFn: async () => {
			const copies = (await Promise.all(LANGUAGES.map(readIn))).filter(Boolean);
			return copies.sort((a, b) => b.savedAt - a.savedAt)[0] ?? null;
		},
		enabled: wanted,
	});
	return wanted ? data : null;
};

export default useMenuInAnotherLanguage;
