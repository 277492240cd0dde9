import { onCall } from "firebase-functions/https";
import { startServer } from "../../functions/server/context.js";
import { OPTIONS } from "../../functions/server/endpoint.js";
import { PHOTO_BASE_URL } from "../addresses.js";
import { devClock } from "./clock.js";
import { fakePushGateway } from "./fakePushGateway.js";

startServer({
	clock: devClock,
	push: fakePushGateway,
	photoBaseUrl: PHOTO_BASE_URL,
	trustsPhoto: (url) => url.startsWith("memory://"),
});

export * from "../../functions/endpoints.js";

/** Tells scripts that the functions are up, and is the benchmark's unit of time. */
export const noop = onCall(OPTIONS, () => null);
