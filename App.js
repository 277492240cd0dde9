import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashBoundary from "./src/components/global/CrashBoundary";
import FeedbackHost from "./src/components/global/FeedbackHost";
import SessionHost from "./src/components/global/SessionHost";
import ThemeProvider from "./src/components/global/ThemeProvider";
import AppProvider from "./src/context/AppProvider";
import AppNavigator from "./src/navigation/AppNavigator";

const App = ({ services }) => (
	<GestureHandlerRootView>
		<SafeAreaProvider>
			<AppProvider services={services}>
				<ThemeProvider>
					<StatusBar style="dark" />

					<CrashBoundary>
						<AppNavigator />
					</CrashBoundary>

					<FeedbackHost />
					<SessionHost />
				</ThemeProvider>
			</AppProvider>
		</SafeAreaProvider>
	</GestureHandlerRootView>
);

export default App;
