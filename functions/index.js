import { REGION } from "./domain/codes.js";
import { lazyGateway } from "./messaging/gateway.js";
import { createPushGateway } from "./messaging/pushGateway.js";
import { apnsSettings, smtpSettings } from "./messaging/settings.js";
import { startServer } from "./server/context.js";

const android = lazyGateway(async () => {
	const { createFcmChannel } = await import("./messaging/fcmChannel.js");
	return createFcmChannel();
});

const ios = lazyGateway(async () => {
	const { createApnsChannel } = await import("./messaging/apnsChannel.js");
	return createApnsChannel(apnsSettings(process.env));
});

const mail = lazyGateway(async () => {
	const { createMailer } = await import("./messaging/mailer.js");
	return createMailer(smtpSettings(process.env));
});

startServer({
	clock: { now: Date.now },
	push: createPushGateway({ android, ios }),
	mail,
	operator: { name: process.env.OPERATOR_NAME, email: process.env.OPERATOR_EMAIL },
	photoBaseUrl: `https://${REGION}-${process.env.GCLOUD_PROJECT}.cloudfunctions.net/photo`,
});

export * from "./endpoints.js";
