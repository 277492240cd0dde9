import { onDocumentWritten } from "firebase-functions/firestore";
import { handledBy, OPTIONS } from "../server/endpoint.js";

export const refreshGuideIndex = onDocumentWritten(
	{ ...OPTIONS, document: "restaurants/{restaurantId}", retry: true },
	handledBy(() => import("./refreshCard.js")),
);
