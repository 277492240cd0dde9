import { onSchedule } from "firebase-functions/scheduler";
import { callable, handledBy, OPTIONS } from "../server/endpoint.js";

export const getAvailability = callable(() => import("./getAvailability.js"));
export const findTables = callable(() => import("./findTables.js"));
export const createBooking = callable(() => import("./createBooking.js"));
export const changeBooking = callable(() => import("./changeBooking.js"));
export const cancelBooking = callable(() => import("./cancelBooking.js"));
export const setBookingStatus = callable(() => import("./setBookingStatus.js"));
export const createPhoneBooking = callable(() => import("./createPhoneBooking.js"));

export const sweepBookings = onSchedule(
	{ ...OPTIONS, schedule: "every 10 minutes", timeoutSeconds: 540 },
	handledBy(() => import("./sweepBookings.js")),
);
