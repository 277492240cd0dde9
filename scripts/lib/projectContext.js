import { parseArgs } from "node:util";
import { initializeApp } from "firebase-admin/app";
import { EMULATOR_PORTS, LOOPBACK } from "../../dev/addresses.js";
import { createEmulatorContext } from "../../dev/emulatorContext.js";
import { createContext } from "../../functions/server/context.js";
import { Stop } from "./processes.js";

/** A script's `--project <id>`, if given, and its other arguments, of which it takes `count`. */
export const readArguments = (usage, count = 0) => {
	try {
		const options = { project: { type: "string" } };
		const { values, positionals } = parseArgs({ options, allowPositionals: true });
		if (positionals.length === count) return { projectId: values.project, positionals };
	} catch (error) {
		if (!error.code?.startsWith("ERR_PARSE_ARGS")) throw error;
	}
	throw new Stop(`Usage: ${usage} [--project <id>]`);
};

/** A server context on the running emulators, or on a real project only where one is named. */
export const openProject = async (projectId) => {
	if (projectId) return createContext(initializeApp({ projectId }), { clock: { now: Date.now } });
	await fetch(`http://${LOOPBACK}:${EMULATOR_PORTS.firestore}`).catch(() => {
		throw new Stop("The emulators are not running. Start `npm run dev`, or give --project <id>.");
	});
	return createEmulatorContext();
};
