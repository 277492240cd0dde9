import { stateList } from "./stateFile.js";

/** Every `{token, title, body, platform, data}` that the server has sent. */
export const sentPushes = stateList("pushes");

export const fakePushGateway = {
	send: async (token, title, body, options) => sentPushes.add({ token, title, body, ...options }),
};
