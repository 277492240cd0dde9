import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ThemeProvider from "./src/components/global/ThemeProvider";
import AppProvider from "./src/context/AppProvider";
import AppRoot from "./src/navigation/AppRoot";

const App = ({ services }) => (
	<GestureHandlerRootView>
		<SafeAreaProvider>
			<AppProvider services={services}>
				<ThemeProvider>
					<StatusBar style="dark" />
					<AppRoot />
				</ThemeProvider>
			</AppProvider>
		</SafeAreaProvider>
	</GestureHandlerRootView>
);

export default App;
