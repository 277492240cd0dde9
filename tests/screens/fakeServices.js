import { OPERATOR } from "../../dev/operator.js";
import { createPersisted } from "../../src/services/persisted";

export { memoryStore } from "../support/memoryStore.js";

/** Friday 14 May 2027, noon in Barcelona. */
export const NOW = Date.parse("2027-05-14T10:00:00Z");

/**
 * Stands in for a `watch…` method, whose last argument is its observer. It answers with `value`, if
 * there is one, and then with whatever is given to `next` or `fail`.
 */
export const feed = (value) => {
	const observers = new Set();
	const watch = (...args) => {
		const observer = args.at(-1);
		const entry = typeof observer === "function" ? { next: observer } : observer;
		observers.add(entry);
		Promise.resolve().then(() => value !== undefined && observers.has(entry) && entry.next(value));
		return () => observers.delete(entry);
	};
	watch.next = (data) => {
		value = data;
		observers.forEach((observer) => observer.next(data));
	};
	watch.fail = (error) => observers.forEach((observer) => observer.error(error));
	return watch;
};

// A method that a test does not give is a listener that stays silent, or a call that succeeds.
const service = (methods) =>
	new Proxy(methods, {
		get: (target, name) =>
			(target[name] ??= /^(watch|on)[A-Z]/.test(String(name))
				? feed()
				: jest.fn(async () => undefined)),
	});

const SERVICES = [
	"account",
	"bookings",
	"calendar",
	"device",
	"editorial",
	"favourites",
	"files",
	"guide",
	"location",
	"manage",
	"media",
	"photoPicker",
	"push",
	"sheets",
	"staff",
];

/** The app's services for a `user` (a profile) or for nobody, with `overrides` by service. */
export const fakeServices = ({ user, store, overrides }) => {
	const clock = overrides.clock ?? { now: () => NOW };
	const defaults = {
		account: {
			watchUser: feed(
				user ? { uid: user.id, email: "guest@taula.test", emailVerified: true } : null,
			),
			watchProfile: feed(user),
			readRoles: async () => user.roles,
		},
		device: { languages: () => ["en"], region: () => "GB", watchConnection: feed(true) },
		guide: { watchVersions: feed({}), queryCards: async () => [] },
		media: { source: (uri) => ({ uri }) },
	};
	let ids = 0;
	return {
		clock,
		Map: overrides.Map ?? null,
		newId: () => `new-${(ids += 1)}`,
		operator: OPERATOR,
		persisted: createPersisted(store, clock),
		reconnect: jest.fn(),
		...Object.fromEntries(
			SERVICES.map((name) => [name, service({ ...defaults[name], ...overrides[name] })]),
		),
	};
};
