import { stateFile } from "./stateFile.js";

const offset = stateFile("clock-offset");

/** The server's clock in development. Once set, it runs on from there. */
export const devClock = {
	now: () => Date.now() + Number(offset.read()),
	set: (instant) => offset.write(String(instant - Date.now())),
	reset: () => offset.write(""),
};
