import { registerRootComponent } from "expo";
import {
	browserLocalPersistence,
	connectAuthEmulator,
	signInWithEmailAndPassword,
} from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import App from "../App";
import { createServices } from "../src/services";
import { connectFirebase } from "../src/services/firebase";
import { createMediaStore } from "../src/services/mediaStore";
import { EMULATOR_PORTS, FUNCTIONS_URL, LOOPBACK, PROJECT_ID } from "./addresses.js";
import { browserFiles } from "./app/browserFiles";
import BrowserMap from "./app/BrowserMap";
import { createFakeCalendar } from "./app/fakeCalendar";
import { createFakeMediaStore } from "./app/fakeMediaStore";
import { createFakePushGateway } from "./app/fakePushGateway";
import { startMeter } from "./app/meter";
import { options, takeLogin } from "./app/options";
import { OPERATOR } from "./operator.js";

// The emulators are wherever the page came from: this computer, or its address on the network.
const { hostname } = window.location;
const firebase = connectFirebase(
	{ projectId: PROJECT_ID, apiKey: "emulator" },
	{ persistence: browserLocalPersistence, functionsUrl: FUNCTIONS_URL.replace(LOOPBACK, hostname) },
);
connectAuthEmulator(firebase.auth, `http://${hostname}:${EMULATOR_PORTS.auth}`, {
	disableWarnings: true,
});
connectFirestoreEmulator(firebase.db, hostname, EMULATOR_PORTS.firestore);

const realMedia = createMediaStore(firebase);

const standIns = {
	calendar: createFakeCalendar(),
	clock: { now: () => Date.now() + options.clockOffset },
	files: browserFiles,
	media: options.fakeMedia ? createFakeMediaStore(realMedia) : realMedia,
	push: createFakePushGateway(options),
	Map: BrowserMap,
};

// Within reach of the browser's console and of tests.
window.taula = { ...standIns, takeCount: options.meter && startMeter() };

const services = createServices({ firebase, operator: OPERATOR, ...standIns });

const login = takeLogin();
Promise.resolve(
	login && signInWithEmailAndPassword(firebase.auth, login.email, login.password),
).then(() => registerRootComponent(() => <App services={services} />));
