import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { APP_PORT, APP_URL, LOOPBACK } from "../../dev/addresses.js";
import { requireFreePorts } from "./prerequisites.js";
import { run, start, Stop, waitFor } from "./processes.js";

// Expo rebuilds with Promise.withResolvers, which Node 20 lacks.
const NODE_OPTIONS = "--dns-result-order=ipv4first --require promise.withresolvers/auto";

/** Starts the bundler on dev/index.js and resolves once the app is built and served. */
export const startApp = async () => {
	const child = start(
		"npm",
		["run", "start", "-w", "dev", "--", "--localhost", "--port", String(APP_PORT)],
		{
			stdio: "pipe",
			env: { EXPO_NO_TYPESCRIPT_SETUP: "1", BROWSER: "none", NODE_OPTIONS },
		},
	);
	child.stdout.resume();
	child.stderr.pipe(process.stderr);
	await waitFor(
		child,
		async () => (await fetch(APP_URL)).ok,
		() => "The app's bundler did not start.",
	);

	const [, bundle] = /<script src="([^"]+)"/.exec(await (await fetch(APP_URL)).text());
	const response = await fetch(APP_URL + bundle.replaceAll("&amp;", "&"));
	const body = await response.text();
	if (!response.ok) throw new Stop(`The app did not build: ${JSON.parse(body).message}`);
	return child;
};

/** Builds dev/index.js as a release would be built, and serves it until the script ends. */
export const serveBuiltApp = async () => {
	await requireFreePorts({ app: APP_PORT });
	await run("npm", ["run", "export", "-w", "dev"]);
	await once(
		createServer(sirv("dev/dist", { single: true })).listen(APP_PORT, LOOPBACK),
		"listening",
	);
};
