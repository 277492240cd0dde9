import { useAllergens, useLanguage, useServices } from "../context/AppContext";
import { useRestaurantPage } from "./useRestaurant";

/** A published menu in the visitor's language, withheld until their allergens are known. */
const useMenu = (restaurantId) => {
	const { guide } = useServices();
	const language = useLanguage((state) => state.language);
	const known = useAllergens((state) => state.known);
	const source = useRestaurantPage(restaurantId, `menu/${language}`, (observer) =>
		guide.watchMenu(restaurantId, language, observer),
	);
	return known ? source : { retry: source.retry };
};

export const dishesOf = (menu) => menu.sections.flatMap(({ dishes }) => dishes);

export default useMenu;
