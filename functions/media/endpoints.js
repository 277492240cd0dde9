import { onRequest } from "firebase-functions/https";
import { callable, handledBy, OPTIONS, ROOMY } from "../server/endpoint.js";

export const uploadPhoto = callable(() => import("./uploadPhoto.js"), { ...ROOMY, concurrency: 2 });
export const removePhoto = callable(() => import("./removePhoto.js"), ROOMY);
export const photo = onRequest(
	{ ...OPTIONS, memory: "512MiB", cors: true },
	handledBy(() => import("./servePhoto.js")),
);
