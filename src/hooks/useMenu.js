import { sortedMasksOf } from "../../functions/domain/allergens.js";
import { useGuideStore, useLanguage, useServices } from "../context/AppContext";
import { useCard } from "./useGuide";
import useKnownAllergens from "./useKnownAllergens";
import useMenuInAnotherLanguage from "./useMenuInAnotherLanguage";
import { useRestaurantPage } from "./useRestaurant";

/**
 * A published menu in the visitor's language, withheld until their allergens are known. A saved copy
 * that cannot be renewed is `outdated` if the guide has since heard of other allergens. Where the
 * only copy is in another language, `language` names it.
 */
const useMenu = (restaurantId) => {
	const { guide } = useServices();
	const language = useLanguage((state) => state.language);
	const allergens = useKnownAllergens();
	const own = useRestaurantPage(restaurantId, `menu/${language}`, (observer) =>
		guide.watchMenu(restaurantId, language, observer),
	);
	const hasFailed = Boolean(restaurantId && own.error) && own.data === undefined;
	const source = { ...own, ...useMenuInAnotherLanguage(restaurantId, hasFailed) };
	const guideCheckedAt = useGuideStore((state) => state.savedAt);
	const card = useCard(restaurantId);
	const outdated =
		Boolean(card && source.savedAt && source.error) &&
		guideCheckedAt > source.savedAt &&
		String(sortedMasksOf(dishesOf(source.data))) !== String(card.allergenMasks);
	return allergens.data ? { ...source, outdated } : allergens;
};

export const dishesOf = (menu) => menu.sections.flatMap(({ dishes }) => dishes);

export default useMenu;
