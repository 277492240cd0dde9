import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { PUSH_CHANNEL } from "../../functions/domain/accountSchemas.js";
import { within } from "./refusals";

// Without a connection, iOS never answers a request for the token.
const SYSTEM_TIMEOUT_MS = 15_000;

const SHOWN_WHILE_OPEN = {
	shouldShowBanner: true,
	shouldShowList: true,
	shouldPlaySound: true,
	shouldSetBadge: false,
};

const permissionOf = ({ granted, canAskAgain }) => {
	if (granted) return "granted";
	return canAskAgain ? "askable" : "blocked";
};

/** The phone's own push channel: FCM on Android and APNs on iOS. */
export const createPushGateway = () => {
	Notifications.setNotificationHandler({ handleNotification: async () => SHOWN_WHILE_OPEN });

	return {
		platform: Platform.OS,

		/** "granted", "askable", or "blocked" where only the phone's settings can allow it. */
		permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

		/** The phone's token, or null where it is not allowed or has none. */
		register: async ({ ask = true, channelName = "Taula" } = {}) => {
			try {
				// Android asks for the permission only once a channel exists.
				if (Platform.OS === "android")
					await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
						name: channelName,
						importance: Notifications.AndroidImportance.HIGH,
					});
				const { granted } = ask
					? await Notifications.requestPermissionsAsync()
					: await Notifications.getPermissionsAsync();
				if (!granted) return null;
				return (await within(SYSTEM_TIMEOUT_MS, Notifications.getDevicePushTokenAsync())).data;
			} catch {
				return null;
			}
		},

		/** Gives the token up, as far as the phone can, and removes the notifications on show. */
		unregister: () =>
			Promise.allSettled([
				Notifications.dismissAllNotificationsAsync(),
				within(SYSTEM_TIMEOUT_MS, Notifications.unregisterForNotificationsAsync()),
			]),

		/** Calls back when the app returns to the front: permission and token may have changed. */
		onResume: (listener) => {
			const subscription = AppState.addEventListener("change", (state) => {
				if (state === "active") listener();
			});
			return () => subscription.remove();
		},

		/** Calls back with the link of each tapped notification, also the one that launched the app. */
		onOpen: (listener) => {
			const open = (response) => {
				const url = response?.notification.request.content.data?.url;
				if (typeof url !== "string") return;
				Notifications.clearLastNotificationResponse();
				listener(url);
			};
			const subscription = Notifications.addNotificationResponseReceivedListener(open);
			open(Notifications.getLastNotificationResponse());
			return () => subscription.remove();
		},
	};
};
