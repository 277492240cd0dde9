import { Refusal } from "../../functions/domain/Refusal.js";

const SCHEME = "memory://";

/**
 * A MediaStore that keeps its `files` in memory, until the page reloads. Set `fail` to make uploads
 * fail and `delay` to slow them by so many milliseconds. Other URLs are left to the `real` store.
 */
export const createFakeMediaStore = (real) => {
	const store = {
		files: new Map(),
		fail: false,
		delay: 0,

		upload: async (file, path) => {
			await new Promise((resolve) => setTimeout(resolve, store.delay));
			if (store.fail) throw new Refusal("unreachable");
			const url = `${SCHEME}${path}/${Math.random().toString(36).slice(2)}.jpg`;
			store.files.set(url, `data:image/jpeg;base64,${file.base64}`);
			return url;
		},

		remove: async (url) => {
			if (url.startsWith(SCHEME)) store.files.delete(url);
			else await real.remove(url);
		},

		source: (url, pixels) => {
			if (!url.startsWith(SCHEME)) return real.source(url, pixels);
			return store.files.has(url) ? { uri: store.files.get(url) } : null;
		},
	};
	return store;
};
