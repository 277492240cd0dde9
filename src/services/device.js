import NetInfo from "@react-native-community/netinfo";
import { getLocales } from "expo-localization";
import { AppState, Linking, Platform } from "react-native";
import { Refusal } from "../../functions/domain/Refusal.js";

// Whether the server answers is learnt from the server, so NetInfo need not probe anyone else's.
NetInfo.configure({ reachabilityShouldRun: () => false });

const open = (url) =>
	Linking.openURL(url).catch(() => {
		throw new Refusal("no-app");
	});

export const device = {
	/** The phone's languages, the preferred one first. */
	languages: () => getLocales().map(({ languageCode }) => languageCode),
	region: () => getLocales()[0].regionCode,
	watchConnection: (listener) =>
		NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
	/** Calls the listener each time the user comes back to the app. */
	onReturn: (listener) => {
		const subscription = AppState.addEventListener(
			"change",
			(state) => state === "active" && listener(),
		);
		return () => subscription.remove();
	},
	openSettings: () => Linking.openSettings(),
	call: (phone) => open(`tel:${encodeURIComponent(phone)}`),
	write: (address) => open(`mailto:${encodeURI(address)}`),
	directions: ({ lat, lng, name }) => {
		const label = encodeURIComponent(name.replace(/[()]/g, ""));
		return open(
			Platform.OS === "ios"
				? `maps://?daddr=${lat},${lng}&q=${label}`
				: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
		);
	},
};
