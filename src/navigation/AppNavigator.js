import {
	getStateFromPath,
	NavigationContainer,
	useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { navigationTheme } from "../config/themes";
import { useLanguage, useServices } from "../context/AppContext";
import WelcomeScreen from "../screens/visitor/WelcomeScreen";
import { linking, SCHEME } from "./links";
import { ROOT_ROUTES } from "./routes";
import StackNavigator from "./StackNavigator";
import TabNavigator from "./TabNavigator";

const ROUTES = { Tabs: { screen: TabNavigator }, ...ROOT_ROUTES };

const AppNavigator = ({ initialState }) => {
	const { push } = useServices();
	const hasLanguage = useLanguage((state) => state.isChosen);
	const navigation = useNavigationContainerRef();
	const [ready, setReady] = useState(false);

	// A tapped notification carries a link.
	useEffect(() => {
		if (!ready) return undefined;
		return push.onOpen((url) => {
			const state = getStateFromPath(url.replace(SCHEME, ""), linking.config);
			if (state) navigation.dispatch(linking.getActionFromState(state, linking.config));
		});
	}, [ready, push, navigation]);

	if (!hasLanguage) return <WelcomeScreen />;
	return (
		<NavigationContainer
			ref={navigation}
			linking={linking}
			initialState={initialState}
			theme={navigationTheme}
			documentTitle={{ enabled: false }}
			onReady={() => setReady(true)}
		>
			<StackNavigator routes={ROUTES} />
		</NavigationContainer>
	);
};

export default AppNavigator;
