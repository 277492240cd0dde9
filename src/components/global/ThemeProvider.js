import { loadAsync } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { typefaceFor } from "../../config/fonts";
import { paperThemeFor } from "../../config/themes";
import { useLanguage } from "../../context/AppContext";
import layout from "../../utils/styles/layout";

preventAutoHideAsync();

/** Gives the app its theme, in the typeface of its language. The splash stays until the first. */
const ThemeProvider = ({ children }) => {
	const language = useLanguage((state) => state.language);
	const typeface = typefaceFor(language);
	const [theme, setTheme] = useState(null);

	useEffect(() => {
		let wanted = true;
		// A font that fails to load leaves the system's in its place.
		Promise.allSettled([loadAsync(typeface.files)]).then(() => {
			if (wanted) setTheme(paperThemeFor(typeface));
			hide();
		});
		return () => {
			wanted = false;
		};
	}, [typeface]);

	return (
		theme && (
			<View lang={language} style={layout.fill}>
				<PaperProvider theme={theme}>{children}</PaperProvider>
			</View>
		)
	);
};

export default ThemeProvider;
