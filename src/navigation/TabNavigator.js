import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import useFavourites from "../hooks/useFavourites";
import useMyBookings from "../hooks/useMyBookings";
import { TAB_ROUTES } from "./routes";
import StackNavigator from "./StackNavigator";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

// Followed from the start, so that their saved copies are there when the connection is not.
const KeepPersonalCopies = () => {
	useMyBookings();
	useFavourites();
	return null;
};

const TabNavigator = () => (
	<>
		<KeepPersonalCopies />
		<Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			{Object.entries(TAB_ROUTES).map(([name, routes]) => (
				<Tab.Screen key={name} name={name}>
					{() => <StackNavigator routes={routes} />}
				</Tab.Screen>
			))}
		</Tab.Navigator>
	</>
);

export default TabNavigator;
