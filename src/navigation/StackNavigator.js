import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Fragment } from "react";
import RoleGate from "./RoleGate";

const Stack = createNativeStackNavigator();

// A screen that a link turns to another restaurant, dish or booking starts afresh.
const subjectOf = ({ params }) => [params?.restaurantId, params?.dishId, params?.bookingId].join();

const StackNavigator = ({ routes }) => {
	const frame = ({ route, children }) => {
		const { roles } = routes[route.name];
		return (
			<Fragment key={subjectOf(route)}>
				{roles ? <RoleGate roles={roles}>{children}</RoleGate> : children}
			</Fragment>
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
