import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import { lazyGateway } from "../../functions/messaging/gateway.js";
import { startServer } from "../../functions/server/context.js";
import { OPTIONS } from "../../functions/server/endpoint.js";
import { LOOPBACK, MAIL_PORT, PHOTO_BASE_URL } from "../addresses.js";
import { OPERATOR } from "../operator.js";
import { devClock } from "./clock.js";
import { fakePushGateway } from "./fakePushGateway.js";
import { meterRequests } from "./meter.js";

const mail = lazyGateway(async () => {
	const { createMailer } = await import("../../functions/messaging/mailer.js");
	return createMailer({ host: LOOPBACK, port: MAIL_PORT, from: "codes@taula.test" });
});

startServer({
	clock: devClock,
	push: fakePushGateway,
	mail,
	operator: OPERATOR,
	photoBaseUrl: PHOTO_BASE_URL,
	trustsPhoto: (url) => url.startsWith("memory://"),
});

if (process.env.METER) meterRequests(getFirestore());

export * from "../../functions/endpoints.js";

/** Tells scripts that the functions are up, and is the benchmark's unit of time. */
export const noop = onCall(OPTIONS, () => null);
