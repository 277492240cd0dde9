import { REGION } from "../functions/domain/codes.js";

export const PROJECT_ID = "demo-taula";
export const LOOPBACK = "127.0.0.1";
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
export const APP_PORT = 8081;
export const MAIL_PORT = 2525;

export const APP_URL = `http://${LOOPBACK}:${APP_PORT}`;
export const FUNCTIONS_URL = `http://${LOOPBACK}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${REGION}`;
export const PHOTO_BASE_URL = `${FUNCTIONS_URL}/photo`;
