import { setTimeout as pause } from "node:timers/promises";
import { EMULATOR_PORTS, LOOPBACK, PROJECT_ID } from "../../dev/addresses.js";

const DOCUMENTS = `http://${LOOPBACK}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
const TRIES = 20;

/** The emulator turns this down while a trigger is in mid-commit, so it is tried a few times. */
export const emptyFirestore = async () => {
	for (let tries = 0; tries < TRIES; tries += 1) {
		if ((await fetch(DOCUMENTS, { method: "DELETE" })).ok) return;
		await pause(250);
	}
	throw new Error("The Firestore emulator could not be emptied.");
};
