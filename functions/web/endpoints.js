import { onRequest } from "firebase-functions/https";
import { handledBy, OPTIONS } from "../server/endpoint.js";

export const web = onRequest(
	{ ...OPTIONS, secrets: ["SMTP_PASSWORD"] },
	handledBy(() => import("./serveWeb.js")),
);
