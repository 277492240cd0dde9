import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parseEnv } from "node:util";
import { smtpPort } from "../functions/messaging/settings.js";
import { main, ROOT, Stop } from "./lib/processes.js";

// The Firebase CLI runs this before it deploys, and sets these two.
const { GCLOUD_PROJECT, RESOURCE_DIR } = process.env;

const settingsIn = (folder, file) => {
	const path = join(folder, file);
	return existsSync(path) ? parseEnv(readFileSync(path, "utf8")) : {};
};

main(() => {
	const file = `.env.${GCLOUD_PROJECT}`;
	const settings = {
		...settingsIn(ROOT, "functions/.env.example"),
		...settingsIn(RESOURCE_DIR, ".env"),
		...settingsIn(RESOURCE_DIR, file),
	};
	const missing = Object.keys(settings).filter((name) => !settings[name].trim());
	if (missing.length > 0)
		throw new Stop(`functions/${file} needs ${missing.sort().join(", ")}. See docs/deployment.md.`);
	try {
		smtpPort(settings);
	} catch ({ message }) {
		throw new Stop(message);
	}
});
