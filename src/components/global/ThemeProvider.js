import { loadAsync } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { PaperProvider } from "react-native-paper";
import { typefaceFor } from "../../config/fonts";
import { paperThemeFor } from "../../config/themes";
import { useLanguage } from "../../context/AppContext";

preventAutoHideAsync();

/** Gives the app its theme, in the typeface of its language. The splash stays until the first. */
const ThemeProvider = ({ children }) => {
	const typeface = useLanguage((state) => typefaceFor(state.language));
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

	return theme && <PaperProvider theme={theme}>{children}</PaperProvider>;
};

export default ThemeProvider;
