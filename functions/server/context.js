import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

let current;

/**
 * What every handler takes first: `db`, `auth`, the gateways `clock`, `push` and `mail`,
 * `operator` (`{name, email}`), `photoBaseUrl`, and `trustsPhoto(url)`, which admits photos of
 * another MediaStore than ours.
 */
export const createContext = (app, gateways) => ({
	db: getFirestore(app),
	auth: getAuth(app),
	trustsPhoto: () => false,
	...gateways,
});

/** An entry point calls this once, with its gateways, and then exports the endpoints. */
export const startServer = (gateways) => {
	current = createContext(initializeApp(), gateways);
};

export const serverContext = () => current;
