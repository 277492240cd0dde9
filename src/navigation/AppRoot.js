import { useState } from "react";
import CrashBoundary from "../components/global/CrashBoundary";
import CrashScreen from "../components/global/CrashScreen";
import FeedbackHost from "../components/global/FeedbackHost";
import SessionHost from "../components/global/SessionHost";
import AppNavigator from "./AppNavigator";
import { HOME } from "./ScreenBoundary";

/**
 * All that the app shows. After a crash outside any screen it starts anew from Discover, and not
 * from the link that launched it, which may be the cause.
 */
const AppRoot = () => {
	const [initialState, setInitialState] = useState();
	const fallback = (retry) => (
		<CrashScreen
			onHome={() => {
				setInitialState(HOME);
				retry();
			}}
		/>
	);
	return (
		<CrashBoundary fallback={fallback}>
			<FeedbackHost>
				<AppNavigator initialState={initialState} />
			</FeedbackHost>
			<SessionHost />
		</CrashBoundary>
	);
};

export default AppRoot;
