import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { rethrowAsRefusal } from "./refusals";

export const calendar = {
	/** Opens the phone's own form for a new event, filled in, which needs no permission. */
	add: ({ start, end, ...event }) =>
		createEventInCalendarAsync({
			...event,
			startDate: new Date(start),
			endDate: new Date(end),
		}).catch(rethrowAsRefusal),
};
