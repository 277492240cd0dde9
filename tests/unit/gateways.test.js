import assert from "node:assert/strict";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import http from "node:http";
import http2 from "node:http2";
import https from "node:https";
import net from "node:net";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { initializeApp } from "firebase-admin/app";
import { LOOPBACK } from "../../dev/addresses.js";
import { startMailCatcher } from "../../dev/mailCatcher.js";
import { createApnsChannel } from "../../functions/messaging/apnsChannel.js";
import { codeMail } from "../../functions/messaging/compose.js";
import { DeadToken } from "../../functions/messaging/DeadToken.js";
import { createFcmChannel } from "../../functions/messaging/fcmChannel.js";
import { createMailer } from "../../functions/messaging/mailer.js";
import { createPushGateway } from "../../functions/messaging/pushGateway.js";
import { apnsSettings, smtpSettings } from "../../functions/messaging/settings.js";
import { listen } from "../support/loopback.js";

process.env.METADATA_SERVER_DETECTION = "none";

const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
const ENV = {
	APNS_KEY: privateKey.export({ type: "pkcs8", format: "pem" }),
	APNS_KEY_ID: "KEY",
	APNS_TEAM_ID: "TEAM",
	APNS_BUNDLE_ID: "test.taula",
	SMTP_HOST: LOOPBACK,
	SMTP_USER: "taula",
	SMTP_PASSWORD: "secret",
	MAIL_FROM: "codes@taula.test",
};
const alert = { title: "확정", body: "Can Pere · 21:00" };
const data = { url: "taula://bookings/dinner" };

// Each library is handed its credential and its socket, so it can reach nothing but the mock.
const CHANNELS = {
	android: (createConnection) => {
		const getAccessToken = async () => ({ access_token: "access", expires_in: 3600 });
		const httpAgent = Object.assign(new https.Agent(), { createConnection });
		const options = { projectId: "demo-push", credential: { getAccessToken }, httpAgent };
		return createFcmChannel(initializeApp(options, randomUUID()));
	},
	ios: (createConnection) =>
		createApnsChannel({ ...apnsSettings(ENV), address: LOOPBACK, createConnection }),
};

/** Pushes to a mock that gives this answer, or none, and returns the request that it got. */
const pushTo = async (t, platform, { status, answer = {}, timeoutMs }) => {
	let received;
	const server = (platform === "ios" ? http2 : http).createServer(async (request, response) => {
		received = { url: request.url, headers: request.headers, payload: await json(request) };
		if (!status) return;
		response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(answer));
	});
	const port = await listen(t, server);
	const channel = CHANNELS[platform](() => net.connect(port, LOOPBACK));
	const gateway = createPushGateway({ [platform]: channel, timeoutMs });
	await gateway.send("abc123", alert.title, alert.body, { platform, data });
	return received;
};

const fcmError = (errorCode) => ({
	error: {
		details: [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }],
	},
});

test("an Android push goes to FCM, on the app's channel", async (t) => {
	const { url, payload } = await pushTo(t, "android", { status: 200, answer: { name: "sent" } });
	assert.equal(url, "/v1/projects/demo-push/messages:send");
	assert.deepEqual(payload.message, {
		token: "abc123",
		notification: alert,
		data,
		android: { priority: "high", notification: { channel_id: "bookings" } },
	});
});

test("an iOS push goes to APNs, signed, with its data under body", async (t) => {
	const { url, headers, payload } = await pushTo(t, "ios", { status: 200 });
	assert.equal(url, "/3/device/abc123");
	assert.deepEqual([headers["apns-topic"], headers["apns-push-type"]], ["test.taula", "alert"]);
	assert.equal(
		JSON.parse(Buffer.from(headers.authorization.split(".")[1], "base64url")).iss,
		"TEAM",
	);
	assert.deepEqual(payload, { aps: { alert, sound: "default" }, body: data });
});

test("only an unregistered token counts as dead", async (t) => {
	for (const [platform, status, answer, expected] of [
		["android", 404, fcmError("UNREGISTERED"), DeadToken],
		["android", 403, fcmError("SENDER_ID_MISMATCH"), { code: "messaging/mismatched-credential" }],
		["ios", 410, { reason: "Unregistered" }, DeadToken],
		["ios", 400, { reason: "BadDeviceToken" }, { name: "Error", message: /BadDeviceToken/ }],
	])
		await assert.rejects(pushTo(t, platform, { status, answer }), expected);
});

test("a push or mail server that never answers is given up on", async (t) => {
	for (const platform of ["android", "ios"])
		await assert.rejects(pushTo(t, platform, { timeoutMs: 200 }), /No answer/);
	// On a busy machine our own limit may speak before nodemailer's.
	const port = await listen(t, net.createServer());
	const mailer = createMailer({ host: LOOPBACK, port, from: ENV.MAIL_FROM, timeoutMs: 200 });
	await assert.rejects(
		mailer.send({ to: "ana@taula.test", text: "Hola" }),
		/No answer|Greeting never received|timeout/i,
	);
});

const catchMail = async (t) => {
	const caught = [];
	const { port, close } = await startMailCatcher({ port: 0, onMail: (mail) => caught.push(mail) });
	t.after(close);
	return { port, caught };
};

test("mail arrives by SMTP with its text whole", async (t) => {
	const { port, caught } = await catchMail(t);
	const mail = { to: "minji@taula.test", ...codeMail("ko", "verify", "01234567") };
	await createMailer({ host: LOOPBACK, port, from: ENV.MAIL_FROM }).send(mail);
	assert.deepEqual({ ...caught[0], text: caught[0].text.trim() }, mail);
});

test("production settings send no code over a connection without TLS", async (t) => {
	const { port, caught } = await catchMail(t);
	const mailer = createMailer(smtpSettings({ ...ENV, SMTP_PORT: String(port) }));
	await assert.rejects(mailer.send({ to: "ana@taula.test", text: "01234567" }), { code: "ETLS" });
	assert.deepEqual(caught, []);
});

test("a missing setting is named, and the defaults are production's", () => {
	for (const name of Object.keys(ENV)) {
		const settings = name.startsWith("APNS") ? apnsSettings : smtpSettings;
		assert.throws(() => settings({ ...ENV, [name]: "" }), new RegExp(`${name} is not set`));
	}
	assert.deepEqual([smtpSettings(ENV).secure, apnsSettings(ENV).production], [true, true]);
	assert.throws(() => smtpSettings({ ...ENV, SMTP_PORT: "25" }), /cannot reach port 25/);
	assert.equal(apnsSettings({ ...ENV, APNS_SANDBOX: "true" }).production, false);
});
