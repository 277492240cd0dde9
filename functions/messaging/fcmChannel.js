import { getMessaging } from "firebase-admin/messaging";
import { PUSH_CHANNEL } from "../domain/accountSchemas.js";
import { DeadToken } from "./DeadToken.js";

export const createFcmChannel = (app) => ({
	send: async (token, notification, data) => {
		const android = { priority: "high", notification: { channelId: PUSH_CHANNEL } };
		try {
			await getMessaging(app).send({ token, notification, data, android });
		} catch (error) {
			if (error.code !== "messaging/registration-token-not-registered") throw error;
			throw new DeadToken("FCM no longer knows the token", { cause: error });
		}
	},
});
