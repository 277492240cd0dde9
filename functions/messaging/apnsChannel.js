import apn from "@parse/node-apn";
import { DeadToken } from "./DeadToken.js";

const GONE = 410;

/** `topic` is the app's bundle identifier; the other settings are node-apn's. */
export const createApnsChannel = ({ topic, ...settings }) => {
	const provider = new apn.Provider(settings);
	return {
		send: async (token, alert, data) => {
			// expo-notifications reads a push's data from the payload's `body`.
			const payload = { body: data };
			const push = new apn.Notification({
				topic,
				alert,
				payload,
				pushType: "alert",
				sound: "default",
			});
			const [failure] = (await provider.send(push, token)).failed;
			if (!failure) return;
			// BadDeviceToken is not taken for dead: a wrong APNS_SANDBOX gives it for every token.
			if (failure.status === GONE) throw new DeadToken("APNs no longer knows the token");
			throw failure.error ?? new Error(`APNs refused the push: ${failure.response.reason}`);
		},
	};
};
