import { createNativeStackNavigator } from "@react-navigation/native-stack";
import RoleGate from "./RoleGate";
import ScreenBoundary from "./ScreenBoundary";

const Stack = createNativeStackNavigator();

// A screen that a link turns to another restaurant, dish or booking starts afresh.
const subjectOf = ({ params }) => [params?.restaurantId, params?.dishId, params?.bookingId].join();

const StackNavigator = ({ routes }) => {
	const frame = ({ navigation, route, children }) => {
		const { roles } = routes[route.name];
		return (
			<ScreenBoundary key={subjectOf(route)} navigation={navigation} route={route}>
				{roles ? <RoleGate roles={roles}>{children}</RoleGate> : children}
			</ScreenBoundary>
		);
	};
	return (
		<Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={frame}>
			{Object.entries(routes).map(([name, { screen }]) => (
				<Stack.Screen key={name} name={name} component={screen} />
			))}
		</Stack.Navigator>
	);
};

export default StackNavigator;
