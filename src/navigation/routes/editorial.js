import EditorialRestaurantScreen from "../../screens/editor/EditorialRestaurantScreen";
import EditorialScreen from "../../screens/editor/EditorialScreen";
import NewRestaurantScreen from "../../screens/editor/NewRestaurantScreen";
import PreviewScreen from "../../screens/editor/PreviewScreen";
import PublishChecklistScreen from "../../screens/editor/PublishChecklistScreen";
import RestaurantManagersScreen from "../../screens/editor/RestaurantManagersScreen";
import RestaurantPlaceScreen from "../../screens/editor/RestaurantPlaceScreen";
import TranslationQueueScreen from "../../screens/editor/TranslationQueueScreen";

const at = (path, screen) => ({ screen, path: `editorial${path}`, roles: ["editor"] });

export default {
	profile: { Editorial: at("", EditorialScreen) },
	root: {
		NewRestaurant: at("/new", NewRestaurantScreen),
		EditorialRestaurant: at("/:restaurantId", EditorialRestaurantScreen),
		RestaurantPlace: at("/:restaurantId/place", RestaurantPlaceScreen),
		RestaurantManagers: at("/:restaurantId/managers", RestaurantManagersScreen),
		TranslationQueue: at("/:restaurantId/translate", TranslationQueueScreen),
		PublishChecklist: at("/:restaurantId/publish", PublishChecklistScreen),
		Preview: at("/:restaurantId/preview", PreviewScreen),
	},
};
