/**
 * `MIGRATIONS[n]` turns what version n + 1 stored into version n + 2, as `(data, key) => data`.
 * Whoever changes a stored shape adds one here.
 */
const MIGRATIONS = [];

const PREFIX = "taula/";

/** Versioned entries in a key-value store. No failure of the store reaches the caller. */
export const createStorage = (store, clock, migrations = MIGRATIONS) => {
	const quietly = async (action) => {
		try {
			return await action();
		} catch {
			return null;
		}
	};

	const decode = (text, key) => {
		const { version, savedAt, data } = JSON.parse(text);
		if (!Number.isInteger(version) || !Number.isFinite(savedAt)) return null;
		return {
			savedAt,
			data: migrations.slice(version - 1).reduce((old, migrate) => migrate(old, key), data),
		};
	};

	return {
		encode: (data) =>
			JSON.stringify({ version: migrations.length + 1, savedAt: clock.now(), data }),
		/** `{savedAt, data, text}`, or null for an entry that is absent or unreadable. */
		read: (key) =>
			quietly(async () => {
				const text = await store.getItem(PREFIX + key);
				const entry = decode(text, key);
				return entry && { ...entry, text };
			}),
		/** Resolves to whether the store took it. */
		write: (key, text) => quietly(() => store.setItem(PREFIX + key, text).then(() => true)),
		remove: (key) => quietly(() => store.removeItem(PREFIX + key)),
		keys: async () =>
			((await quietly(() => store.getAllKeys())) ?? [])
				.filter((key) => key.startsWith(PREFIX))
				.map((key) => key.slice(PREFIX.length)),
	};
};
