import { mkdirSync, rmSync } from "node:fs";
import { createInterface } from "node:readline";
import { EMULATOR_PORTS, PROJECT_ID } from "../../dev/addresses.js";
import { STATE_FOLDER } from "../../dev/server/stateFile.js";
import { requireEmulatorTools, requireFreePorts } from "./prerequisites.js";
import { start, waitFor } from "./processes.js";

const INSPECTOR_PORT = 9339;
const FRESH_CONNECTIONS = {
	NODE_OPTIONS: `--import ${import.meta.resolve("./freshConnections.js")}`,
};
const LINES_KEPT = 15;
const TROUBLE = /"severity":"(ERROR|WARNING)"|\bError\b|Failed to load function/;

/** Prints only what went wrong in a function. */
const logTrouble = (line) => TROUBLE.test(line) && console.error(line);

/**
 * Starts the Auth, Firestore and Functions emulators, empty, on loopback. By default the emulator
 * starts a process for each function and each concurrent call, which takes seconds; `oneProcess`
 * serves all calls in turn from a single one. The functions see `env`.
 */
export const startEmulators = async ({ oneProcess = false, log = logTrouble, env } = {}) => {
	requireEmulatorTools();
	await requireFreePorts({ ...EMULATOR_PORTS, ...(oneProcess && { debugger: INSPECTOR_PORT }) });
	rmSync(STATE_FOLDER, { recursive: true, force: true });
	mkdirSync(STATE_FOLDER);

	const args = [
		"emulators:start",
		"--only",
		Object.keys(EMULATOR_PORTS).join(),
		"--project",
		PROJECT_ID,
		"--config",
		"firebase.dev.json",
	];
	if (oneProcess) args.push("--inspect-functions", String(INSPECTOR_PORT));
	// With CI set, the CLI fetches no announcements.
	const child = start("firebase", args, {
		stdio: "pipe",
		env: {
			CI: "true",
			FUNCTIONS_DISCOVERY_TIMEOUT: "60",
			...(oneProcess && FRESH_CONNECTIONS),
			...env,
		},
	});

	let lastLines = [];
	let ready = false;
	for (const input of [child.stdout, child.stderr]) {
		createInterface({ input }).on("line", (line) => {
			ready ||= line.includes("All emulators ready");
			lastLines = [...lastLines, line].slice(-LINES_KEPT);
			log(line);
		});
	}
	await waitFor(
		child,
		async () => ready,
		() => `The emulators did not start:\n${lastLines.join("\n")}`,
	);
	return child;
};
