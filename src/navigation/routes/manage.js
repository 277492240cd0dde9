import ClosuresScreen from "../../screens/manager/ClosuresScreen";
import InboxScreen from "../../screens/manager/InboxScreen";
import ManageScreen from "../../screens/manager/ManageScreen";
import PhoneBookingScreen from "../../screens/manager/PhoneBookingScreen";
import RestaurantProfileScreen from "../../screens/manager/RestaurantProfileScreen";
import SlotsScreen from "../../screens/manager/SlotsScreen";

const roles = ["manager"];

export default {
	profile: {
		Manage: { screen: ManageScreen, path: "manage", roles },
		Inbox: { screen: InboxScreen, path: "manage/:restaurantId/inbox", roles },
	},
	root: {
		RestaurantProfile: {
			screen: RestaurantProfileScreen,
			path: "manage/:restaurantId/profile",
			roles: [...roles, "editor"],
		},
		Slots: { screen: SlotsScreen, path: "manage/:restaurantId/slots", roles },
		Closures: { screen: ClosuresScreen, path: "manage/:restaurantId/closures", roles },
		PhoneBooking: { screen: PhoneBookingScreen, path: "manage/:restaurantId/phone-booking", roles },
	},
};
