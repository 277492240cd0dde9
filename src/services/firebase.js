import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { disableNetwork, enableNetwork, getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { REGION } from "../../functions/domain/codes.js";
import { createCall } from "./calls";
import { device } from "./device";

// Left alone, Firestore waits up to a minute before it tries a connection that has come back.
// Both steps are queued together, so that no read comes between them and fails.
const reconnect = (db) => Promise.all([disableNetwork(db), enableNetwork(db)]);

const reconnectWithThePhone = (db) => {
	let wasOnline = true;
	device.watchConnection((online) => {
		if (online && !wasOnline) reconnect(db);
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
	const call = createCall({ auth, functions: getFunctions(app, REGION), functionsUrl });
	return {
		auth,
		db,
		functionsUrl,
		call,
		reconnect: () => reconnect(db),
		/** A method for each named function. */
		callables: (...names) =>
			Object.fromEntries(names.map((name) => [name, (data) => call(name, data)])),
	};
};
