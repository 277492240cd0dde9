import { fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import "../../index";
import PhoneMap from "../../src/services/PhoneMap";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
// Jest loads Firebase's build for Node. `npm run bundles` checks that phones get their own.
jest.mock("firebase/auth", () => {
	const auth = jest.requireActual("firebase/auth");
	return { ...auth, getReactNativePersistence: () => auth.inMemoryPersistence };
});
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
	expoConfig: {
		extra: {
			firebase: { apiKey: "key", projectId: "demo-phone" },
			hasMapsKey: { android: true, ios: false },
		},
	},
}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-calendar/legacy", () => ({
	createEventInCalendarAsync: jest.fn(),
	requestCalendarPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock("expo-location", () => ({
	Accuracy: {},
	getForegroundPermissionsAsync: async () => ({ granted: true }),
	requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
	getLastKnownPositionAsync: async () => null,
	getCurrentPositionAsync: jest.fn(() => new Promise(() => {})),
}));
jest.mock("react-native-maps", () => ({
	__esModule: true,
	default: "MapView",
	Marker: "Marker",
	Circle: "Circle",
	PROVIDER_GOOGLE: "google",
}));

// The phone's own entry point made these. The app is not started, so nothing is sent anywhere.
const [[Root]] = registerRootComponent.mock.calls;
const { services } = Root().props;

test("the entry point hands in Google's map only with its key, and photos from its own project", () => {
	expect(services.Map).toBe(Platform.OS === "android" ? PhoneMap : null);
	const id = "a".repeat(32);
	expect(services.media.source(`https://elsewhere.test/photo/${id}`, 200).uri).toBe(
		`https://europe-west1-demo-phone.cloudfunctions.net/photo/${id}?size=small`,
	);
});

test("the map is Google's, frames its pins and reports a tapped one", async () => {
	const onPinPress = jest.fn();
	await render(
		<PhoneMap
			pins={[{ id: "remei", name: "Remei", lat: 41.4, lng: 2.15 }]}
			onPinPress={onPinPress}
		/>,
	);
	expect(screen.root.props).toMatchObject({
		provider: "google",
		initialRegion: { latitude: 41.4, longitude: 2.15 },
	});
	await fireEvent.press(screen.getByLabelText("Remei"));
	expect(onPinPress).toHaveBeenCalledWith("remei");
});

test("location asks nothing unless told to, and gives up on a fix after five seconds", async () => {
	jest.useFakeTimers();
	const unasked = services.location.find({ ask: false }).catch(({ reason }) => reason);
	await jest.advanceTimersByTimeAsync(5000);
	jest.useRealTimers();
	expect(await unasked).toBe("location-unknown");
	expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
	expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
	await expect(services.location.find({ ask: true })).rejects.toMatchObject({
		reason: "location-denied",
	});
});

test("directions open the phone's own maps app, and a booking its calendar", async () => {
	Linking.openURL.mockResolvedValue();
	await services.device.directions({ lat: 41.4, lng: 2.15, name: "Pa & Vi (Born)" });
	expect(Linking.openURL).toHaveBeenCalledWith(
		Platform.select({
			ios: "maps://?daddr=41.4,2.15&q=Pa%20%26%20Vi%20Born",
			android: "geo:41.4,2.15?q=41.4,2.15(Pa%20%26%20Vi%20Born)",
		}),
	);
	await services.calendar.add({ title: "Table", start: 1000, end: 2000 });
	expect(createEventInCalendarAsync).toHaveBeenCalledWith({
		title: "Table",
		startDate: new Date(1000),
		endDate: new Date(2000),
	});
});
