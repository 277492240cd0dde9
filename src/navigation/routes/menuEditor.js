import DishFormScreen from "../../screens/manager/DishFormScreen";
import MenuEditorScreen from "../../screens/manager/MenuEditorScreen";

const roles = ["manager", "editor"];

export default {
	root: {
		MenuEditor: { screen: MenuEditorScreen, path: "menu-editor/:restaurantId", roles },
		DishForm: { screen: DishFormScreen, path: "menu-editor/:restaurantId/dish", roles },
	},
};
