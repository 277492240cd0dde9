import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";
import { LOOPBACK } from "../../dev/addresses.js";
import { Stop } from "./processes.js";

export const requireEmulatorTools = () => {
	if (!which.sync("firebase", { nothrow: true }))
		throw new Stop("The Firebase CLI is missing: run `npm install -g firebase-tools@14`.");
	if (spawnSync("java", ["-version"]).status !== 0)
		throw new Stop("Java is missing: the Firestore emulator needs Java 17 or later.");
};

export const findChromium = () => {
	const names = process.env.CHROMIUM
		? [process.env.CHROMIUM]
		: ["chromium", "chromium-browser", "google-chrome"];
	const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!path) throw new Stop("Chromium is missing: install it, or set CHROMIUM to its path.");
	return path;
};

/** `ports` maps what needs a port to its number. */
export const requireFreePorts = async (ports) => {
	for (const [name, port] of Object.entries(ports)) {
		const probe = createServer().listen(port, LOOPBACK);
		await once(probe, "listening").catch(() => {
			throw new Stop(`Port ${port} (${name}) is in use: stop what is using it and try again.`);
		});
		await once(probe.close(), "close");
	}
};
