import { initializeApp } from "firebase-admin/app";
import { createContext } from "../functions/server/context.js";
import { EMULATOR_PORTS, LOOPBACK, PHOTO_BASE_URL, PROJECT_ID } from "./addresses.js";
import { devClock } from "./server/clock.js";

/** A server context for scripts and tests. It reaches the emulators and nothing else. */
export const createEmulatorContext = (projectId = PROJECT_ID, gateways = {}) => {
	Object.assign(process.env, {
		FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${EMULATOR_PORTS.firestore}`,
		FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${EMULATOR_PORTS.auth}`,
		METADATA_SERVER_DETECTION: "none",
	});
	const app = initializeApp({ projectId }, crypto.randomUUID());
	return createContext(app, { clock: devClock, photoBaseUrl: PHOTO_BASE_URL, ...gateways });
};
