import { within } from "../domain/within.js";

/** The server's PushGateway: each token goes through its own operating system's channel. */
export const createPushGateway = ({ android, ios, timeoutMs = 20_000 }) => ({
	send: (token, title, body, { platform, data = {} } = {}) =>
		within(timeoutMs, (platform === "ios" ? ios : android).send(token, { title, body }, data)),
});
