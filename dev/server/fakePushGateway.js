import { stateList } from "./stateFile.js";

export const sentPushes = stateList("pushes");

export const fakePushGateway = {
	send: async (token, title, body, options) => sentPushes.add({ token, title, body, ...options }),
};
