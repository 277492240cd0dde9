import { SETTINGS_KEY } from "./settings.js";
import { hasItsShape } from "./shapes.js";

// Android gives an app 6 MB, which the sign-in and the settings share.
const MOST_BYTES = 3_900_000;

/** Keys of personal copies start with this. They are wiped on sign-out. */
export const PERSONAL = "user/";

// Viewed pages go first, then the guide, and last the user's own data, which may be unsaved work.
const worthOf = (key) => ["guide/", PERSONAL].findIndex((prefix) => key.startsWith(prefix));
const bytesOf = (key, text) => new TextEncoder().encode(key + text).length;

/** Copies of server data for use offline. Changes run one after another, in the order asked. */
export const createSavedCopies = (storage, clock) => {
	let measured;
	let queue = Promise.resolve();

	const measure = async () => {
		const sizes = new Map();
		for (const key of await storage.keys()) {
			if (key === SETTINGS_KEY) continue;
			const entry = await storage.read(key);
			if (entry) sizes.set(key, { savedAt: entry.savedAt, bytes: bytesOf(key, entry.text) });
			else await storage.remove(key);
		}
		return sizes;
	};

	const inTurn = (change) =>
		(queue = queue.then(async () => change(await (measured ??= measure()))));

	const drop = (sizes, key) => {
		sizes.delete(key);
		return storage.remove(key);
	};

	const makeRoom = async (sizes, needed) => {
		const candidates = [...sizes].sort(
			([a, first], [b, second]) => worthOf(a) - worthOf(b) || first.savedAt - second.savedAt,
		);
		let total = candidates.reduce((sum, [, { bytes }]) => sum + bytes, needed);
		for (const [key, { bytes }] of candidates) {
			if (total <= MOST_BYTES) break;
			await drop(sizes, key);
			total -= bytes;
		}
	};

	const write = async (sizes, key, data) => {
		const text = storage.encode(data);
		const bytes = bytesOf(key, text);
		sizes.delete(key);
		if (bytes <= MOST_BYTES) await makeRoom(sizes, bytes);
		if (bytes <= MOST_BYTES && (await storage.write(key, text)))
			sizes.set(key, { savedAt: clock.now(), bytes });
		// An older copy is known to be outdated, perhaps in an allergen.
		else await storage.remove(key);
	};

	return {
		/** `{savedAt, data}` or null. */
		read: async (key) => {
			const entry = await storage.read(key);
			return entry && hasItsShape(key, entry.data) ? entry : null;
		},

		save: (key, data) => inTurn((sizes) => write(sizes, key, data)),

		/** Saves what `make()` gives, if anything. It reads the copies as earlier changes left them. */
		saveFrom: (key, make) =>
			inTurn(async (sizes) => {
				const data = await make();
				if (data) await write(sizes, key, data);
			}),

		forget: (isUnwanted) =>
			inTurn(async (sizes) => {
				for (const key of (await storage.keys()).filter(isUnwanted)) await drop(sizes, key);
			}),
	};
};
