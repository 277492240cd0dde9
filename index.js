import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import App from "./App";
import { createServices } from "./src/services";
import { calendar } from "./src/services/calendar";
import { files } from "./src/services/files";
import { connectFirebase, phonePersistence } from "./src/services/firebase";
import { createMediaStore } from "./src/services/mediaStore";
import PhoneMap from "./src/services/PhoneMap";
import { createPushGateway } from "./src/services/pushGateway";

const { firebase: config, hasMapsKey, operator } = Constants.expoConfig.extra;
const firebase = connectFirebase(config, { persistence: phonePersistence() });

const services = createServices({
	firebase,
	calendar,
	clock: { now: Date.now },
	files,
	media: createMediaStore(firebase),
	operator,
	push: createPushGateway(),
	// Google's map crashes without its key.
	Map: hasMapsKey[Platform.OS] ? PhoneMap : null,
});

registerRootComponent(() => <App services={services} />);
