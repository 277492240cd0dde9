import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { test } from "node:test";
import { parseEnv } from "node:util";
import { serverContext } from "../../functions/server/context.js";

Object.assign(process.env, {
	GCLOUD_PROJECT: "demo-entry",
	METADATA_SERVER_DETECTION: "none",
	SMTP_HOST: "",
	APNS_BUNDLE_ID: "",
});
const endpoints = await import("../../functions/index.js");
const loaded = Object.keys(createRequire(import.meta.url).cache);

test("the production entry starts without the push libraries", () => {
	assert.ok(loaded.some((path) => path.includes("firebase-admin")));
	assert.deepEqual(
		loaded.filter((path) => /node-apn|firebase-admin.lib.messaging.messaging\.js/.test(path)),
		[],
	);
});

test("its gateways read their settings when they first send", async () => {
	const { mail, push, photoBaseUrl } = serverContext();
	assert.equal(photoBaseUrl, "https://europe-west1-demo-entry.cloudfunctions.net/photo");
	await assert.rejects(mail.send({}), /SMTP_HOST is not set/);
	await assert.rejects(push.send("abc", "", "", { platform: "ios" }), /APNS_BUNDLE_ID is not set/);
});

test("each secret is bound only where it is used and has a value for the emulator", () => {
	const bound = Object.entries(endpoints).flatMap(([name, { __endpoint }]) =>
		Array.from(__endpoint.secretEnvironmentVariables, ({ key }) => [key, name]),
	);
	assert.deepEqual(bound, [
		["APNS_KEY", "notifyBooking"],
		["SMTP_PASSWORD", "requestCode"],
		["SMTP_PASSWORD", "web"],
	]);
	const local = parseEnv(
		readFileSync(new URL("../../dev/server/.secret.local", import.meta.url), "utf8"),
	);
	for (const [key] of bound) assert.ok(local[key], key);
});
