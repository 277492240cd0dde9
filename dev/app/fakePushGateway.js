const TOKEN_KEY = "taulaDevPushToken";

/**
 * A browser stands for one Android phone, whose `token` lasts across reloads and sign-ins. With
 * `refusePush`, its permission is refused. `open(url)` taps a notification. What the server sends
 * is listed by dev/server/fakePushGateway.js.
 */
export const createFakePushGateway = ({ refusePush } = {}) => {
	const { localStorage } = globalThis;
	const token = localStorage?.getItem(TOKEN_KEY) ?? `phone-${Math.random().toString(36).slice(2)}`;
	localStorage?.setItem(TOKEN_KEY, token);
	const listeners = new Set();

	return {
		token,
		platform: "android",
		permission: async () => (refusePush ? "blocked" : "granted"),
		register: async () => (refusePush ? null : token),
		unregister: async () => {},
		onResume: () => () => {},
		onOpen: (listener) => {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
		open: (url) => listeners.forEach((listener) => listener(url)),
	};
};
