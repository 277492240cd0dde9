import TranslationFilesScreen from "../../screens/editor/TranslationFilesScreen";
import MenuImportScreen from "../../screens/manager/MenuImportScreen";

export default {
	root: {
		MenuImport: {
			screen: MenuImportScreen,
			path: "manage/:restaurantId/import",
			roles: ["manager"],
		},
		TranslationFiles: {
			screen: TranslationFilesScreen,
			path: "editorial/:restaurantId/files",
			roles: ["editor"],
		},
	},
	profile: {},
};
