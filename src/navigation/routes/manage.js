import InboxScreen from "../../screens/manager/InboxScreen";
import ManageScreen from "../../screens/manager/ManageScreen";

const roles = ["manager"];

export default {
	profile: {
		Manage: { screen: ManageScreen, path: "manage", roles },
		Inbox: { screen: InboxScreen, path: "manage/:restaurantId/inbox", roles },
	},
	root: {},
};
