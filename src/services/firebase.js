import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { disableNetwork, enableNetwork, getFirestore } from "firebase/firestore";
import { getFunctions, httpsCallableFromURL } from "firebase/functions";
import { REGION } from "../../functions/domain/codes.js";
import { device } from "./device";
import { rethrowAsRefusal } from "./refusals";

const CALL_TIMEOUT_MS = 45_000;

// The SDK would send an undefined field as null.
const withoutUndefined = (data = {}) => JSON.parse(JSON.stringify(data));

// Left alone, Firestore waits up to a minute before it tries a connection that has come back.
const reconnectWithThePhone = (db) => {
	let wasOnline = true;
	device.watchConnection((online) => {
		// Queued together, so that no read comes between them and fails.
		if (online && !wasOnline) Promise.all([disableNetwork(db), enableNetwork(db)]);
		wasOnline = online;
	});
};

/** Keeps the user signed in across restarts on a phone. */
export const phonePersistence = () => getReactNativePersistence(AsyncStorage);

export const connectFirebase = (
	config,
	{ persistence, functionsUrl = `https://${REGION}-${config.projectId}.cloudfunctions.net` },
) => {
	const app = initializeApp(config);
	const auth = initializeAuth(app, { persistence });
	const db = getFirestore(app);
	reconnectWithThePhone(db);
	const functions = getFunctions(app, REGION);
	const call = (name, data) =>
		httpsCallableFromURL(functions, `${functionsUrl}/${name}`, { timeout: CALL_TIMEOUT_MS })(
			withoutUndefined(data),
		).then((response) => response.data, rethrowAsRefusal);
	return {
		auth,
		db,
		functionsUrl,
		call,
		/** A method for each named function. */
		callables: (...names) =>
			Object.fromEntries(names.map((name) => [name, (data) => call(name, data)])),
	};
};
