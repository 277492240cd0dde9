import { onSchedule } from "firebase-functions/scheduler";
import { callable, handledBy, OPTIONS } from "../server/endpoint.js";

export const createProfile = callable(() => import("./createProfile.js"));
export const requestCode = callable(() => import("./requestCode.js"), {
	secrets: ["SMTP_PASSWORD"],
});
export const verifyAddress = callable(() => import("./verifyAddress.js"));
export const recoverAccount = callable(() => import("./recoverAccount.js"));
export const assignManager = callable(() => import("./assignManager.js"));
export const removeManager = callable(() => import("./removeManager.js"));
export const listManagers = callable(() => import("./listManagers.js"));
export const deleteAccount = callable(() => import("./deleteAccount.js"));

export const finishDeletions = onSchedule(
	{ ...OPTIONS, schedule: "every 10 minutes", timeoutSeconds: 540 },
	handledBy(() => import("./finishDeletions.js")),
);
