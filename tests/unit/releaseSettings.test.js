import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { appendFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { parseEnv } from "node:util";
import eas from "../../eas.json" with { type: "json" };
import firebase from "../../firebase.json" with { type: "json" };
import { laneOf } from "../../release/lanes.js";

// EAS asks for its own project id, which does not exist yet when `eas init` reads the config.
const SETTINGS = Object.keys(parseEnv(readFileSync(".env.example", "utf8"))).filter(
	(name) => name !== "EAS_PROJECT_ID",
);
const ALL_SET = Object.fromEntries(SETTINGS.map((name) => [name, "set"]));

const run = (command, env) => {
	const options = { shell: true, encoding: "utf8", env: { PATH: process.env.PATH, ...env } };
	const { status, stderr } = spawnSync(command, options);
	return { status, missing: /needs ([A-Z_, ]+)\./.exec(stderr)?.[1].split(", ").sort() };
};

test("the app's config fails in production, and only there, naming every missing setting", () => {
	const missing = SETTINGS.toSorted();
	assert.deepEqual(run("node app.config.js", { APP_ENV: "production" }), { status: 1, missing });
	assert.equal(run("node app.config.js").status, 0);
});

test("each EAS profile has its lane, and only a checked build has the store's identifier", () => {
	assert.deepEqual(
		Object.values(eas.build).map(({ env }) => laneOf({ ...env, ...ALL_SET }).id),
		["app.taula.dev", "app.taula.testing", "app.taula"],
	);
	assert.equal(laneOf({}).id, "app.taula.dev");
	assert.throws(() => laneOf({ APP_ENV: "prod" }), /one of development, testing, production/);
});

test("a submission names the production lane's identifier", () => {
	const { android, ios } = eas.submit.production;
	const { id } = laneOf({ ...eas.build.production.env, ...ALL_SET });
	assert.deepEqual([android.applicationId, ios.bundleIdentifier], [id, id]);
});

test("a build on EAS needs what starts the app, and in production its own platform's keys", () => {
	const testing = { EAS_BUILD: "true", APP_ENV: "testing" };
	assert.throws(() => laneOf(testing), /needs FIREBASE_API_KEY, .*, OPERATOR_EMAIL\./);
	const env = { ...testing, ...ALL_SET, APP_ENV: "production", GOOGLE_MAPS_IOS_KEY: " " };
	assert.equal(laneOf({ ...env, EAS_BUILD_PLATFORM: "android" }).name, "Taula");
	assert.throws(() => laneOf({ ...env, EAS_BUILD_PLATFORM: "ios" }), /needs GOOGLE_MAPS_IOS_KEY\./);
});

test("a deploy of the functions fails on port 25, and names every missing setting", (t) => {
	const folder = mkdtempSync(join(tmpdir(), "taula-"));
	t.after(() => rmSync(folder, { recursive: true }));
	const set = (file, names) =>
		writeFileSync(join(folder, file), names.map((name) => `${name}=set\n`).join(""));
	const check = () =>
		run(firebase.functions.predeploy, { GCLOUD_PROJECT: "demo-check", RESOURCE_DIR: folder });

	set(".env", ["APNS_BUNDLE_ID", "APNS_KEY_ID", "SMTP_HOST", "SMTP_USER"]);
	const missing = ["APNS_TEAM_ID", "MAIL_FROM", "OPERATOR_EMAIL", "OPERATOR_NAME"];
	assert.deepEqual(check(), { status: 1, missing });
	set(".env.demo-check", missing);
	assert.equal(check().status, 0);
	appendFileSync(join(folder, ".env.demo-check"), "SMTP_PORT=25\n");
	assert.equal(check().status, 1);
});
