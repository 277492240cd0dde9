import BookingDetailScreen from "../../screens/visitor/BookingDetailScreen";
import BookingScreen from "../../screens/visitor/BookingScreen";
import ChangeBookingScreen from "../../screens/visitor/ChangeBookingScreen";
import DiscoverScreen from "../../screens/visitor/DiscoverScreen";
import DishResultsScreen from "../../screens/visitor/DishResultsScreen";
import DishScreen from "../../screens/visitor/DishScreen";
import FavouritesScreen from "../../screens/visitor/FavouritesScreen";
import FinderScreen from "../../screens/visitor/FinderScreen";
import MenuScreen from "../../screens/visitor/MenuScreen";
import MyBookingsScreen from "../../screens/visitor/MyBookingsScreen";
import ProfileScreen from "../../screens/visitor/ProfileScreen";
import RestaurantScreen from "../../screens/visitor/RestaurantScreen";
import ResultsScreen from "../../screens/visitor/ResultsScreen";
import WaiterScreen from "../../screens/visitor/WaiterScreen";

export default {
	discover: {
		Discover: { screen: DiscoverScreen, path: "" },
		Results: { screen: ResultsScreen, path: "results" },
	},
	finder: {
		Finder: { screen: FinderScreen, path: "finder" },
		Results: { screen: ResultsScreen, path: "finder/results" },
		DishResults: { screen: DishResultsScreen, path: "finder/dishes" },
	},
	bookings: {
		MyBookings: { screen: MyBookingsScreen, path: "bookings" },
	},
	profile: {
		Profile: { screen: ProfileScreen, path: "profile" },
		Favourites: { screen: FavouritesScreen, path: "favourites" },
	},
	root: {
		Restaurant: { screen: RestaurantScreen, path: "restaurants/:restaurantId" },
		Menu: { screen: MenuScreen, path: "restaurants/:restaurantId/menu" },
		Dish: { screen: DishScreen, path: "restaurants/:restaurantId/menu/:dishId" },
		Booking: { screen: BookingScreen, path: "restaurants/:restaurantId/book" },
		Waiter: { screen: WaiterScreen, path: "waiter" },
		BookingDetail: { screen: BookingDetailScreen, path: "bookings/:bookingId", roles: ["visitor"] },
		ChangeBooking: {
			screen: ChangeBookingScreen,
			path: "bookings/:bookingId/change",
			roles: ["visitor"],
		},
	},
};
