import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import { Refusal } from "../../functions/domain/Refusal.js";
import { rethrowAsRefusal } from "./refusals";

const needsPermission = () => Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17;

const add = async ({ start, end, ...event }) => {
	if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted)
		throw new Refusal("calendar-denied");
	await createEventInCalendarAsync({
		...event,
		startDate: new Date(start),
		endDate: new Date(end),
	});
};

export const calendar = {
	/** Opens the phone's own form for a new event, filled in. */
	add: (event) => add(event).catch(rethrowAsRefusal),
};
