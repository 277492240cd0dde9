import { CommonActions } from "@react-navigation/native";
import CrashBoundary from "../components/global/CrashBoundary";
import CrashScreen from "../components/global/CrashScreen";
import { useServices } from "../context/AppContext";

/** The navigation state of a fresh start: Discover, with nothing open. */
export const HOME = { routes: [{ name: "Tabs" }] };

/** Keeps a crash inside its screen, so that the forms and tabs around it stand. */
const ScreenBoundary = ({ navigation, route, children }) => {
	const { persisted } = useServices();
	const restaurantId = route.params?.restaurantId;

	// A damaged saved copy may be the cause.
	const forgetCopies = async () => restaurantId && persisted.forgetViewedPages(restaurantId);

	const fallback = (retry) => (
		<CrashScreen
			canGoBack={navigation.getState().routes[0].key !== route.key}
			onHome={route.name !== "Discover" && (() => navigation.dispatch(CommonActions.reset(HOME)))}
			onRetry={() => forgetCopies().then(retry)}
		/>
	);
	return <CrashBoundary fallback={fallback}>{children}</CrashBoundary>;
};

export default ScreenBoundary;
