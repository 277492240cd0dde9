import { onDocumentWritten } from "firebase-functions/firestore";
import { callable, handledBy, OPTIONS } from "../server/endpoint.js";

export const registerPushToken = callable(() => import("./registerPushToken.js"));
export const clearPushToken = callable(() => import("./clearPushToken.js"));

export const notifyBooking = onDocumentWritten(
	{ ...OPTIONS, document: "bookings/{bookingId}", retry: true, secrets: ["APNS_KEY"] },
	handledBy(() => import("./notifyBooking.js")),
);
