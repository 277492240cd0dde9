import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../../", import.meta.url));

/** A failure that one line explains. */
export class Stop extends Error {}

// Nothing that these scripts start needs the network.
const OFFLINE = {
	EXPO_OFFLINE: "1",
	EXPO_NO_TELEMETRY: "1",
	EXPO_UNSTABLE_HEADLESS: "1",
	METADATA_SERVER_DETECTION: "none",
	NO_UPDATE_NOTIFIER: "1",
};
const GRACE_MS = 20_000;

const running = new Set();

const signalGroup = (child, signal) => {
	try {
		process.kill(-child.pid, signal);
	} catch (error) {
		if (error.code !== "ESRCH" && error.code !== "EPERM") throw error;
	}
};

/** Starts a command in a process group of its own. `main` ends it, with all that it started. */
export const start = (command, args, { env, stdio = "inherit" } = {}) => {
	const child = spawn(command, args, {
		cwd: ROOT,
		detached: true,
		stdio: ["ignore", stdio, stdio],
		env: { ...process.env, ...OFFLINE, ...env },
	});
	child.exited = once(child, "exit").then(([code]) => code);
	running.add(child);
	return child;
};

export const stop = async (child) => {
	if (!running.delete(child)) return;
	signalGroup(child, "SIGINT");
	await Promise.race([child.exited, pause(GRACE_MS, null, { ref: false })]);
	signalGroup(child, "SIGKILL");
};

export const run = async (command, args, options) => {
	const child = start(command, args, options);
	const code = await child.exited;
	await stop(child);
	if (code !== 0) throw new Stop(`${[command, ...args.slice(0, 2)].join(" ")} failed.`);
};

/** Polls `isReady` until it holds. Fails if the child, which should make it so, ends first. */
export const waitFor = async (child, isReady, failure) => {
	while (!(await isReady().catch(() => false))) {
		if (child.exitCode !== null || child.signalCode !== null) throw new Stop(failure());
		await pause(250);
	}
};

/** Runs a script's body and then, also on Ctrl-C or a failure, ends what it started. */
export const main = async (body) => {
	let finishing;
	const finish = (code) =>
		(finishing ??= Promise.all([...running].map(stop)).then(() => process.exit(code)));
	for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => finish(130));
	process.on("uncaughtException", (error) => {
		if (!finishing) console.error(error);
		finish(1);
	});
	try {
		await body();
		finish(0);
	} catch (error) {
		if (!finishing) console.error(error instanceof Stop ? error.message : error);
		finish(1);
	}
};
