import {
	Accuracy,
	getCurrentPositionAsync,
	getForegroundPermissionsAsync,
	getLastKnownPositionAsync,
	requestForegroundPermissionsAsync,
} from "expo-location";
import { Refusal } from "../../functions/domain/Refusal.js";
import { MINUTE } from "../../functions/domain/time.js";
import { within } from "./refusals";

const FIX_TIMEOUT_MS = 5000;

// On Android, `ask` also lets the system offer to switch location on.
const fix = async (ask) =>
	(await getLastKnownPositionAsync({ maxAge: 2 * MINUTE, requiredAccuracy: 300 })) ??
	getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: ask });

export const location = {
	/** The phone's `{lat, lng}`. Permission is asked for only with `ask`. */
	find: async ({ ask }) => {
		const { granted } = await (ask
			? requestForegroundPermissionsAsync()
			: getForegroundPermissionsAsync());
		if (!granted) throw new Refusal("location-denied");
		const { coords } = await within(FIX_TIMEOUT_MS, fix(ask)).catch(() => {
			throw new Refusal("location-unknown");
		});
		return { lat: coords.latitude, lng: coords.longitude };
	},
};
