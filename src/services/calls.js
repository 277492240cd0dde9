import { httpsCallableFromURL } from "firebase/functions";
import { PATIENCE_MS } from "../utils/waits.js";
import { rethrowAsUnconfirmed, within } from "./refusals.js";

const CARRIES_A_FILE = /^(upload|import|export)/;
// An upload counts here too, since a photo changes nothing until a form attaches it.
const CHANGES_NOTHING = /^(get|find|list|export|upload)/;

// The SDK would send an undefined field as null.
const withoutUndefined = (data) => JSON.parse(JSON.stringify(data));

// Left to the SDK, this has no time limit, and on failure the call goes out as if signed out.
const renewToken = async (auth) => {
	await auth.authStateReady();
	await auth.currentUser?.getIdToken().catch((error) => {
		if (auth.currentUser) throw error;
	});
};

/** `call(name, data)` runs one of Taula's functions. The verb that starts its name sets the wait. */
export const createCall =
	({ auth, functions, functionsUrl }) =>
	async (name, data = {}) => {
		await within(PATIENCE_MS.answer, renewToken(auth));
		const patience = CARRIES_A_FILE.test(name) ? PATIENCE_MS.transfer : PATIENCE_MS.answer;
		const send = httpsCallableFromURL(functions, `${functionsUrl}/${name}`);
		const answer = within(patience, send(withoutUndefined(data))).then((reply) => reply.data);
		return CHANGES_NOTHING.test(name) || data.dryRun ? answer : answer.catch(rethrowAsUnconfirmed);
	};
